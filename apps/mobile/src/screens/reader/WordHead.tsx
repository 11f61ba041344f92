/** @jsxImportSource react */
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Token } from '@core/story';
import { Text } from '../../components';
import { JAPANESE } from '../../text';
import { spacing } from '../../theme';
import { moveFocusTo } from './focus';
import { useObserved } from './observed';
import { dictionaryForm, tokenAt } from './passages';
import { useSession } from './session';

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.gutter, paddingBottom: 12, outlineWidth: 0 },
  surface: { marginRight: 2 * spacing.touch - 12 },
  gloss: { marginTop: 8 },
});

function facts(token: Token): string {
  return [token.lemma !== token.surface && dictionaryForm(token), token.pos, token.level].filter(Boolean).join(' · ');
}

/** The word and its meaning: all that a tap renders before the next frame. */
export function WordHead(): ReactElement | null {
  const session = useSession();
  const token = useObserved(session.selected, spot => spot && tokenAt(spot));
  const head = useRef<View>(null);
  const { returnFocus } = session;
  useEffect(() => {
    if (returnFocus) moveFocusTo(head.current);
  }, [returnFocus]);

  if (!token) return null;
  return (
    <View ref={head} testID="word-head" accessible tabIndex={-1} aria-live="polite" style={styles.head}>
      <Text testID="surface" variant="headline" {...JAPANESE} style={styles.surface}>
        {token.surface}
      </Text>
      <Text testID="sounds" tone="muted">
        {[token.reading, token.romaji].filter(Boolean).join(' · ')}
      </Text>
      <Text testID="gloss" variant="title" style={styles.gloss}>
        {token.gloss || 'No meaning is known for this word'}
      </Text>
      <Text testID="facts" tone="muted">
        {facts(token)}
      </Text>
    </View>
  );
}
