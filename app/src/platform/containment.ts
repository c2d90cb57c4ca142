export const CONTAINED = {};
