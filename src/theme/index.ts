export { type ColorName, type Tone, TONE_COLORS } from './palette';
export * from './theme';
export { DENSE_TEXT_MAX_SCALE, FONT_ASSETS, TEXT_STYLES, type TextVariant } from './typography';
