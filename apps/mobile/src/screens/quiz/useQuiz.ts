import { useState } from 'react';
import { AS_WRITTEN, reshuffle, type OptionOrder } from '@core/quiz';
import type { Story } from '@core/story';
import { attempts, recordAttempt } from '../../store/attempts';
import { markOpened } from '../../store/library';
import { randomId } from '../../store/randomId';

interface Round {
  attemptId: string;
  orders: OptionOrder[];
  answers: number[];
  /** The question on screen. One past the last is the result. */
  step: number;
}

export interface Quiz extends Round {
  answer: (option: number) => void;
  next: () => void;
  retry: () => void;
}

function newRound(story: Story, previous?: OptionOrder[]): Round {
  const takenBefore = previous !== undefined || attempts.all().some(attempt => attempt.storyId === story.id);
  const orders = story.quiz.map(({ correctIndex }, nth) =>
    takenBefore ? reshuffle(previous?.[nth] ?? AS_WRITTEN, correctIndex, Math.random) : AS_WRITTEN,
  );
  return { attemptId: randomId(), orders, answers: [], step: 0 };
}

export function useQuiz(story: Story): Quiz {
  const [round, setRound] = useState(() => newRound(story));
  return {
    ...round,
    answer(option) {
      if (round.answers.length > round.step) return;
      const answers = [...round.answers, option];
      setRound({ ...round, answers });
      // Kept at the last answer, so that leaving before the result loses nothing. A link can skip the Reader.
      if (answers.length === story.quiz.length && markOpened(story)) recordAttempt(round.attemptId, story, answers);
    },
    next: () => setRound({ ...round, step: round.answers.length }),
    retry: () => setRound(newRound(story, round.orders)),
  };
}
