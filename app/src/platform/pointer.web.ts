export const SIDEWAYS_DRAG = { touchAction: 'pan-y' };
