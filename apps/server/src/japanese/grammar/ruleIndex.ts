import type { Morpheme } from '../types';
import type { GrammarEntry } from './catalogue';
import type { Element, Literal, Matcher } from './matcherSyntax';

/** A matcher, filed under its most selective element, which is its key. */
export interface Rule {
  entry: GrammarEntry;
  matcher: Matcher;
  sure: boolean;
  /** The key and the elements after it. Where they fail, no beginning need be tried. */
  fromKey: Matcher;
  /** How many morphemes before its key the match can begin. */
  lead: number;
}

/** `opening` is text that must stand at the key, a cheap test before the matcher is run. */
interface Posting {
  rule: Rule;
  opening: string;
}

type Postings = Map<string, Posting[]>;

export interface RuleIndex {
  /** By the first two characters of the key, where inflection cannot change them. */
  byOpening: Postings;
  /** Shorter keys, by the surface or dictionary form of their first morpheme. */
  byWord: Postings;
  /** Matchers that need no literal, and so are tried everywhere. */
  unkeyed: Rule[];
}

const KANJI = /\p{Script=Han}/gu;

/** Longer text is rarer, and a kanji rarer than a kana. */
const rarityOf = ({ text }: Literal): number => text.length + (text.match(KANJI)?.length ?? 0);

/** The rarity of an element's commonest literal, or 0 where it can match without one. */
function selectivity({ kind, choices }: Element): number {
  if (kind !== 'required') return 0;
  return Math.min(...choices.map(choice => (choice.kind === 'literal' ? rarityOf(choice) : 0)));
}

function add(postings: Postings, key: string, posting: Posting): void {
  const known = postings.get(key) ?? [];
  if (!known.some(({ rule, opening }) => rule === posting.rule && opening === posting.opening))
    postings.set(key, [...known, posting]);
}

function post({ byOpening, byWord }: RuleIndex, rule: Rule, { text, inflects }: Literal): void {
  // Inflection rewrites at most the last two characters: する becomes し.
  const opening = inflects ? text.slice(0, -2) : text;
  if (opening.length >= 2) add(byOpening, opening.slice(0, 2), { rule, opening });
  if (opening.length < 2 || inflects) add(byWord, text, { rule, opening: '' });
  // A short key may still be cut in two, as にする is.
  if (opening.length < 2)
    for (let length = 1; length < text.length; length++) add(byWord, text.slice(0, length), { rule, opening });
}

export function indexRules(entries: readonly GrammarEntry[]): RuleIndex {
  const index: RuleIndex = { byOpening: new Map(), byWord: new Map(), unkeyed: [] };
  for (const entry of entries)
    for (const matcher of [...entry.sure, ...entry.match]) {
      const scores = matcher.map(selectivity);
      const keyAt = scores.indexOf(Math.max(...scores));
      const before = matcher.slice(0, keyAt).filter(({ kind }) => !kind.startsWith('not-'));
      const lead = before.reduce((sum, { width }) => sum + width, 0);
      const rule = { entry, matcher, sure: entry.sure.includes(matcher), fromKey: matcher.slice(keyAt), lead };
      if (!scores[keyAt]) index.unkeyed.push(rule);
      else for (const key of matcher[keyAt]?.choices ?? []) if (key.kind === 'literal') post(index, rule, key);
    }
  return index;
}

/** Calls `visit` with each rule whose key may begin at this morpheme of the text. */
export function visitKeyed(
  index: RuleIndex,
  text: string,
  { surface, lemma, start }: Morpheme,
  visit: (rule: Rule) => void,
): void {
  const lists = [
    index.byOpening.get(text.slice(start, start + 2)),
    index.byWord.get(surface),
    lemma === surface ? undefined : index.byWord.get(lemma),
  ];
  for (const postings of lists)
    if (postings) for (const { rule, opening } of postings) if (text.startsWith(opening, start)) visit(rule);
}
