/** Expo writes the EXPO_PUBLIC_ settings into the phone bundles. */
declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };

/** Vite writes the path that the web app is served under. */
interface ImportMeta {
  env: { BASE_URL: string };
}

/** An address on the web; on phones, whatever the bundler gives for an asset. */
declare module '*.wav' {
  const source: string;
  export default source;
}
