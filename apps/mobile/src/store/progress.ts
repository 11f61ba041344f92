import { progressSchema, type Position, type ReadingProgress } from '@core/records';
import type { Story } from '@core/story';
import { surfaceOf } from '@core/storyText';
import { Collection, useRecordValue } from './collection';

export const progress = new Collection('progress', progressSchema);

const START: Position = { paragraphIndex: 0, offset: 0 };

export function getProgress(storyId: string): ReadingProgress | undefined {
  return progress.get(storyId);
}

export function getPosition(storyId: string): Position {
  const { paragraphIndex, offset } = progress.get(storyId) ?? START;
  return { paragraphIndex, offset };
}

export function useIsFinished(storyId: string): boolean {
  return useRecordValue(progress, storyId, record => record?.finished ?? false);
}

function shareRead(story: Story, { paragraphIndex, offset }: Position): number {
  let read = 0;
  let total = 0;
  for (const { index, tokens } of story.paragraphs) {
    const { length } = surfaceOf(tokens);
    total += length;
    if (index <= paragraphIndex) read += length * (index < paragraphIndex ? 1 : offset);
  }
  return read / total;
}

/** Writes only if the position moved, so that an idle Reader never overwrites another device's progress. */
export function savePosition(story: Story, position: Position): boolean {
  const before = progress.get(story.id);
  const { paragraphIndex, offset } = getPosition(story.id);
  if (position.paragraphIndex === paragraphIndex && position.offset === offset) return true;
  return progress.put({
    ...position,
    id: story.id,
    fraction: shareRead(story, position),
    finished: before?.finished ?? false,
  });
}

export function finishStory(storyId: string): boolean {
  const before = progress.get(storyId);
  return before?.finished || progress.put({ ...START, fraction: 0, ...before, id: storyId, finished: true });
}
