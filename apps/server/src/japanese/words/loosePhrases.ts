import type { Place } from './rank';
import type { Match } from './word';

/** Lexicon phrases whose spelling is also ordinary syntax, with the surroundings in which it is. */
const ORDINARY_SYNTAX: Record<string, (place: Place) => boolean> = {};

export function isLoosePhrase({ spelling }: Match, place: Place): boolean {
  return ORDINARY_SYNTAX[spelling]?.(place) ?? false;
}
