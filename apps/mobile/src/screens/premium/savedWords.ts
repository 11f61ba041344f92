import { MOST_SAVED_WORDS } from '@core/premiumGeneration';
import type { StoryPrefs } from '@core/story';
import { words } from '../../store/words';

/** The saved words that are due soonest, if the learner asked for them. */
export function wordsToInclude({ includeSavedWords }: StoryPrefs): string[] {
  if (!includeSavedWords) return [];
  return [...words.all()]
    .sort((a, b) => a.card.dueAt - b.card.dueAt)
    .slice(0, MOST_SAVED_WORDS)
    .map(word => word.lemma);
}
