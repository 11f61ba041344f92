import type { LexiconIndex, SpeltEntry, Stem } from '../dictionary/lexiconIndex';
import { addTo, memoize, memoizeByObject } from '../memoize';
import { hasKanji } from '../script/kana';
import type { Form, Ipadic } from './ipadic';
import { createLexiconForms, isBeginnersKana, type FormsOf } from './lexiconForms';

/** IPADIC and the lexicon as one list of morphemes. */
export interface Vocabulary {
  formsSpelt(surface: string): readonly Form[];
  /** Adds the lengths of the lexicon's forms that stand at `start`. */
  addLexiconLengths(text: string, start: number, lengths: number[]): void;
  formsOf: FormsOf;
}

// IPADIC has many obscure words in kana (こうえん as 高遠) or half in kana (病が for 病臥), which hide everyday ones.
const MAY_MISLEAD = /^[ぁ-ゖー]+$|^.[がにでとはをものか]$/;
const UNLISTED_KANA_PENALTY = 2500;

/** Of the same length as the text: IPADIC knows only full-width forms, and nothing of surrogates and controls. */
export function forIpadic(text: string): string {
  if (/^[\u3000-\u9fff\uff01-\uff5e]*$/.test(text)) return text;
  return text
    .replace(/[!-~]/g, char => String.fromCharCode(char.charCodeAt(0) + 0xfee0))
    .replace(/[\u{10000}-\u{10ffff}]/gu, char => (hasKanji(char) ? '龘龘' : '◆◆'))
    .replace(/[\p{Cc}\p{Cs}\s]/gu, '\u3000');
}

function isOpenClass({ pos: [major, minor = ''] }: Form): boolean {
  return major === '名詞'
    ? /^(一般|サ変接続|固有名詞|形容動詞語幹)$/.test(minor)
    : major === 'フィラー' || minor === '自立';
}

const isSameWord = (listed: Form, own: Form): boolean =>
  listed.lemma === own.lemma && (listed.pos[1] !== '固有名詞' || own.pos[1] === '固有名詞');

/** Of forms that connect alike, only the cheapest can be on the best path. */
function cheapest(forms: readonly Form[]): Form[] {
  const best = new Map<number, Form>();
  for (const form of forms) if (form.cost < (best.get(form.leftId)?.cost ?? Infinity)) best.set(form.leftId, form);
  return [...best.values()];
}

export function createVocabulary(ipadic: Ipadic, lexicon: LexiconIndex): Vocabulary {
  const formsOf = createLexiconForms(ipadic);

  function merged(surface: string): Form[] {
    const listed = ipadic.formsSpelt(forIpadic(surface));
    const vouchedFor = new Set<Form>();
    const added = lexicon.spellingsAt(surface, 0).flatMap((word: SpeltEntry) =>
      formsOf(word).filter(own => {
        if (own.surface !== surface) return false;
        const twins = listed.filter(form => isSameWord(form, own));
        for (const twin of twins) vouchedFor.add(twin);
        // IPADIC's own costs are better than a flat one, except for the kana that only beginners' text uses.
        return !twins.length || (isBeginnersKana(word) && twins.every(isOpenClass));
      }),
    );
    const weighed = listed.map(form => {
      const isObscure =
        MAY_MISLEAD.test(surface) &&
        isOpenClass(form) &&
        !vouchedFor.has(form) &&
        !lexicon.entriesSpelt(form.lemma).length;
      return isObscure ? { ...form, cost: form.cost + UNLISTED_KANA_PENALTY } : form;
    });
    return cheapest([...weighed, ...added]);
  }

  /** A stem's forms, by the character that follows the stem. */
  const surfacesOf = memoizeByObject(({ text, words }: Stem) => {
    const byNext = new Map<string, string[]>();
    const surfaces = new Set(words.flatMap(word => formsOf(word).map(form => form.surface)));
    for (const surface of surfaces) addTo(byNext, surface.charAt(text.length), surface);
    return byNext;
  });

  return {
    formsOf,
    formsSpelt: memoize(merged),
    addLexiconLengths(text, start, lengths) {
      for (const stem of lexicon.stemsAt(text, start)) {
        const byNext = surfacesOf(stem);
        if (byNext.has('') && !lengths.includes(stem.text.length)) lengths.push(stem.text.length);
        for (const surface of byNext.get(text.charAt(start + stem.text.length)) ?? []) {
          if (!lengths.includes(surface.length) && text.startsWith(surface, start)) lengths.push(surface.length);
        }
      }
    },
  };
}
