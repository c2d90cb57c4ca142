/** The builds write the EXPO_PUBLIC_ settings into their bundles. */
declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };

/** An address on the web; on phones, whatever the bundler gives for an asset. */
declare module '*.wav' {
  const source: string;
  export default source;
}

declare module 'react-native-web/dist/exports/*';
