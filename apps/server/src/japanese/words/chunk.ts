import type { Piece } from '../tokenizer/segment';
import type { Hint } from '../types';
import { applyHint } from './hints';
import { matchesAt, tokenizerEntry, type Passage, type Sources } from './matches';
import { IMPLAUSIBLE, rankOf } from './rank';
import type { RankedMatch, Word } from './word';

/** The morphemes as one unknown word. */
function unknownWord(covered: readonly Piece[], head: Piece): RankedMatch {
  const surface = covered.map(piece => piece.surface).join('');
  const reading = covered.every(piece => piece.reading) ? covered.map(piece => piece.reading).join('') : '';
  const entry = tokenizerEntry({ ...head, surface, reading }, surface);
  return { entry, spelling: surface, surface, reading, steps: [], rank: 3 * IMPLAUSIBLE };
}

function bestPerEntry(matches: RankedMatch[]): RankedMatch[] {
  const sorted = matches.sort((a, b) => a.rank - b.rank);
  return sorted.filter((match, at) => sorted.findIndex(({ entry }) => entry === match.entry) === at);
}

/** Groups morphemes into learner-sized words: at each one, the longest word that fits the analysis. */
export function chunk(sources: Sources, passage: Passage, hints: readonly Hint[]): Word[] {
  const { pieces } = passage;
  const pieceEndingAt = new Map(pieces.map((piece, at) => [piece.end, at]));
  const words: Word[] = [];
  let upcoming = 0;

  for (let first = 0, head = pieces[0]; head; head = pieces[first]) {
    const { start } = head;
    while ((hints[upcoming]?.start ?? Infinity) < start) upcoming++;
    const nextHint = hints[upcoming];
    const hint = nextHint?.start === start ? nextHint : undefined;

    const ranked: RankedMatch[] = [];
    let end = hint?.end ?? head.end;
    for (const match of matchesAt(sources, passage, first)) {
      const matchEnd = start + match.surface.length;
      const last = pieceEndingAt.get(matchEnd);
      if (last === undefined || matchEnd < end || matchEnd > (hint?.end ?? nextHint?.start ?? Infinity)) continue;
      const rank = rankOf(match, {
        covered: pieces.slice(first, last + 1),
        before: pieces[first - 1],
        after: pieces[last + 1],
      });
      if (rank >= IMPLAUSIBLE && !hint) continue;
      // An unknown word takes its endings, but never at the cost of a known one.
      if (
        match.entry.source === 'tokenizer' &&
        matchEnd > end &&
        ranked.some(known => known.entry.senses.length && known.rank < 60)
      )
        continue;
      ranked.push({ ...match, rank });
      end = matchEnd;
    }

    const last = pieceEndingAt.get(end) ?? first;
    const covered = pieces.slice(first, last + 1);
    const unknown = unknownWord(covered, head);
    const matches = bestPerEntry([...ranked.filter(match => match.surface === unknown.surface), unknown]);
    const word: Word = {
      start,
      end: start + unknown.surface.length,
      pieces: covered,
      matches,
      match: matches[0] ?? unknown,
      hint,
      doubts: [],
    };
    if (hint) applyHint(word, hint);
    words.push(word);
    first = last + 1;
  }
  return words;
}
