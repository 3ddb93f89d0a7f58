import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_500Medium } from '@expo-google-fonts/barlow-semi-condensed/500Medium';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowSemiCondensed_500Medium,
  BarlowSemiCondensed_600SemiBold,
  BarlowSemiCondensed_700Bold,
};

export type FontFamily = keyof typeof FONT_ASSETS;

/** The largest text scale in fixed-size controls and tables. Running text scales without a limit. */
export const DENSE_TEXT_MAX_SCALE = 1.3;

function createTextStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function createNumeralStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = StyleSheet.create({
  headline: createTextStyle('BarlowSemiCondensed_700Bold', 28, 34),
  title: createTextStyle('BarlowSemiCondensed_700Bold', 22, 28),
  body: createTextStyle('Barlow_500Medium', 16, 22),
  bodyStrong: createTextStyle('Barlow_600SemiBold', 16, 22),
  label: createTextStyle('Barlow_600SemiBold', 15, 19),
  caption: createTextStyle('Barlow_500Medium', 14, 18),
  captionStrong: createTextStyle('Barlow_600SemiBold', 14, 18),
  overline: { ...createTextStyle('Barlow_600SemiBold', 13, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
  code: createTextStyle('BarlowSemiCondensed_600SemiBold', 12, 14),
  columnTitle: createNumeralStyle('BarlowSemiCondensed_600SemiBold', 14, 17),
  score: createNumeralStyle('BarlowSemiCondensed_500Medium', 17, 21),
  scoreStrong: createNumeralStyle('BarlowSemiCondensed_700Bold', 18, 22),
  tile: createNumeralStyle('BarlowSemiCondensed_700Bold', 22, 24),
  sailId: createNumeralStyle('BarlowSemiCondensed_700Bold', 24, 29),
  sailLetters: createTextStyle('BarlowSemiCondensed_600SemiBold', 16, 29),
  clockSmall: createNumeralStyle('BarlowSemiCondensed_700Bold', 28, 34),
  clock: createNumeralStyle('BarlowSemiCondensed_700Bold', 40, 48),
  countdown: createNumeralStyle('BarlowSemiCondensed_700Bold', 96, 104),
});

export type TextVariant = keyof typeof TEXT_STYLES;
