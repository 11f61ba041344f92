import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Token } from '@core/story';
import { Button, IconButton, SheetPanel, Text } from '../../components';
import { useWordState } from '../../store/words';
import { JAPANESE } from '../../text';
import { DeepDiveButton } from '../premium/DeepDiveButton';
import { moveFocusTo } from './focus';
import { useObserved } from './observed';
import { tokenAt, type Spot } from './passages';
import { toggleSaved } from './saving';
import { useSession } from './session';
import { useSheetKeys } from './useSheetKeys';
import { patternsAt } from './wordGrammar';
import { PatternRow } from './WordPatterns';
import { WordSentence } from './WordSentence';
import { WordSteps } from './WordSteps';

const TALLEST_SHARE = 0.6;
const SHORTEST_LIMIT = 320;

function facts({ surface, lemma, lemmaReading, pos, level }: Token): string {
  const isKana = /^[ぁ-ヶー]+$/.test(lemma);
  const dictionaryForm = lemma !== surface && (isKana ? lemma : `${lemma} ${lemmaReading}`);
  return [dictionaryForm, pos, level].filter(Boolean).join(' · ');
}

const HeadButtons = memo(function HeadButtons(): ReactElement {
  const { listener, selected, closeSheet } = useSession();
  return (
    <View className="-mr-3 -mt-2 flex-row">
      <IconButton
        icon="speaker"
        size={22}
        tone="muted"
        label="Listen to the word"
        onPress={() => void listener.sayWord(tokenAt(selected.value!))}
      />
      <IconButton icon="close" size={20} tone="muted" label="Close" onPress={closeSheet} />
    </View>
  );
});

function Head({ token }: { token: Token }): ReactElement {
  const { returnFocus } = useSession();
  const words = useRef<View>(null);
  useEffect(() => {
    if (returnFocus) moveFocusTo(words.current);
  }, [returnFocus]);
  return (
    <View className="px-gutter pb-3">
      <View ref={words} accessible tabIndex={-1} aria-live="polite" className="outline-none">
        <Text testID="surface" variant="headline" {...JAPANESE} className="mr-20">
          {token.surface}
        </Text>
        <Text testID="sounds" tone="muted">
          {[token.reading, token.romaji].filter(Boolean).join(' · ')}
        </Text>
        <Text testID="gloss" variant="title" className="mt-2">
          {token.gloss || 'No meaning is known for this word'}
        </Text>
        <Text testID="facts" tone="muted">
          {facts(token)}
        </Text>
      </View>
      <View className="absolute right-gutter top-0">
        <HeadButtons />
      </View>
    </View>
  );
}

const SaveButton = memo(function SaveButton({ saved }: { saved: boolean }): ReactElement {
  const { selected } = useSession();
  return (
    <Button
      label={saved ? 'Saved' : 'Save'}
      icon={saved ? 'bookmark-filled' : 'bookmark'}
      variant={saved ? 'secondary' : 'primary'}
      size="small"
      className="flex-1"
      onPress={() => toggleSaved(selected.value!)}
    />
  );
});

function OpenSheet({ spot }: { spot: Spot }): ReactElement {
  const { closeSheet } = useSession();
  const { height } = useWindowDimensions();
  const token = tokenAt(spot);
  const saved = useWordState(token) !== 'unsaved';
  const patterns = patternsAt(spot);
  const row = (taught: boolean): ReactElement[] =>
    patterns
      .filter(pattern => Boolean(pattern.note) === taught)
      .map((pattern, index) => <PatternRow key={index} pattern={pattern} storyId={spot.story.id} />);

  const details = useRef<ScrollView>(null);
  useEffect(() => details.current?.scrollTo({ y: 0, animated: false }), [spot]);

  return (
    <View role="dialog" aria-label="Word" testID="word-sheet" className="absolute inset-x-0 bottom-0">
      <SheetPanel
        onClose={closeSheet}
        header={<Head token={token} />}
        style={{ maxHeight: Math.max(SHORTEST_LIMIT, height * TALLEST_SHARE) }}
      >
        <ScrollView ref={details} contentContainerClassName="px-gutter">
          <WordSentence spot={spot} />
          {row(true)}
          <WordSteps token={token} />
          {row(false)}
          {token.otherMeanings?.length ? (
            <Text testID="other-meanings" tone="muted" className="border-t border-border py-3">
              Also: {token.otherMeanings.join('; ')}
            </Text>
          ) : null}
        </ScrollView>
        <View className="flex-row gap-2 px-gutter pb-3 pt-2">
          <SaveButton saved={saved} />
          <DeepDiveButton story={spot.story} paragraph={spot.paragraph.index} token={spot.token} className="flex-1" />
        </View>
      </SheetPanel>
    </View>
  );
}

/** Lies over the page without blocking it, so that a tap on another word swaps it. */
export function WordSheet(): ReactElement | null {
  const session = useSession();
  const spot = useObserved(session.selected, current => current);
  useSheetKeys(session);
  return spot ? <OpenSheet spot={spot} /> : null;
}
