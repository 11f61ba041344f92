import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, SheetPanel } from '../../components';
import { useObserved } from './observed';
import { tokenAt } from './passages';
import { useSession } from './session';
import { useSheetKeys } from './useSheetKeys';
import { WordDetails } from './WordDetails';
import { WordHead } from './WordHead';

// One height for every word, so that the meaning is always in the same place.
const HEIGHT = { least: 330, most: 470, share: 0.55 };

function HeadButtons(): ReactElement {
  const { listener, selected, closeSheet } = useSession();
  return (
    <View className="absolute right-1 top-3 flex-row">
      <IconButton
        icon="speaker"
        size={22}
        tone="muted"
        label="Listen to the word"
        onPress={() => selected.value && void listener.sayWord(tokenAt(selected.value))}
      />
      <IconButton icon="close" size={20} tone="muted" label="Close" onPress={closeSheet} />
    </View>
  );
}

// The same elements on every render, so that opening the sheet renders none of them again.
const HEADER = (
  <>
    <WordHead />
    <HeadButtons />
  </>
);
const DETAILS = <WordDetails />;

/** Lies over the page without blocking it, so that a tap on another word swaps it. It waits, hidden, between taps. */
export function WordSheet(): ReactElement {
  const session = useSession();
  const open = useObserved(session.selected, Boolean);
  const screen = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wanted = Math.max(HEIGHT.least, Math.min(HEIGHT.most, screen.height * HEIGHT.share)) + bottom;
  useSheetKeys(session);
  return (
    <View
      role="dialog"
      aria-label="Word"
      testID="word-sheet"
      style={{ position: 'absolute', bottom: 0, left, right, display: open ? 'flex' : 'none' }}
    >
      <SheetPanel
        open={open}
        onClose={session.closeSheet}
        header={HEADER}
        style={{ height: Math.min(wanted, screen.height - top) }}
      >
        {DETAILS}
      </SheetPanel>
    </View>
  );
}
