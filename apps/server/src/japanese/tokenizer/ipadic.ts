import { createRequire } from 'node:module';
import path from 'node:path';
import { TokenizerBuilder } from '@patdx/kuromoji';
import NodeDictionaryLoader from '@patdx/kuromoji/node';
import { toHiragana } from '../script/kana';

export type Kuromoji = Awaited<ReturnType<TokenizerBuilder['build']>>;
export type Lattice = ReturnType<Kuromoji['getLattice']>;
export type LatticeNode = Lattice['nodes_end_at'][number][number];

/** What IPADIC says of one form of one word. */
export interface Features {
  pos: readonly string[];
  conjugationType: string;
  conjugationForm: string;
  lemma: string;
  /** Empty where the tokenizer only guessed that this is a word. */
  reading: string;
  /** The reading as pronounced, with long vowels as ー. */
  sound: string;
}

/** A form together with the classes that decide what it may follow and precede. */
export interface DictionaryForm extends Features {
  leftId: number;
  rightId: number;
}

export interface Ipadic {
  kuromoji: Kuromoji;
  featuresOf(node: LatticeNode): Features;
  formsSpelt(surface: string): DictionaryForm[];
}

function parseFeatures(line: string): Features {
  const cells = line.split(',').map(cell => (cell === '*' ? '' : cell));
  const [conjugationType = '', conjugationForm = '', lemma = '', reading = '', sound = ''] = cells.slice(5);
  const pos = cells.slice(1, 5).filter(Boolean);
  return { pos, conjugationType, conjugationForm, lemma, reading: toHiragana(reading), sound: toHiragana(sound) };
}

export function loadKuromoji(): Promise<Kuromoji> {
  const entryFile = createRequire(import.meta.url).resolve('@patdx/kuromoji');
  const loader = new NodeDictionaryLoader({ dic_path: path.join(path.dirname(entryFile), '../dict') });
  return new TokenizerBuilder({ loader }).build();
}

async function load(): Promise<Ipadic> {
  const kuromoji = await loadKuromoji();
  const { token_info_dictionary: known, unknown_dictionary: unknown } = kuromoji;
  const parsed = new Map<number, Features>();

  function features(id: number, isKnown: boolean): Features {
    const key = isKnown ? id : -1 - id;
    let found = parsed.get(key);
    if (!found) parsed.set(key, (found = parseFeatures((isKnown ? known : unknown).getFeatures(String(id)))));
    return found;
  }

  return {
    kuromoji,
    featuresOf: node => features(node.name, node.type === 'KNOWN'),
    formsSpelt: surface =>
      (known.target_map[kuromoji.viterbi_builder.trie.lookup(surface)] ?? []).map(id => ({
        ...features(id, true),
        leftId: known.dictionary.getShort(id),
        rightId: known.dictionary.getShort(id + 2),
      })),
  };
}

let shared: Promise<Ipadic> | undefined;

/** The dictionary takes about 400 MB, so a process loads it once. */
export function loadIpadic(): Promise<Ipadic> {
  return (shared ??= load());
}
