// Expo loads config plugins as plain CommonJS, whenever it reads the app's config.
const REQUIRED = {
  // iOS refuses plain HTTP.
  EXPO_PUBLIC_SERVER_URL: { form: /^https:\/\/[^\s/]\S*$/, is: 'the https:// address of the server' },
  EXPO_PUBLIC_PUBLISHER_NAME: { form: /\S/, is: 'who publishes the app' },
  EXPO_PUBLIC_PUBLISHER_CONTACT: { form: /\S/, is: 'where users can reach the publisher' },
};

/** Without these a release would sell nothing, and its terms and privacy policy would name nobody. */
module.exports = (config) => {
  const { EAS_BUILD_PROFILE: profile, NODE_ENV: mode } = process.env;
  const faults = Object.entries(REQUIRED).filter(([name, { form }]) => !form.test(process.env[name] ?? ''));
  if ((profile ?? mode) === 'production' && faults.length > 0)
    throw new Error(
      `A production build needs these settings. See docs/releasing.md.${faults.map(([name, { is }]) => `\n  ${name}: ${is}`).join('')}`,
    );
  return config;
};
