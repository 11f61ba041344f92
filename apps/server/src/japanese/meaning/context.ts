import { isTagged, type Word } from '../words/word';
import { usageOf } from '../words/usage';
import { stemsOf } from './english';
import { classesOf } from './wordClasses';

/**
 * Each field is a list of alternatives joined by spaces. An alternative is a word (surface or dictionary form) or an
 * `@tag`, or several joined by `&`, and `!` negates one. `@edge` is punctuation or the end of the text.
 */
export interface Condition {
  self?: string;
  prev?: string;
  prev2?: string;
  next?: string;
  next2?: string;
  /** The predicate that the word belongs to. */
  verb?: string;
  /** Any word of the sentence, before or after. */
  earlier?: string;
  later?: string;
  /** English words, one of which the translation has. */
  english?: string;
}

const REACH = 14;
const MOST_PLACES = 8;
const EDGE: ReadonlySet<string> = new Set(['@edge', '@end']);
/** Tags that say how a word ends, so that only its last step gives them. */
const FINAL_TAGS = new Set(
  'te stem linking conditional tari temo attributive adverbial nominal command volitional'.split(' '),
);
const UNFINISHED = ['@te', '@linking', '@conditional', '@tari', '@temo', '@nominal'];

type Term = [tag: string, wanted: boolean];
const parsed = new Map<string, Term[][]>();

function alternativesOf(pattern: string): Term[][] {
  let alternatives = parsed.get(pattern);
  if (!alternatives) {
    alternatives = pattern
      .trim()
      .split(/\s+/)
      .map(alternative => alternative.split('&').map((term): Term => [term.replace(/^!/, ''), !term.startsWith('!')]));
    parsed.set(pattern, alternatives);
  }
  return alternatives;
}

const fits = (tags: ReadonlySet<string>, pattern: string): boolean =>
  alternativesOf(pattern).some(terms => terms.every(([tag, wanted]) => tags.has(tag) === wanted));

function tagsOf(word: Word, previous?: Word, next?: Word): Set<string> {
  const { match, pieces } = word;
  const { entry, steps, surface } = match;
  const usage = usageOf(match, word, previous, next);
  const tags = new Set([surface, entry.word, match.spelling, `@${usage}`, ...classesOf(word)]);
  for (const tag of pieces[0]?.pos ?? []) tags.add(`@${tag}`);
  for (const [at, { ending }] of steps.entries()) {
    for (const tag of ending.tags) if (at === steps.length - 1 || !FINAL_TAGS.has(tag)) tags.add(`@${tag}`);
  }
  if (usage === 'punctuation') {
    tags.add('@edge').add(/[、，,]/.test(surface) ? '@comma' : /[「『（(]/.test(surface) ? '@open' : '@end');
  }
  if (
    ['noun', 'suru', 'pronoun', 'name', 'number', 'suffix', 'counter', 'foreign'].includes(usage) ||
    tags.has('@nominal')
  )
    tags.add('@noun');
  if (usage === 'copula' || usage === 'auxiliary') {
    if (/ない|なかっ|なく|ません/.test(surface)) tags.add('@negative');
    if (/です|でし|ませ|ます/.test(surface)) tags.add('@polite');
    if (surface.endsWith('た')) tags.add('@past');
  }
  if (['verb', 'i-adj', 'na-adj', 'copula', 'auxiliary'].includes(usage) && !tags.has('@nominal')) {
    tags.add('@predicate');
    if (!UNFINISHED.some(tag => tags.has(tag))) tags.add('@finite');
    if (tags.has('@finite') && !tags.has('@polite') && !tags.has('@command')) tags.add('@plain');
    if (!steps.length) tags.add('@dictionary');
  }
  return tags;
}

/** What rules can ask about the words of a text and its translation. */
export class Context {
  /** The translation's words as stems, each with the places where it stands. */
  readonly english = new Map<string, number[]>();
  private readonly cache: (ReadonlySet<string> | undefined)[] = [];

  constructor(
    readonly words: readonly Word[],
    translation: string,
  ) {
    for (const [place, stem] of stemsOf(translation).entries()) {
      const places = this.english.get(stem) ?? [];
      if (places.length < MOST_PLACES) places.push(place);
      this.english.set(stem, places);
    }
  }

  tags(at: number): ReadonlySet<string> {
    const word = this.words[at];
    return word ? (this.cache[at] ??= tagsOf(word, this.words[at - 1], this.words[at + 1])) : EDGE;
  }

  /** Call after a word's match has changed. */
  refresh(at: number): void {
    this.cache[at] = undefined;
  }

  /** The nearest word in that direction, past the spaces that beginners' text puts between words. */
  beside(at: number, direction: 1 | -1): number {
    let other = at + direction;
    while (isTagged(this.words[other]?.pieces[0], '空白')) other += direction;
    return other;
  }

  /** Words in one direction within the sentence, the nearest first. */
  around(at: number, direction: 1 | -1): number[] {
    const found: number[] = [];
    for (let other = at + direction; found.length < REACH; other += direction) {
      const word = this.words[other];
      if (!word || /[。！？!?\n]/.test(word.match.surface)) break;
      found.push(other);
    }
    return found;
  }

  /** The predicates that a word may belong to, the likeliest first. One that only describes a noun may be passed over. */
  private governors(at: number): number[] {
    const found: number[] = [];
    const passedOver: number[] = [];
    const isSetOff = this.tags(at + 1).has('@comma');
    for (const other of this.around(at, 1)) {
      const tags = this.tags(other);
      if (!tags.has('@predicate') || tags.has('@adverbial')) continue;
      const describesNoun =
        tags.has('@attributive') || (tags.has('@plain') && this.tags(this.beside(other, 1)).has('@noun'));
      const isAdjacent = other === this.beside(at, 1) && this.tags(at).has('が');
      (describesNoun && (isSetOff || !(tags.has('@verb') || isAdjacent)) ? passedOver : found).push(other);
      if (!describesNoun && !(tags.has('@te') && found.length === 1)) break;
    }
    return [...found, ...passedOver];
  }

  private holds(at: number, condition: Condition, governor: number): boolean {
    const { self, prev, prev2, next, next2, verb, earlier, later, english } = condition;
    const test = (other: number, pattern: string): boolean => fits(this.tags(other), pattern);
    return (
      (!self || test(at, self)) &&
      (!prev || test(this.beside(at, -1), prev)) &&
      (!next || test(this.beside(at, 1), next)) &&
      (!prev2 || test(this.beside(this.beside(at, -1), -1), prev2)) &&
      (!next2 || test(this.beside(this.beside(at, 1), 1), next2)) &&
      (!verb || test(governor, verb)) &&
      (!english || stemsOf(english).some(stem => this.english.has(stem))) &&
      (!earlier || this.around(at, -1).some(other => test(other, earlier))) &&
      (!later || this.around(at, 1).some(other => test(other, later)))
    );
  }

  /** The outcome of the first rule that holds for a word. */
  decide<Outcome>(at: number, rules: readonly (readonly [Outcome, Condition])[]): Outcome | undefined {
    const governors = rules.some(([, { verb }]) => verb) ? this.governors(at) : [];
    for (const governor of governors.length ? governors : [-1]) {
      const rule = rules.find(([, condition]) => this.holds(at, condition, governor));
      if (rule) return rule[0];
    }
    return undefined;
  }
}
