export const CONTAINED = { contain: 'strict' };
