import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ProgressBar, Text, Touchable } from '../../components';
import { shadows } from '../../theme';

interface StoryOfferProps {
  label: string;
  storyId: string;
  title: string;
  /** How much has been read, from 0 to 1. */
  fraction?: number;
}

/** A quiet card that leads to a story other than today's. */
export function StoryOffer({ label, storyId, title, fraction }: StoryOfferProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      feedback="shrink"
      onPress={() => navigation.navigate('Reader', { storyId })}
      className="mt-4 gap-1 rounded-card border border-border bg-surface p-4"
      style={{ boxShadow: shadows.card }}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="title" weight="semibold" lang="ja" className={fraction === undefined ? '' : 'mb-2'}>
        {title}
      </Text>
      {fraction !== undefined && <ProgressBar value={fraction} label="Read so far" />}
    </Touchable>
  );
}
