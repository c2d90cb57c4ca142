// PLACEHOLDER for accounts: the sync badge at the top of History.
export const SyncLine = (): null => null;
