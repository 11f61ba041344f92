import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen, Segments } from '../../components';
import { StoryList } from './StoryList';
import { WordList } from './WordList';

const SEGMENTS = [
  { value: 'stories', label: 'Stories' },
  { value: 'words', label: 'Words' },
] as const;

export function LibraryScreen(): ReactElement {
  const [segment, setSegment] = useState<'stories' | 'words'>('stories');
  return (
    <Screen tab title="Library" scroll={false}>
      <View className="px-gutter pb-2 pt-1">
        <Segments role="tab" label="Library" options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'stories' ? <StoryList /> : <WordList />}
    </Screen>
  );
}
