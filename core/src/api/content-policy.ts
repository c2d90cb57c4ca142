/** The web app's content security policy. The build writes it into the page and the server sends it as a header. */
export const CONTENT_POLICY: Record<string, string[]> = {
  'default-src': ["'self'"],
  // react-native-web writes its styles at run time.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'self'"],
  'form-action': ["'self'"],
};
