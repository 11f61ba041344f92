import type { GrammarMatch, Morpheme, WordAnalysis } from '../types';
import type { Catalogue, GrammarEntry } from './catalogue';
import { indexRules, visitKeyed, type Rule, type RuleIndex } from './ruleIndex';
import { runMatcher, type Extent, type Passage } from './runMatcher';

export type GrammarMatcher = (analysis: WordAnalysis) => GrammarMatch[];

interface Hit extends Extent {
  entry: GrammarEntry;
  sure: boolean;
}

function findHits(passage: Passage, index: RuleIndex): Hit[] {
  const text = passage.morphemes.map(morpheme => morpheme.surface).join('');
  const hits = new Map<string, Hit>();
  const untriedFrom = new Map<Rule, number>();
  const tryAt = ({ matcher, entry, sure }: Rule, at: number): void => {
    const extent = runMatcher(matcher, passage, at);
    if (!extent?.own.length) return;
    const key = `${entry.id} ${extent.own.join()}`;
    if (!hits.get(key)?.sure) hits.set(key, { own: extent.own, covered: extent.covered, entry, sure });
  };
  const tryAround = (rule: Rule, keyAt: number): void => {
    if (rule.lead === 0) return tryAt(rule, keyAt);
    if (!runMatcher(rule.fromKey, passage, keyAt)) return;
    for (let at = Math.max(keyAt - rule.lead, untriedFrom.get(rule) ?? 0); at <= keyAt; at++) tryAt(rule, at);
    untriedFrom.set(rule, keyAt + 1);
  };
  passage.morphemes.forEach((morpheme, at) => {
    visitKeyed(index, text, morpheme, rule => tryAround(rule, at));
    for (const rule of index.unkeyed) tryAt(rule, at);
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
  const index = indexRules(entries);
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
        pattern: hit.entry.plainPattern,
        level: hit.entry.level,
        spans: spansOf(hit.covered, analysis.morphemes),
        ...(candidates.has(hit) && { candidate: true as const }),
      }));
  };
}
