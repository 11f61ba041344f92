import type { Entry } from '../dictionary/entry';
import type { LexiconIndex } from '../dictionary/lexiconIndex';
import { conjugationOf } from '../inflection/conjugation';
import { hasKanji, isHiragana, isKana, toHiragana } from '../script/kana';
import type { DeclaredName, Morpheme, Range } from '../types';
import type { DictionaryForm, Features, Ipadic, Lattice, LatticeNode } from './ipadic';
import { isMisreading } from './misreadings';
import { createLexiconForms, isBeginnersKana } from './lexiconForms';

export interface Piece extends Morpheme {
  /** The reading as pronounced, where IPADIC knows it. */
  sound: string;
}

/** A range that no morpheme may cross, with the words that its author may mean. */
export interface Fence extends Range {
  entries: readonly Entry[];
}

export type Segmenter = (text: string, fences: readonly Fence[], names: readonly DeclaredName[]) => Piece[];

const STRONG_PREFERENCE = -15000;
const LAST_RESORT = 30000;
// IPADIC has many obscure words in kana (こうえん as 高遠) or half in kana (病が for 病臥), which hide everyday ones.
const MAY_MISLEAD = /^[ぁ-ゖー]+$|^.[がにでとはをものか]$/;
const UNLISTED_KANA_PENALTY = 2500;
// Kuromoji's lattice takes quadratic time, so a longer run is cut, at a comma where there is one.
const LONGEST_RUN = 120;
const SYMBOL: Features = {
  pos: ['記号', '一般'],
  conjugationType: '',
  conjugationForm: '',
  lemma: '',
  reading: '',
  sound: '',
};

/** Of the same length as the text: IPADIC knows only full-width forms, and kuromoji mishandles surrogates and NUL. */
function forTokenizer(text: string): string {
  return text
    .replace(/[!-~]/g, char => String.fromCharCode(char.charCodeAt(0) + 0xfee0))
    .replace(/[\u{10000}-\u{10ffff}]/gu, char => (hasKanji(char) ? '龘龘' : '◆◆'))
    .replace(/[\p{Cc}\p{Cs}\s]/gu, '\u3000');
}

// An emoji made of several code points, or a letter with an accent, must stay in one token to be drawn as one.
const CONTINUES_CHARACTER = /^[\p{M}\p{Emoji_Modifier}\u200d]/u;
const isHalfAFlag = (...halves: string[]): boolean => halves.every(half => /^\p{Regional_Indicator}$/u.test(half));

function runsOf(text: string, fences: readonly Fence[]): Range[] {
  const runs: Range[] = [];
  for (let start = 0; start < text.length;) {
    const window = text.slice(start, start + LONGEST_RUN);
    const isLast = start + LONGEST_RUN >= text.length;
    const length = window.indexOf('。') + 1 || (isLast ? 0 : window.lastIndexOf('、') + 1) || window.length;
    const cut = start + length;
    const end = fences.find(fence => fence.start < cut && cut < fence.end)?.end ?? cut;
    runs.push({ start, end });
    start = end;
  }
  return runs;
}

function isOpenClass({ pos: [major, minor] }: Features): boolean {
  if (major === '名詞')
    return minor === '一般' || minor === 'サ変接続' || minor === '固有名詞' || minor === '形容動詞語幹';
  return major === 'フィラー' || minor === '自立';
}

