import { FULL_WIDTH, ROMAJI_SCALE, RUBY_SCALE, textWidth } from './metrics';
import type { Piece } from './pieces';

export interface Run {
  text: string;
  x: number;
  width: number;
}

export interface PlacedPiece {
  word: number;
  line: number;
  /** The extent of its text, without what ruby and romaji overhang. */
  x: number;
  width: number;
  /** More than one only where a long ruby pushes the word's characters apart. */
  runs: Run[];
  /** A ruby narrower than its kanji is spread over them by `spacing` after each kana. */
  rubies: (Run & { spacing: number })[];
  romaji?: Run;
}

/** How far along a line each of its three bands is filled. */
export interface Pen {
  text: number;
  ruby: number;
  romaji: number;
  afterKanji: boolean;
  afterWord: boolean;
}

/** Ruby and romaji may reach this far into the page's gutter. */
export const GUTTER_OVERHANG = 6;

export const LINE_START: Pen = {
  text: 0,
  ruby: -GUTTER_OVERHANG,
  romaji: -GUTTER_OVERHANG,
  afterKanji: false,
  afterWord: false,
};

// As shares of the font size.
const OVERHANG = FULL_WIDTH / 2;
const WORD_SPACE = 0.32;
const ROMAJI_GAP = 0.24;
const RUBY_GAP = 0.08;

const STARTS_WITH_KANJI = /^[\u3400-\u9fff々\u{20000}-\u{3ffff}]/u;
const ENDS_WITH_KANJI = /[\u3400-\u9fff々\u{20000}-\u{3ffff}]$/u;
const PUNCTUATION = /^[\s\u3000-\u3004\u3008-\u301f！？（）…―・]/;

export function reachOf(pen: Pen): number {
  return Math.max(pen.text, pen.ruby - GUTTER_OVERHANG, pen.romaji - GUTTER_OVERHANG);
}

function placeText(piece: Piece, line: number, from: Pen, size: number): [PlacedPiece, Pen] {
  const pen = { ...from };
  const runs: Run[] = [];
  const rubies: PlacedPiece['rubies'] = [];
  for (const { text, reading } of piece.parts) {
    const width = textWidth(text, size);
    const isKanji = Boolean(reading) || STARTS_WITH_KANJI.test(text);
    let x = Math.max(pen.text, pen.ruby - (isKanji ? 0 : size * (OVERHANG + RUBY_GAP)));
    if (reading) {
      const rubyWidth = textWidth(reading, size * RUBY_SCALE);
      const excess = (rubyWidth - width) / 2;
      if (excess > 0.01) {
        const start = Math.max(pen.text - Math.min(excess, pen.afterKanji ? 0 : size * OVERHANG), pen.ruby);
        x = start + excess;
        rubies.push({ text: reading, x: start, width: rubyWidth, spacing: 0 });
        pen.ruby = start + rubyWidth + size * RUBY_GAP;
      } else {
        const spacing = Math.max(0, width - rubyWidth) / reading.length;
        rubies.push({ text: reading, x: x + spacing / 2, width: width - spacing, spacing });
        pen.ruby = x + width - spacing / 2;
      }
    }
    const last = runs.at(-1);
    if (last && x - pen.text < 0.01) {
      last.text += text;
      last.width += width;
    } else runs.push({ text, x, width });
    pen.text = x + width;
    pen.afterKanji = Boolean(reading) || ENDS_WITH_KANJI.test(text);
  }
  const { x } = runs[0]!;
  return [{ word: piece.word, line, x, width: pen.text - x, runs, rubies }, pen];
}

/** Sets a piece as far left as its text, ruby and romaji all allow. */
export function place(piece: Piece, line: number, from: Pen, size: number, wordSpaces: boolean): [PlacedPiece, Pen] {
  const isWord = !PUNCTUATION.test(piece.text);
  const start = { ...from, text: from.text + (wordSpaces && isWord && from.afterWord ? size * WORD_SPACE : 0) };
  const [placed, pen] = placeText(piece, line, start, size);
  pen.afterWord = isWord;
  if (!piece.romaji) return [placed, pen];

  const width = textWidth(piece.romaji, size * ROMAJI_SCALE);
  const centred = placed.x + (placed.width - width) / 2;
  const shift = Math.max(0, from.romaji - centred, from.text - size * OVERHANG - centred);
  for (const box of [placed, ...placed.runs, ...placed.rubies]) box.x += shift;
  placed.romaji = { text: piece.romaji, x: centred + shift, width };
  const romajiEnd = centred + shift + width;
  if (placed.rubies.length > 0) pen.ruby += shift;
  pen.text = Math.max(pen.text + shift, romajiEnd - size * OVERHANG);
  pen.romaji = romajiEnd + size * ROMAJI_GAP;
  return [placed, pen];
}
