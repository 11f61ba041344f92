import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { localDate } from '@core/dates';
import type { GrammarPoint, Story } from '@core/story';
import { Icon, Section, Text, Touchable } from '../../components';
import { AidedLine, AidedProse } from '../../text';
import { relativeDay } from '../../time/wording';
import type { Encounter } from './encounters';
import { useEncounters } from './useEncounters';

function EncounterRow({ encounter }: { encounter: Encounter }): ReactElement {
  const navigation = useNavigation();
  const { storyId, title, anchor, text, readAt } = encounter;
  const open = (): void =>
    navigation.dispatch(StackActions.push('Reader', { storyId, paragraph: anchor.paragraph, token: anchor.tokens[0] }));
  return (
    <Touchable
      testID="encounter"
      onPress={open}
      className="flex-row items-center gap-2 border-b border-border pb-3 pt-1"
    >
      <View className="flex-1">
        <AidedLine text={text} />
        <Text tone="muted">
          {title} · {relativeDay(localDate(new Date(readAt)), localDate(new Date()))}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} tone="muted" />
    </Touchable>
  );
}

/** What the catalogue says of a pattern, and where this learner has read it. */
export function GrammarDetails({ story, point }: { story: Story; point: GrammarPoint }): ReactElement {
  const encounters = useEncounters(story)?.get(point.id) ?? [];
  return (
    <>
      <Section title="How it is made">
        <AidedProse text={point.formation} />
      </Section>
      <Section title="How it feels">
        <AidedProse text={point.nuance} />
      </Section>
      {point.contrast && (
        <Section title="Not to be confused with">
          <Text>
            <AidedProse text={point.contrast.pattern} weight="bold" /> <AidedProse text={point.contrast.difference} />
          </Text>
        </Section>
      )}
      <Section title="More examples">
        <View className="gap-2">
          {point.examples.map(({ text, translation }) => (
            <View key={translation}>
              <AidedLine text={text} />
              <Text tone="muted">{translation}</Text>
            </View>
          ))}
        </View>
      </Section>
      {encounters.length > 0 && (
        <Section title="You met it before">
          {encounters.map(encounter => (
            <EncounterRow key={encounter.storyId} encounter={encounter} />
          ))}
        </Section>
      )}
    </>
  );
}
