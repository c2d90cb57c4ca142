export const howToInstall = (): null => null;
