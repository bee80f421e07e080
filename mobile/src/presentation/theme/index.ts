export * from './hues';
export type { Hue } from './palettes';
export * from './theme';
export * from './tokens';
