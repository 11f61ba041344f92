import { createRequire } from 'node:module';
import path from 'node:path';
import { TokenizerBuilder } from '@patdx/kuromoji';
import NodeDictionaryLoader from '@patdx/kuromoji/node';
import { memoize } from '../memoize';
import { toHiragana } from '../script/kana';

export type Kuromoji = Awaited<ReturnType<TokenizerBuilder['build']>>;
export type Lattice = ReturnType<Kuromoji['getLattice']>;

/** One form of one word, with the classes and the cost that decide where it can stand. */
export interface Form {
  pos: readonly string[];
  conjugationType: string;
  conjugationForm: string;
  lemma: string;
  /** Empty where the tokenizer only guesses that this is a word. */
  reading: string;
  /** The reading as pronounced, with long vowels as ー. Empty where it is not known. */
  sound: string;
  leftId: number;
  rightId: number;
  cost: number;
}

/** What IPADIC would take an unlisted run of one kind of character for. */
export interface Guesses {
  forms: readonly Form[];
  isAlwaysTried: boolean;
  spansRun: boolean;
}

export interface Ipadic {
  kuromoji: Kuromoji;
  formsSpelt(surface: string): Form[];
  /** Lengths of the dictionary's words that start at a byte of the UTF-8 text, in characters. */
  lengthsAt(bytes: Uint8Array, start: number): number[];
  /** The same object for all characters of a kind. */
  guessesFor(char: string): Guesses;
}

const TRIE_ROOT = 0;
const TRIE_WORD_END = 0;

const partsOfSpeech = memoize(tags => tags.split(',').filter(tag => tag !== '*'));

function formOf(dictionary: Kuromoji['token_info_dictionary'], id: number): Form {
  const cells = dictionary.getFeatures(String(id)).split(',');
  const [conjugationType = '', conjugationForm = '', lemma = '', reading = '', sound = ''] = cells
    .slice(5)
    .map(cell => (cell === '*' ? '' : cell));
  return {
    pos: partsOfSpeech(cells.slice(1, 5).join()),
    conjugationType,
    conjugationForm,
    lemma,
    reading: toHiragana(reading),
    sound: toHiragana(sound),
    leftId: dictionary.dictionary.getShort(id),
    rightId: dictionary.dictionary.getShort(id + 2),
    cost: dictionary.dictionary.getShort(id + 4),
  };
}

async function load(): Promise<Ipadic> {
  const entryFile = createRequire(import.meta.url).resolve('@patdx/kuromoji');
  const loader = new NodeDictionaryLoader({ dic_path: path.join(path.dirname(entryFile), '../dict') });
  const kuromoji = await new TokenizerBuilder({ loader }).build();
  const {
    token_info_dictionary: known,
    unknown_dictionary: unknown,
    viterbi_builder: { trie },
  } = kuromoji;
  const guessesByKind: Guesses[] = [];

  return {
    kuromoji,
    formsSpelt: surface => (known.target_map[trie.lookup(surface)] ?? []).map(id => formOf(known, id)),
    lengthsAt(bytes, start) {
      const lengths: number[] = [];
      let length = 0;
      for (let at = start, node = TRIE_ROOT; at < bytes.length; at++) {
        node = trie.traverse(node, bytes[at] ?? 0);
        if (node < 0) break;
        const endsCharacter = ((bytes[at + 1] ?? 0) & 0xc0) !== 0x80;
        if (endsCharacter && ++length && trie.traverse(node, TRIE_WORD_END) >= 0) lengths.push(length);
      }
      return lengths;
    },
    guessesFor: memoize(char => {
      const { class_id: kind = 0, is_always_invoke, is_grouping } = unknown.lookup(char) ?? {};
      return (guessesByKind[kind] ??= {
        forms: (unknown.target_map[kind] ?? []).map(id => formOf(unknown, id)),
        isAlwaysTried: Boolean(is_always_invoke),
        spansRun: Boolean(is_grouping),
      });
    }),
  };
}

let shared: Promise<Ipadic> | undefined;

/** The dictionary takes about 400 MB, so a process loads it once. */
export function loadIpadic(): Promise<Ipadic> {
  return (shared ??= load());
}