/** Kuromoji's lattice, with the lexicon's words, declared names and the author's boundaries put in before the search. */
export function createSegmenter(ipadic: Ipadic, lexicon: LexiconIndex): Segmenter {
  const formsOf = createLexiconForms(ipadic);
  const [nameModel] = ipadic.formsSpelt('太郎').filter(form => form.pos.includes('人名'));
  const [nounModel] = ipadic.formsSpelt('公園');
  if (!nameModel || !nounModel) throw new Error("The tokenizer's dictionary is not IPADIC.");
  const models = { name: nameModel, noun: nounModel };

  function segmentRun(
    text: string,
    fences: readonly Fence[],
    names: readonly DeclaredName[],
  ): [LatticeNode, Features][] {
    const lattice: Lattice = ipadic.kuromoji.getLattice(forTokenizer(text));
    const added = new Map<LatticeNode, Features>();
    const vouchedFor = new Set<LatticeNode>();
    const featuresOf = (node: LatticeNode): Features => added.get(node) ?? ipadic.featuresOf(node);

    function add(start: number, surface: string, form: DictionaryForm, cost: number): LatticeNode {
      const node: LatticeNode = {
        ...{
          name: -1,
          cost,
          start_pos: start + 1,
          length: surface.length,
          left_id: form.leftId,
          right_id: form.rightId,
        },
        ...{ prev: null, surface_form: surface, shortest_cost: Number.MAX_VALUE, type: 'KNOWN' },
      };
      added.set(node, form);
      (lattice.nodes_end_at[start + surface.length] ??= []).push(node);
      return node;
    }

    for (let start = 0; start < text.length; start++) {
      const meant = fences.find(fence => fence.start === start)?.entries;
      for (const word of lexicon.spellingsAt(text, start)) {
        for (const form of formsOf(word)) {
          if (!text.startsWith(form.surface, start)) continue;
          const twins = (lattice.nodes_end_at[start + form.surface.length] ?? []).filter(node => {
            if (node.start_pos !== start + 1 || added.has(node)) return false;
            const own = featuresOf(node);
            return own.lemma === form.lemma && (own.pos[1] !== '固有名詞' || form.pos[1] === '固有名詞');
          });
          for (const twin of twins) vouchedFor.add(twin);
          const isMeant = meant?.includes(word.entry);
          // IPADIC's own costs are better than a flat one, except for the kana that only beginners' text uses.
          const isCovered =
            twins.length > 0 && (!isBeginnersKana(word) || twins.some(twin => !isOpenClass(featuresOf(twin))));
          if (isMeant || !isCovered) add(start, form.surface, form, form.cost + (isMeant ? STRONG_PREFERENCE : 0));
        }
      }
      for (const { surface, reading } of names) {
        if (!surface || !text.startsWith(surface, start)) continue;
        const cost = surface.length > (isHiragana(surface) ? 2 : 1) ? -2000 : 2500;
        add(start, surface, { ...models.name, lemma: surface, reading, sound: '' }, cost);
      }
    }

    for (const { start, end } of fences) {
      for (const [from, to] of [
        [start, end],
        [start - 1, start],
        [end, end + 1],
      ] as const) {
        if (from < 0 || to > text.length) continue;
        add(from, text.slice(from, to), { ...models.noun, lemma: '', reading: '', sound: '' }, LAST_RESORT);
      }
    }
    const cuts = fences.flatMap(({ start, end }) => [start, end]);
    for (const nodes of lattice.nodes_end_at.slice(1, text.length + 1)) {
      for (const node of nodes ?? []) {
        const start = node.start_pos - 1;
        if (cuts.some(cut => start < cut && cut < start + node.length)) node.cost += 100 * LAST_RESORT;
        const fence = added.has(node)
          ? undefined
          : fences.find(range => range.start === start && range.end === start + node.length);
        const mayBeMeant = fence?.entries.some(
          entry => !conjugationOf(entry) && entry.reading === featuresOf(node).reading,
        );
        if (mayBeMeant && !featuresOf(node).conjugationType) node.cost += STRONG_PREFERENCE;
        if (isMisreading(text, start, node.surface_form, () => featuresOf(node))) node.cost += LAST_RESORT;
        const isUnlisted = !added.has(node) && !vouchedFor.has(node) && MAY_MISLEAD.test(node.surface_form);
        if (isUnlisted && isOpenClass(featuresOf(node)) && !lexicon.entriesSpelt(featuresOf(node).lemma).length) {
          node.cost += UNLISTED_KANA_PENALTY;
        }
      }
    }
    return ipadic.kuromoji.viterbi_searcher.search(lattice).map(node => [node, featuresOf(node)]);
  }

  return (text, fences, names) => {
    const pieces: Piece[] = [];
    function push(start: number, end: number, features: Features): void {
      const surface = text.slice(start, end);
      const previous = pieces.at(-1);
      if (
        previous &&
        (previous.surface.endsWith('\u200d') ||
          CONTINUES_CHARACTER.test(surface) ||
          isHalfAFlag(previous.surface, surface))
      ) {
        Object.assign(previous, { end, surface: previous.surface + surface });
        return;
      }
      const isSymbol = !/[\p{L}\p{N}\p{Cs}]/u.test(surface);
      const { pos, conjugationType, conjugationForm, lemma, reading, sound } =
        isSymbol && features.pos[0] !== '記号' && !features.pos.includes('助数詞') ? SYMBOL : features;
      pieces.push({
        ...{ start, end, surface, pos, conjugationType, conjugationForm, sound, token: -1 },
        lemma: conjugationType ? lemma : surface,
        reading: isKana(surface) ? toHiragana(surface) : isSymbol && pos[0] === '記号' ? '' : reading,
      });
    }

    for (const run of runsOf(text, fences)) {
      const inside = fences
        .filter(fence => fence.start >= run.start && fence.end <= run.end)
        .map(fence => ({ ...fence, start: fence.start - run.start, end: fence.end - run.start }));
      for (const [node, features] of segmentRun(text.slice(run.start, run.end), inside, names)) {
        const start = run.start + node.start_pos - 1;
        const end = start + node.length;
        // A boundary inside a surrogate pair moves to the end of the pair.
        const from = pieces.at(-1)?.end ?? 0;
        const to = (text.codePointAt(end - 1) ?? 0) > 0xffff ? end + 1 : end;
        if (to > from) push(from, to, features);
      }
    }
    return pieces;
  };
}
