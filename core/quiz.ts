import { OPTIONS_PER_QUESTION, type QuizQuestion } from './story';

/** For each place on the screen, the index of the option shown there. */
export type OptionOrder = readonly number[];

export const AS_WRITTEN: OptionOrder = Array.from({ length: OPTIONS_PER_QUESTION }, (_, index) => index);

function permutations(items: readonly number[]): number[][] {
  if (items.length === 0) return [[]];
  return items.flatMap(first => permutations(items.filter(item => item !== first)).map(rest => [first, ...rest]));
}

const ALL_ORDERS = permutations(AS_WRITTEN);

/** A new order in which the right answer has moved, so that a retry cannot be passed by remembering places. */
export function reshuffle(previous: OptionOrder, correctIndex: number, random: () => number): OptionOrder {
  const candidates = ALL_ORDERS.filter(order => order.indexOf(correctIndex) !== previous.indexOf(correctIndex));
  return candidates[Math.floor(random() * candidates.length)]!;
}

/** `answers` index the options as the story lists them. */
export function scoreOf(questions: readonly Pick<QuizQuestion, 'correctIndex'>[], answers: readonly number[]): number {
  return questions.filter((question, nth) => answers[nth] === question.correctIndex).length;
}
