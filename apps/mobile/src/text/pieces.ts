import type { RubyPart } from '@core/story';
import { mayBreakBetween } from './breaks';

/** What stays together on a line: a word, or part of a word that is wider than the line. */
export interface Piece {
  word: number;
  text: string;
  parts: readonly RubyPart[];
  romaji?: string;
}

const soundLength = (parts: readonly RubyPart[]): number =>
  parts.reduce((length, { text, reading }) => length + (reading ?? text).length, 0);

function nearest(candidates: number[], target: number): number | undefined {
  return candidates.sort((a, b) => Math.abs(a - target) - Math.abs(b - target))[0];
}

function cutParts(parts: readonly RubyPart[], at: number): [RubyPart[], RubyPart[]] {
  const head: RubyPart[] = [];
  const tail: RubyPart[] = [];
  let left = at;
  for (const part of parts) {
    const { text, reading } = part;
    if (left >= text.length) head.push(part);
    else if (left <= 0) tail.push(part);
    else {
      const readingCut = Math.round(((reading?.length ?? 0) * left) / text.length);
      head.push({ text: text.slice(0, left), reading: reading?.slice(0, readingCut) });
      tail.push({ text: text.slice(left), reading: reading?.slice(readingCut) });
    }
    left -= text.length;
  }
  return [head, tail];
}

function cutRomaji(romaji: string | undefined, share: number): [string?, string?] {
  if (!romaji) return [];
  const syllableEnds = [...romaji.matchAll(/[aiueoāīūēō]/g)].map(vowel => vowel.index + 1);
  const at = nearest(syllableEnds, romaji.length * share) ?? romaji.length;
  return [romaji.slice(0, at).trim(), romaji.slice(at).trim()];
}

/** Cuts near the middle, where a line may break and, if it can, outside any ruby. */
export function halve(piece: Piece): [Piece, Piece] | undefined {
  const { word, text, parts } = piece;
  const legal: number[] = [];
  const outsideRuby: number[] = [];
  let at = 0;
  for (const part of parts) {
    [...part.text].forEach((character, index) => {
      if (at > 0 && mayBreakBetween(text.slice(0, at), character)) {
        legal.push(at);
        if (index === 0 || !part.reading) outsideRuby.push(at);
      }
      at += character.length;
    });
  }
  const cut = nearest(outsideRuby, text.length / 2) ?? nearest(legal, text.length / 2);
  if (cut === undefined) return undefined;
  const [head, tail] = cutParts(parts, cut);
  const [headRomaji, tailRomaji] = cutRomaji(piece.romaji, soundLength(head) / soundLength(parts));
  return [
    { word, text: text.slice(0, cut), parts: head, romaji: headRomaji },
    { word, text: text.slice(cut), parts: tail, romaji: tailRomaji },
  ];
}
