/** @jsxImportSource react */
// React's own JSX, because NativeWind's would wrap each of a story's thousand elements in one more component.
import type { ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';
import type { PlacedPiece } from './line';
import type { TypeStyles } from './typeStyles';

export interface WordLook {
  selected?: boolean;
  saved?: boolean;
  underlined?: boolean;
  onPress?: () => void;
}

// Boxes are a little wider than their text, so that rounding never cuts off a last character.
const SLACK = 4;
// Android puts half of the letter spacing before each character. The others put all of it after.
const SPACING_BEFORE = Platform.OS === 'android' ? 0.5 : 0;
const ONE_LINE = { numberOfLines: 1, ellipsizeMode: 'clip', allowFontScaling: false } as const;

/** The text comes last, on top, so that it takes every touch. */
export function drawWord(
  pieces: readonly PlacedPiece[],
  lineHeight: number,
  styles: TypeStyles,
  { selected, saved, underlined, onPress }: WordLook,
): ReactElement[] {
  const drawn: ReactElement[] = [];
  pieces.forEach(({ line, x, width, runs, rubies, romaji }, piece) => {
    const top = line * lineHeight;
    const box = { top, left: x, width };
    if (selected) drawn.push(<View key={`selected${piece}`} testID="selected" style={[styles.selected, box]} />);
    else if (saved) drawn.push(<View key={`saved${piece}`} testID="saved" style={[styles.saved, box]} />);
    if (underlined) drawn.push(<View key={`underline${piece}`} testID="underline" style={[styles.underline, box]} />);
    rubies.forEach((ruby, index) => {
      const left = ruby.x - ruby.spacing * SPACING_BEFORE;
      const position = { top, left, width: ruby.width + ruby.spacing + SLACK, letterSpacing: ruby.spacing };
      drawn.push(
        <Text key={`ruby${piece}.${index}`} testID="ruby" {...ONE_LINE} style={[styles.ruby, position]}>
          {ruby.text}
        </Text>,
      );
    });
    if (romaji) {
      const position = { top, left: romaji.x - SLACK, width: romaji.width + 2 * SLACK };
      drawn.push(
        <Text key={`romaji${piece}`} testID="romaji" {...ONE_LINE} style={[styles.romaji, position]}>
          {romaji.text}
        </Text>,
      );
    }
    runs.forEach((run, index) => {
      const position = { top, left: run.x, width: run.width + SLACK };
      drawn.push(
        <Text
          key={`text${piece}.${index}`}
          testID="word"
          {...ONE_LINE}
          suppressHighlighting
          onPress={onPress}
          style={[styles.text, position]}
        >
          {run.text}
        </Text>,
      );
    });
  });
  return drawn;
}
