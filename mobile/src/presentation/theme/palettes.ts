export const lightColors = {
  background: '#F7F8FB',
  surface: '#FFFFFF',
  /** A selected segment, on `muted`. */
  raisedSurface: '#FFFFFF',
  /** Tracks, skeletons and neutral buttons. */
  muted: '#ECEEF3',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  text: '#111827',
  textBody: '#374151',
  textSecondary: '#5F6776',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4E8FF',
  onPrimaryContainer: '#4338CA',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
};

export const darkColors: typeof lightColors = {
  background: '#0D1019',
  surface: '#181C2A',
  raisedSurface: '#3A4058',
  muted: '#232839',
  border: '#282D3F',
  inputBorder: '#3A4058',
  text: '#F3F4F6',
  textBody: '#D1D5DB',
  textSecondary: '#A0A7B8',
  primary: '#A5B4FC',
  onPrimary: '#1E1B4B',
  primaryContainer: '#2A2A5C',
  onPrimaryContainer: '#C7D2FE',
  danger: '#FCA5A5',
  onDanger: '#450A0A',
};

/** `solid` is for bars and marks. `strong` is a fill under white content. `text` is on `container`. */
export const lightHues = {
  indigo: { solid: '#4F46E5', strong: '#4338CA', container: '#EEF2FF', text: '#3730A3' },
  teal: { solid: '#0D9488', strong: '#0F766E', container: '#DDF7F1', text: '#115E59' },
  amber: { solid: '#D97706', strong: '#B45309', container: '#FEF3D7', text: '#92400E' },
  rose: { solid: '#E11D48', strong: '#BE123C', container: '#FFE9EC', text: '#9F1239' },
  sky: { solid: '#0284C7', strong: '#0369A1', container: '#E0F2FE', text: '#075985' },
  violet: { solid: '#9333EA', strong: '#7E22CE', container: '#F3E8FF', text: '#6B21A8' },
  green: { solid: '#16A34A', strong: '#15803D', container: '#E3F9E8', text: '#166534' },
  orange: { solid: '#EA580C', strong: '#C2410C', container: '#FFEDDD', text: '#9A3412' },
  gray: { solid: '#6B7280', strong: '#4B5563', container: '#F0F1F5', text: '#374151' },
};
export type Hue = keyof typeof lightHues;

export const darkHues: typeof lightHues = {
  indigo: { ...lightHues.indigo, solid: '#818CF8', container: '#24244F', text: '#C7D2FE' },
  teal: { ...lightHues.teal, container: '#10302F', text: '#99F6E4' },
  amber: { ...lightHues.amber, container: '#382A12', text: '#FDE68A' },
  rose: { ...lightHues.rose, container: '#3D1A27', text: '#FECDD3' },
  sky: { ...lightHues.sky, container: '#122C42', text: '#BAE6FD' },
  violet: { ...lightHues.violet, container: '#301D4A', text: '#E9D5FF' },
  green: { ...lightHues.green, container: '#14301F', text: '#BBF7D0' },
  orange: { ...lightHues.orange, container: '#3C2314', text: '#FED7AA' },
  gray: { ...lightHues.gray, container: '#262B3B', text: '#D1D5DB' },
};
