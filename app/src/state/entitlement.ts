// PLACEHOLDER for billing.
export const useIsPro = (): boolean => false;
