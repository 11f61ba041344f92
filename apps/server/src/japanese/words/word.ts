import type { Entry } from '../dictionary/entry';
import type { Inflection } from '../inflection/inflect';
import type { Piece } from '../tokenizer/segment';
import type { Doubt, Hint, Range } from '../types';

/** One way to read a stretch of text as a form of an entry. */
export interface Match extends Inflection {
  entry: Entry;
  /** The entry's dictionary form as this text spells it. */
  spelling: string;
  /** A polite お or ご that is not part of the entry. */
  prefix?: string;
}

export interface RankedMatch extends Match {
  /** Lower is likelier, before the context is heard. */
  rank: number;
}

/** A token in the making. */
export interface Word extends Range {
  pieces: Piece[];
  match: RankedMatch;
  /** Every entry that fits exactly this range, the likeliest first. */
  matches: RankedMatch[];
  hint?: Hint;
  doubts: Omit<Doubt, 'token'>[];
}

/** True for a noun such as 勉強 with する, できる or the like attached. */
export function isVerbalNoun({ entry, steps }: Match): boolean {
  const text = steps[0]?.ending.text ?? '';
  return (
    entry.pos.includes('suru') && /^(する|できる|出来る|いたす|致す|なさる|くださ|下さ|いただく|頂く|になる)/.test(text)
  );
}

export function isTagged(piece: Piece | undefined, ...tags: string[]): boolean {
  return piece?.pos.some(tag => tags.includes(tag)) ?? false;
}
