import { conjugationOf, fixedPart } from '../inflection/conjugation';
import { hasKanji, isKatakana } from '../script/kana';
import type { Dictionary, Entry } from './entry';

export interface SpeltEntry {
  entry: Entry;
  spelling: string;
}

export interface LexiconIndex extends Dictionary {
  /** Spellings that stand at `start`, or would once conjugated. */
  spellingsAt(text: string, start: number): SpeltEntry[];
}

interface TrieNode {
  next?: Map<string, TrieNode>;
  found?: SpeltEntry[];
}

function spellingsOf({ source, word, reading, spellings }: Entry): Set<string> {
  if (source === 'number') return new Set([reading]);
  // Loanwords are never written in hiragana, and ばす or どあ would only cut other words apart.
  const isLoanword = isKatakana(word) && !spellings.some(hasKanji);
  return new Set(isLoanword ? [word, ...spellings] : [word, ...spellings, reading]);
}

/** What a spelling can start with: itself, or for する, くる and いい each stem's first kana. */
function beginnings({ entry, spelling }: SpeltEntry): string[] {
  const conjugation = conjugationOf(entry);
  if (!conjugation) return [spelling];
  const fixed = fixedPart(spelling, conjugation);
  if (fixed) return [fixed];
  return [...({ suru: 'さしすせ', kuru: 'きくこ' }[conjugation as string] ?? 'いよ')];
}

export function indexLexicon(entries: readonly Entry[]): LexiconIndex {
  const bySpelling = new Map<string, Entry[]>();
  const root: TrieNode = {};
  for (const entry of entries) {
    for (const spelling of spellingsOf(entry)) {
      bySpelling.set(spelling, [...(bySpelling.get(spelling) ?? []), entry]);
      for (const beginning of beginnings({ entry, spelling })) {
        let node = root;
        for (const char of beginning.split('')) {
          const children = (node.next ??= new Map<string, TrieNode>());
          node = children.get(char) ?? {};
          children.set(char, node);
        }
        (node.found ??= []).push({ entry, spelling });
      }
    }
  }
  return {
    entriesSpelt: spelling => bySpelling.get(spelling) ?? [],
    spellingsAt(text, start) {
      const found: SpeltEntry[] = [];
      let node = root.next?.get(text.charAt(start));
      for (let at = start + 1; node; at++) {
        if (node.found) found.push(...node.found);
        node = node.next?.get(text.charAt(at));
      }
      return found;
    },
  };
}
