import type { Token } from '@core/story';
import type { Morpheme } from '../types';
import { afterEndings } from './classes';
import { LONGEST_GAP, type Choice, type Element, type Literal, type Matcher } from './matcherSyntax';

const SENTENCE_END = /[。！？!?．\n]/;
const OPENS = /^[「『（(“]$/;
const CLOSES = /^[」』）)”]$/;

export interface Passage {
  morphemes: readonly Morpheme[];
  tokens: readonly Token[];
}

/** Morpheme indices in order. `own` is what the matcher names, and `covered` adds the endings that it runs over. */
export interface Extent {
  own: number[];
  covered: number[];
}

/** A choice that matched reaches `end`, or `runsTo` with its endings. */
interface Reach {
  end: number;
  runsTo: number;
}

function startsSentence(morphemes: readonly Morpheme[], at: number): boolean {
  const before = morphemes[at - 1]?.surface;
  if (before === undefined || SENTENCE_END.test(before) || OPENS.test(before)) return true;
  const afterSentence = SENTENCE_END.test(morphemes[at - 2]?.surface ?? '。');
  return afterSentence && (before.trim() === '' || CLOSES.test(before));
}

function endsSentence(morphemes: readonly Morpheme[], at: number): boolean {
  for (const { surface, pos } of morphemes.slice(at, at + LONGEST_GAP)) {
    if (SENTENCE_END.test(surface) || CLOSES.test(surface)) return true;
    if (!pos[1]?.endsWith('終助詞') && !/^[\s…‥・.ー〜～]+$/.test(surface)) return false;
  }
  return true;
}

function reachOfLiteral(literal: Literal, { morphemes, tokens }: Passage, at: number): Reach | undefined {
  const first = morphemes[at];
  if (!first || !(literal.text.startsWith(first.surface) || literal.text === first.lemma)) return undefined;
  if (literal.test?.(first, morphemes, at) === false) return undefined;
  if (literal.gloss && !tokens[first.token]?.gloss.includes(literal.gloss)) return undefined;
  let rest = literal.text;
  for (let next = at, morpheme: Morpheme | undefined = first; morpheme; morpheme = morphemes[++next]) {
    if (literal.inflects && morpheme.lemma === rest) return { end: next + 1, runsTo: afterEndings(morphemes, next) };
    if (morpheme.surface === rest) return { end: next + 1, runsTo: next + 1 };
    if (!rest.startsWith(morpheme.surface)) return undefined;
    rest = rest.slice(morpheme.surface.length);
  }
  return undefined;
}

function reachOf(choice: Choice, passage: Passage, at: number): Reach | undefined {
  const { morphemes } = passage;
  if (choice.kind === 'literal') return reachOfLiteral(choice, passage, at);
  if (choice.kind !== 'class') {
    const holds = choice.kind === 'start' ? startsSentence(morphemes, at) : endsSentence(morphemes, at);
    return holds ? { end: at, runsTo: at } : undefined;
  }
  const morpheme = morphemes[at];
  if (!morpheme || !choice.test(morpheme, morphemes, at) || SENTENCE_END.test(morpheme.surface)) return undefined;
  const { step } = choice;
  if (step && !passage.tokens[morpheme.token]?.steps?.[0]?.meaning.startsWith(step)) return undefined;
  const end = morpheme.surface === 'ませ' && morphemes[at + 1]?.surface === 'ん' ? at + 2 : at + 1;
  return { end, runsTo: choice.inSpan ? afterEndings(morphemes, at) : end };
}

function between(from: number, to: number): number[] {
  const indices = [];
  for (let at = from; at < to; at++) indices.push(at);
  return indices;
}

/** A quick refusal, since most elements are tried where they cannot begin. */
function mayBeginAt({ initials }: Element, { morphemes }: Passage, at: number): boolean {
  if (!initials) return true;
  const morpheme = morphemes[at];
  return !!morpheme && (initials.has(morpheme.surface.charAt(0)) || initials.has(morpheme.lemma.charAt(0)));
}

function comesAt(element: Element, passage: Passage, at: number): boolean {
  return mayBeginAt(element, passage, at) && element.choices.some(choice => reachOf(choice, passage, at));
}

function comesBefore(element: Element, passage: Passage, at: number): boolean {
  for (let from = at; from >= Math.max(0, at - element.width); from--) {
    if (!mayBeginAt(element, passage, from)) continue;
    for (const choice of element.choices) {
      const reach = reachOf(choice, passage, from);
      if (reach && reach.end <= at && at <= reach.runsTo) return true;
    }
  }
  return false;
}

function matchAfterGap(
  gap: Element,
  matcher: Matcher,
  next: number,
  passage: Passage,
  from: number,
): Extent | undefined {
  for (let at = from; at <= from + LONGEST_GAP; at++) {
    const found = matchRest(matcher, next, passage, { end: at, runsTo: at });
    if (found) return found;
    if (SENTENCE_END.test(passage.morphemes[at]?.surface ?? '。') || comesAt(gap, passage, at)) break;
  }
  return undefined;
}

/** Elements from `nth` on. They may begin anywhere among the endings of the word before, which `after` gives. */
function matchRest(matcher: Matcher, nth: number, passage: Passage, after: Reach): Extent | undefined {
  const element = matcher[nth];
  if (!element) return { own: [], covered: [] };
  if (element.kind === 'gap') return matchAfterGap(element, matcher, nth + 1, passage, after.end);
  if (element.kind === 'not-before') {
    const found = matchRest(matcher, nth + 1, passage, after);
    return found && !comesBefore(element, passage, after.end) ? found : undefined;
  }
  if (element.kind === 'not-next') {
    for (let at = after.end; at <= after.runsTo; at++) if (comesAt(element, passage, at)) return undefined;
    return matchRest(matcher, nth + 1, passage, after);
  }

  for (let at = after.end; at <= after.runsTo; at++) {
    if (!mayBeginAt(element, passage, at)) continue;
    let longest: Extent | undefined;
    for (const choice of element.choices) {
      const reach = reachOf(choice, passage, at);
      let found = reach && matchRest(matcher, nth + 1, passage, reach);
      if (reach && found && choice.inSpan)
        found = {
          own: [...between(at, reach.end), ...found.own],
          covered: [...new Set([...between(at, reach.runsTo), ...found.covered])],
        };
      if (found && found.own.length > (longest?.own.length ?? -1)) longest = found;
    }
    if (longest) return longest;
  }
  return element.kind === 'optional' ? matchRest(matcher, nth + 1, passage, after) : undefined;
}

/** What the matcher covers when its first element begins at the morpheme `at`. */
export function runMatcher(matcher: Matcher, passage: Passage, at: number): Extent | undefined {
  return matchRest(matcher, 0, passage, { end: at, runsTo: at });
}
