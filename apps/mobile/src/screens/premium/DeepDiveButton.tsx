import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Story } from '@core/story';
import { Button } from '../../components';

interface DeepDiveButtonProps {
  story: Story;
  /** -1 for the title. */
  paragraph: number;
  /** An index into that paragraph's tokens. */
  token: number;
  className?: string;
}

export function DeepDiveButton({ story, paragraph, token, className }: DeepDiveButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Deep Dive"
      variant="secondary"
      className={className}
      onPress={() => navigation.navigate('DeepDive', { storyId: story.id, paragraph, token })}
    />
  );
}
