// PLACEHOLDER for accounts: the Account panel of Settings (sign in or out, sync status).
export const AccountPanel = (): null => null;
