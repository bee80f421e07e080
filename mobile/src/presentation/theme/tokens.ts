export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export type Spacing = keyof typeof spacing;

export const radius = { tile: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, input: 48, mainButton: 52, tabBar: 62 };

// Each weight is its own family. Setting fontWeight would make Android use the system font.
export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
};

export const typography = {
  hero: { fontFamily: fonts.extrabold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  display: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.extrabold, fontSize: 24, lineHeight: 32, letterSpacing: -0.2 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  labelStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: 0.1 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.1 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0.1 },
};

/** The same in both themes. */
export const brandColors = {
  accent: '#FBBF24',
  onAccent: '#422006',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E0E7FF',
  heroTrack: 'rgba(255, 255, 255, 0.24)',
  heroButton: 'rgba(17, 24, 39, 0.55)',
  banner: '#374151',
  alert: '#E11D48',
  scrim: 'rgba(3, 5, 12, 0.55)',
  gradients: {
    kawung: { from: '#312E81', to: '#4F46E5' },
    tumpal: { from: '#7C2D12', to: '#EA580C' },
    ikat: { from: '#134E4A', to: '#0D9488' },
  },
};

export const shadows = {
  raised: '0 1px 3px rgba(17, 24, 39, 0.12)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.14)',
};
