import type { ReactElement } from 'react';
import { EmptyState, Screen, Text } from '../../components';
import { useToday } from '../../time/useClock';
import { useReviewQueue } from '../../time/useReviewQueue';
import { dayAndTime } from '../../time/wording';
import { Flashcard } from './Flashcard';

export function ReviewScreen(): ReactElement {
  const { first, dueCount, nextDueAt } = useReviewQueue();
  const today = useToday();

  if (!first) {
    const detail =
      nextDueAt === undefined
        ? 'Tap a word in a story and save it to practise it here.'
        : `Next card: ${dayAndTime(nextDueAt, today)}`;
    return (
      <Screen tab title="Review">
        <EmptyState icon={nextDueAt === undefined ? 'review' : 'check'} title="Nothing due" detail={detail} />
      </Screen>
    );
  }
  return (
    <Screen tab title="Review" scroll={false} actions={<Text tone="muted">{`${dueCount} due`}</Text>}>
      <Flashcard key={`${first.id} ${first.card.dueAt}`} word={first} />
    </Screen>
  );
}
