import type { Level } from '@core/level';
import type { PartOfSpeech } from '../dictionary/entry';
import type { Condition } from '../meaning/context';

/** A particle, copula, ending or formal noun, glossed by what it does. */
export interface FunctionWord {
  /** Joined by spaces. The first is the headword, and `事=こと` gives a reading. */
  spellings: string;
  level: Level;
  /** A particle unless stated. */
  pos?: PartOfSpeech;
  lemma?: string;
  inflects?: 'i-adj' | 'na-adj' | 'godan' | 'ichidan';
  /** Glosses by the key that a mark uses. The first holds where no rule does. */
  roles: Readonly<Record<string, string>>;
  rules?: readonly (readonly [role: string, Condition])[];
  /** Tests of the morphemes, written as `surface/tags/form`: the first one, the one before and the one after. */
  head?: RegExp;
  after?: RegExp;
  before?: RegExp;
}
