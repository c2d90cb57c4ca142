export interface Palette {
  /** Behind everything. */
  ground: string;
  panel: string;
  /** Inputs, chips and tracks, on a panel. */
  well: string;
  line: string;
  /** The edge of a control. */
  outline: string;
  text: string;
  muted: string;
  /** A fill. Amber text takes `accentText`, which keeps its contrast. */
  accent: string;
  onAccent: string;
  accentText: string;
  accentSoft: string;
  good: string;
  goodSoft: string;
  bad: string;
  badSoft: string;
}

export const LIGHT: Palette = {
  ground: '#ECECE8',
  panel: '#FFFFFF',
  well: '#F3F3F0',
  line: '#DCDCD6',
  outline: '#85857E',
  text: '#141413',
  muted: '#595954',
  accent: '#FFB71B',
  onAccent: '#141413',
  accentText: '#855000',
  accentSoft: '#FFF2CF',
  good: '#136B35',
  goodSoft: '#E1F3E7',
  bad: '#B3231A',
  badSoft: '#FCE9E7',
};

export const DARK: Palette = {
  ...LIGHT,
  ground: '#0F0F0E',
  panel: '#1C1C1A',
  well: '#292927',
  line: '#353532',
  outline: '#7C7C76',
  text: '#F4F4EF',
  muted: '#ADADA6',
  accentText: '#FFC446',
  accentSoft: '#382B0B',
  good: '#62D68B',
  goodSoft: '#12301D',
  bad: '#FF8F85',
  badSoft: '#3D1714',
};

export const SLAB: Palette = { ...DARK, ground: '#000000', panel: '#000000' };

export const SCRIM = 'rgba(0, 0, 0, 0.6)';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export const RADIUS = 6;
/** The least height and width of a control. */
export const TOUCH = 44;

/** From this window width the tabs move to the side and panels stand in two columns. */
export const WIDE_FROM = 900;
export const PAGE_WIDTH = { narrow: 680, wide: 1120 } as const;

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'good' | 'bad' | 'panel';
