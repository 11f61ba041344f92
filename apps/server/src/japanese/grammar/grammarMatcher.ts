import type { GrammarMatch, Morpheme, WordAnalysis } from '../types';
import type { Catalogue, GrammarEntry } from './catalogue';
import type { Element, Literal, Matcher } from './matcherSyntax';
import { runMatcher, widthOf, type Extent, type Passage } from './runMatcher';

export type GrammarMatcher = (analysis: WordAnalysis) => GrammarMatch[];

interface Rule {
  entry: GrammarEntry;
  matcher: Matcher;
  sure: boolean;
  /** How many morphemes before its key the match can begin. */
  lead: number;
}

/** `opening` is text that must stand at the key, a cheap test before the matcher is run. */
interface Posting {
  rule: Rule;
  opening: string;
}

interface Hit extends Extent {
  entry: GrammarEntry;
  sure: boolean;
}

/** The length of an element's shortest literal, or 0 where it can match without one. */
function selectivity({ kind, choices }: Element): number {
  if (kind !== 'required') return 0;
  return Math.min(...choices.map(choice => (choice.kind === 'literal' ? choice.text.length : 0)));
}

function buildIndex(entries: readonly GrammarEntry[]): { keyed: Map<string, Posting[]>; unkeyed: Rule[] } {
  const keyed = new Map<string, Posting[]>();
  const unkeyed: Rule[] = [];
  const post = (rule: Rule, { text, inflects }: Literal): void => {
    // The tokenizer may cut the text anywhere, so any of its beginnings can be the first morpheme.
    for (let length = 1; length <= text.length; length++) {
      const key = text.slice(0, length);
      const opening = inflects ? (length < text.length ? text.slice(0, -3) : '') : text;
      keyed.set(key, [...(keyed.get(key) ?? []), { rule, opening }]);
    }
  };
  for (const entry of entries)
    for (const matcher of [...entry.sure, ...entry.match]) {
      const scores = matcher.map(selectivity);
      const keyAt = scores.indexOf(Math.max(...scores));
      const before = matcher.slice(0, keyAt).filter(({ kind }) => !kind.startsWith('not-'));
      const lead = before.reduce((sum, element) => sum + widthOf(element), 0);
      const rule = { entry, matcher, sure: entry.sure.includes(matcher), lead };
      if (!scores[keyAt]) unkeyed.push(rule);
      else for (const choice of matcher[keyAt]?.choices ?? []) if (choice.kind === 'literal') post(rule, choice);
    }
  return { keyed, unkeyed };
}

function findHits(passage: Passage, { keyed, unkeyed }: ReturnType<typeof buildIndex>): Hit[] {
  const text = passage.morphemes.map(morpheme => morpheme.surface).join('');
  const hits = new Map<string, Hit>();
  const untriedFrom = new Map<Rule, number>();
  const tryUpTo = (rule: Rule, keyAt: number): void => {
    for (let at = Math.max(keyAt - rule.lead, untriedFrom.get(rule) ?? 0); at <= keyAt; at++) {
      const extent = runMatcher(rule.matcher, passage, at);
      if (!extent) continue;
      const key = `${rule.entry.id} ${extent.own.join()}`;
      if (!hits.get(key)?.sure) hits.set(key, { ...extent, entry: rule.entry, sure: rule.sure });
    }
    untriedFrom.set(rule, keyAt + 1);
  };
  passage.morphemes.forEach(({ surface, lemma, start }, at) => {
    for (const key of surface === lemma ? [surface] : [surface, lemma])
      for (const { rule, opening } of keyed.get(key) ?? []) if (text.startsWith(opening, start)) tryUpTo(rule, at);
    for (const rule of unkeyed) tryUpTo(rule, at);
  });
  return [...hits.values()];
}

/** For each hit, the other hits that cover its first morpheme. */
function neighboursAmong(hits: readonly Hit[]): (hit: Hit) => Hit[] {
  const covering: Hit[][] = [];
  for (const hit of hits) for (const at of hit.covered) (covering[at] ??= []).push(hit);
  return hit => (covering[hit.own[0] ?? 0] ?? []).filter(other => other !== hit);
}

const liesInside = (hit: Hit, other: Hit): boolean =>
  other.own.length > hit.own.length && hit.own.every(at => other.covered.includes(at));

const areRivals = ({ entry }: Hit, { entry: other }: Hit): boolean =>
  entry !== other && entry.useOf !== undefined && entry.useOf === other.useOf;

function spansOf(covered: readonly number[], morphemes: readonly Morpheme[]): [number, number][] {
  const spans: [number, number][] = [];
  for (const { start, end } of covered.flatMap(at => morphemes[at] ?? [])) {
    const last = spans.at(-1);
    if (last?.[1] === start) last[1] = end;
    else spans.push([start, end]);
  }
  return spans;
}

function without(hits: readonly Hit[], losesTo: (hit: Hit, other: Hit) => boolean): Hit[] {
  const neighbours = neighboursAmong(hits);
  return hits.filter(hit => !neighbours(hit).some(other => losesTo(hit, other)));
}

/** Finds the catalogue's patterns in an analysed text, in order of their first character. */
export function createGrammarMatcher({ entries }: Pick<Catalogue, 'entries'>): GrammarMatcher {
  const index = buildIndex(entries);
  return analysis => {
    const longest = without(findHits(analysis, index), liesInside);
    const hits = without(longest, (hit, other) => other.sure && !hit.sure && areRivals(hit, other));
    const neighbours = neighboursAmong(hits);
    const candidates = new Set(
      hits.flatMap(hit => neighbours(hit).flatMap(other => (areRivals(hit, other) ? [hit, other] : []))),
    );
    return hits
      .sort((a, b) => (a.own[0] ?? 0) - (b.own[0] ?? 0) || b.own.length - a.own.length)
      .map(hit => ({
        id: hit.entry.id,
        pattern: hit.entry.pattern,
        level: hit.entry.level,
        spans: spansOf(hit.covered, analysis.morphemes),
        ...(candidates.has(hit) && { candidate: true as const }),
      }));
  };
}
