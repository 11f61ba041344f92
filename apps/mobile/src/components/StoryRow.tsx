import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StorySummaryProps {
  story: { title: string; titleTranslation: string };
  facts: string[];
}

export function StorySummary({ story, facts }: StorySummaryProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="title" weight="semibold" lang="ja">
        {story.title}
      </Text>
      <Text>{story.titleTranslation}</Text>
      <Text variant="caption" tone="muted" className="mt-1">
        {facts.join(' · ')}
      </Text>
    </View>
  );
}

export function StoryRow({
  onPress,
  trailing,
  ...summary
}: StorySummaryProps & { onPress: () => void; trailing: ReactNode }): ReactElement {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 border-b border-border py-3">
      <StorySummary {...summary} />
      {trailing}
    </Touchable>
  );
}
