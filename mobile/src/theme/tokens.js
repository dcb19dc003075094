const sharedColors = {
  accent: '#FFCC00',
  onAccent: '#000000',
  onAccentMuted: '#4D3D00',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
  bronze: '#CD8148',
};

export const palettes = {
  dark: {
    ...sharedColors,
    background: '#000000',
    surface: '#141414',
    surfaceRaised: '#212121',
    border: '#2A2A2A',
    text: '#FFFFFF',
    textMuted: '#A0AAB5',
    accentText: '#FFCC00',
    accentSoft: '#2B2408',
    success: '#2ED573',
    successSoft: '#0C2A18',
    warning: '#FFA033',
    warningSoft: '#2E1D08',
    danger: '#FF6B60',
    dangerSoft: '#32130F',
    silver: '#C0C7D0',
    hitting: '#FFCC00',
    throwing: '#4DB2FF',
    fielding: '#2ED573',
    pitching: '#FF7A66',
    baserunning: '#B895FF',
    conditioning: '#FF8FC7',
    armCare: '#3FD9CF',
  },
  light: {
    ...sharedColors,
    background: '#F5F7FA',
    surface: '#FFFFFF',
    surfaceRaised: '#ECEFF3',
    border: '#E0E3E8',
    text: '#111111',
    textMuted: '#5F6368',
    accentText: '#806000',
    accentSoft: '#FFF5CC',
    success: '#117A3D',
    successSoft: '#E6F6EC',
    warning: '#A34F00',
    warningSoft: '#FFF0DD',
    danger: '#C62828',
    dangerSoft: '#FDECEB',
    silver: '#A9B1BC',
    hitting: '#A67C00',
    throwing: '#1273C4',
    fielding: '#138A45',
    pitching: '#CF4430',
    baserunning: '#7549D6',
    conditioning: '#C2347C',
    armCare: '#0B857D',
  },
};

/** Pairs of color names whose contrast is at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
  accent: { foreground: 'accentText', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export const radius = { control: 14, card: 20, sheet: 28, round: 999 };

export const sizes = { control: 52, touchTarget: 44, screenMargin: 16 };

const numeric = { fontFamily: 'Outfit-ExtraBold', fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: 'Outfit-ExtraBold', fontSize: 44, lineHeight: 54, letterSpacing: -1 },
  screenTitle: {
    fontFamily: 'Outfit-ExtraBold',
    fontSize: 28,
    lineHeight: 35,
    letterSpacing: -0.4,
  },
  title: { fontFamily: 'Outfit-Bold', fontSize: 23, lineHeight: 29 },
  cardTitle: { fontFamily: 'Outfit-Bold', fontSize: 20, lineHeight: 25 },
  button: { fontFamily: 'Outfit-SemiBold', fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: 'Outfit-SemiBold', fontSize: 16, lineHeight: 21 },
  lead: { fontFamily: 'Outfit-Regular', fontSize: 18, lineHeight: 24 },
  input: { fontFamily: 'Outfit-Medium', fontSize: 16 },
  body: { fontFamily: 'Outfit-Regular', fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: 'Outfit-SemiBold', fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: 'Outfit-Regular', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Outfit-SemiBold', fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: 'Outfit-SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: 'Outfit-Medium', fontSize: 11, lineHeight: 14 },
  numberHero: { ...numeric, fontSize: 60, letterSpacing: -1.5 },
  numberLarge: { ...numeric, fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
  number: { ...numeric, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  numberSmall: { ...numeric, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
};
