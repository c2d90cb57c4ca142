// PLACEHOLDER for billing: the Subscription panel of Settings.
export const SubscriptionPanel = (): null => null;
