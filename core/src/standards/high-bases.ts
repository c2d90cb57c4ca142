/**
 * Bases at 5,250 ft or more, each with the lowest elevation found for it. They are not in the manual, and only
 * suggest a group: the elevation of the track decides. Sources are in docs/standards.md.
 */
export const HIGH_BASES: readonly { name: string; feet: number; alias?: string }[] = [
  { name: 'Buckley SFB', feet: 5589, alias: 'AFB' },
  { name: 'F.E. Warren AFB and Cheyenne ANG', feet: 6100 },
  { name: 'Fort Carson', feet: 5823, alias: 'Ft' },
  { name: 'Kirtland AFB', feet: 5305 },
  { name: 'Peterson SFB', feet: 6045, alias: 'AFB' },
  { name: 'Schriever SFB', feet: 6200, alias: 'AFB' },
  { name: 'US Air Force Academy', feet: 7200, alias: 'USAFA' },
];
