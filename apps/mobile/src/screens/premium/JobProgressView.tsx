import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JobProgress } from '@core/premiumGeneration';
import { ProgressBar, Text } from '../../components';
import type { JobState } from './jobs';

const STAGES: Record<JobProgress['stage'], string> = {
  checking: 'Checking the topic',
  writing: 'Writing',
  simplifying: 'Bringing it down to your level',
  annotating: 'Adding readings and meanings',
  teaching: 'Writing the notes and quiz',
};

export function JobProgressView({ job: { order, progress, unreachable } }: { job: JobState }): ReactElement {
  const stage = progress ? STAGES[progress.stage] : 'Starting';
  const isStory = order.kind !== 'deep-dive';
  return (
    <View className="grow justify-center gap-3 pb-16">
      {isStory && <Text variant="headline">{order.request.topic}</Text>}
      <Text variant="label" tone="muted" aria-live="polite">
        {unreachable ? 'Waiting for a connection' : stage}…
      </Text>
      <ProgressBar label="Progress" value={progress?.fraction ?? 0} />
      <Text tone="muted">
        {isStory
          ? 'This can take a few minutes. You can leave: the story will be in your Library.'
          : 'You can leave: it will be here when you come back.'}
      </Text>
    </View>
  );
}
