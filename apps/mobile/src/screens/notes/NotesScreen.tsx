import type { ReactElement } from 'react';
import { surfaceOf } from '@core/storyText';
import { Screen, StoryGate, Text } from '../../components';
import type { ScreenProps } from '../../navigation/routes';

export function NotesScreen({ route }: ScreenProps<'Notes'>): ReactElement {
  return (
    <StoryGate storyId={route.params.storyId}>
      {story => (
        <Screen title={story.title}>
          {story.paragraphs.map(({ index, tokens }) => (
            <Text key={index}>{surfaceOf(tokens)}</Text>
          ))}
        </Screen>
      )}
    </StoryGate>
  );
}
