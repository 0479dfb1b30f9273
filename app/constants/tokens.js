export const PALETTES = {
  light: {
    page: '#F3F4F7',
    card: '#FFFFFF',
    hairline: '#DFE3EA',
    track: '#DFE3EA',
    fieldEdge: '#646C7C',
    ink: '#14171F',
    quietInk: '#535B6B',
    accent: '#1F4B99',
    onAccent: '#FFFFFF',
    scrim: 'rgba(13, 15, 19, 0.55)',
    tones: {
      neutral: { tint: '#E9ECF2', edge: '#DFE3EA', ink: '#4A5262' },
      accent: { tint: '#E5EDFC', edge: '#1F4B99', ink: '#1F4B99' },
      good: { tint: '#E1F5E8', edge: '#B5E0C4', ink: '#136B38' },
      caution: { tint: '#FFF1DA', edge: '#EFD5A6', ink: '#855000' },
      danger: { tint: '#FDEAEA', edge: '#F3C4C4', ink: '#B01212' },
    },
  },
  dark: {
    page: '#0D0F13',
    card: '#1A1D24',
    hairline: '#2D323C',
    track: '#2D323C',
    fieldEdge: '#8C94A4',
    ink: '#F2F4F8',
    quietInk: '#AAB2C1',
    accent: '#9DBDFF',
    onAccent: '#0B1B3A',
    scrim: 'rgba(0, 0, 0, 0.7)',
    tones: {
      neutral: { tint: '#282C35', edge: '#2D323C', ink: '#BAC1CE' },
      accent: { tint: '#1B2A48', edge: '#9DBDFF', ink: '#B4CCFF' },
      good: { tint: '#13301F', edge: '#225336', ink: '#6FDD97' },
      caution: { tint: '#35260E', edge: '#5C431A', ink: '#F5BE69' },
      danger: { tint: '#3A1719', edge: '#62282B', ink: '#FF9E9E' },
    },
  },
};

export const GAP = { hair: 4, tight: 8, snug: 12, base: 16, wide: 24 };
export const CORNER = { control: 14, card: 18, round: 999 };
export const TARGET = { least: 48, main: 54 };
export const READING_WIDTH = 720;

export const FACES = { regular: 'Inter-Regular', strong: 'Inter-SemiBold' };

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const TYPE_SCALE = {
  display: face(FACES.strong, 24, 32),
  title: face(FACES.strong, 18, 24),
  strong: face(FACES.strong, 16, 22),
  body: face(FACES.regular, 16, 22),
  detail: face(FACES.regular, 14, 20),
  label: face(FACES.strong, 14, 20),
  tag: face(FACES.strong, 12, 16),
};
