import type { Token } from '@core/story';
import type { Morpheme } from '../types';
import { afterEndings } from './classes';
import type { Choice, Element, Literal, Matcher } from './matcherSyntax';

/** In morphemes. The bound keeps matching linear in text that has no full stops. */
const LONGEST_GAP = 30;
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
  if (!first || literal.test?.(first, morphemes, at) === false) return undefined;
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
  if (!morpheme || SENTENCE_END.test(morpheme.surface) || !choice.test(morpheme, morphemes, at)) return undefined;
  const end = morpheme.surface === 'ませ' && morphemes[at + 1]?.surface === 'ん' ? at + 2 : at + 1;
  return { end, runsTo: choice.inSpan ? afterEndings(morphemes, at) : end };
}

/** The most morphemes that an element can take up. */
export function widthOf({ kind, choices }: Element): number {
  if (kind === 'gap') return LONGEST_GAP;
  const LONGEST_ENDING = 4;
  const widths = choices.map(choice => {
    if (choice.kind === 'literal') return choice.text.length + (choice.inflects ? LONGEST_ENDING : 0);
    return choice.inSpan ? 1 + LONGEST_ENDING : 2;
  });
  return Math.max(...widths);
}

function between(from: number, to: number): number[] {
  return Array.from({ length: to - from }, (_, nth) => from + nth);
}

function comesAt({ choices }: Element, passage: Passage, at: number): boolean {
  return choices.some(choice => reachOf(choice, passage, at));
}

function comesBefore(element: Element, passage: Passage, at: number): boolean {
  return between(Math.max(0, at - widthOf(element)), at + 1).some(from =>
    element.choices.some(choice => {
      const reach = reachOf(choice, passage, from);
      return reach !== undefined && reach.end <= at && at <= reach.runsTo;
    }),
  );
}

/** Elements from `nth` on. They may begin anywhere among the endings of the word before, which `after` gives. */
function matchRest(matcher: Matcher, nth: number, passage: Passage, after: Reach): Extent | undefined {
  const element = matcher[nth];
  if (!element) return { own: [], covered: [] };
  const rest = (reach: Reach): Extent | undefined => matchRest(matcher, nth + 1, passage, reach);

  if (element.kind === 'not-before') {
    const found = rest(after);
    return found && !comesBefore(element, passage, after.end) ? found : undefined;
  }
  if (element.kind === 'not-next')
    return between(after.end, after.runsTo + 1).some(at => comesAt(element, passage, at)) ? undefined : rest(after);
  if (element.kind === 'gap') {
    for (let at = after.end; at <= after.end + LONGEST_GAP; at++) {
      const found = rest({ end: at, runsTo: at });
      if (found) return found;
      if (SENTENCE_END.test(passage.morphemes[at]?.surface ?? '。') || comesAt(element, passage, at)) break;
    }
    return undefined;
  }

  for (let at = after.end; at <= after.runsTo; at++) {
    let longest: Extent | undefined;
    for (const choice of element.choices) {
      const reach = reachOf(choice, passage, at);
      let found = reach && rest(reach);
      if (reach && found && choice.inSpan)
        found = {
          own: [...between(at, reach.end), ...found.own],
          covered: [...new Set([...between(at, reach.runsTo), ...found.covered])],
        };
      if (found && found.own.length > (longest?.own.length ?? -1)) longest = found;
    }
    if (longest) return longest;
  }
  return element.kind === 'optional' ? rest(after) : undefined;
}

/** What the matcher covers when its first element begins at the morpheme `at`. */
export function runMatcher(matcher: Matcher, passage: Passage, at: number): Extent | undefined {
  const extent = matchRest(matcher, 0, passage, { end: at, runsTo: at });
  return extent?.own.length ? extent : undefined;
}
