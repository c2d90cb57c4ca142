/** Expo writes the EXPO_PUBLIC_ settings into the phone bundles. */
declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };
