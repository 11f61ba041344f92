import { showToast } from '../../components';
import { getWordState, saveWord, unsaveWord, words } from '../../store/words';
import { placeOf, tokenAt, type Spot } from './passages';

const DOUBLE_TAP_MS = 400;

let lastSave = { spot: undefined as Spot | undefined, at: 0 };

/** Saves the word, or takes it back. Removing a word with review history can be undone. */
export function toggleSaved(spot: Spot): void {
  const token = tokenAt(spot);
  if (getWordState(token) === 'unsaved') {
    lastSave = { spot, at: Date.now() };
    saveWord(spot.story, token, placeOf(spot));
  } else if (lastSave.spot !== spot || Date.now() - lastSave.at > DOUBLE_TAP_MS) {
    const removed = unsaveWord(token);
    if (removed) showToast(`Removed ${removed.lemma}`, { label: 'Undo', onPress: () => void words.put(removed) });
  }
}
