import type { Word } from '../words/word';

export function classesOf(word: Word): string[] {
  return word.pieces.length ? [] : [];
}
