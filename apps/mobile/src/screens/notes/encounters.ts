import type { ReadingProgress } from '@core/records';
import type { Anchor, Story } from '@core/story';
import { quote, surfaceOf, type Quotation } from '@core/storyText';

/** A sentence that the learner has read, with a pattern in it. */
export interface Encounter extends Quotation {
  storyId: string;
  title: string;
  anchor: Anchor;
  readAt: number;
}

function hasRead(story: Story, { finished, paragraphIndex, offset }: ReadingProgress, anchor: Anchor): boolean {
  if (finished || anchor.paragraph !== paragraphIndex) return finished || anchor.paragraph < paragraphIndex;
  const { tokens } = story.paragraphs[paragraphIndex]!;
  return surfaceOf(tokens.slice(0, anchor.tokens.at(-1))).length < offset * surfaceOf(tokens).length;
}

/** The pattern's first sure occurrence in the part of a story that has been read. */
export function encounterIn(story: Story, progress: ReadingProgress, patternId: string): Encounter | undefined {
  const anchor = story.paragraphs
    .flatMap(({ index, grammar }) =>
      grammar
        .filter(mark => mark.id === patternId && !mark.candidate)
        .map(({ tokens }) => ({ paragraph: index, tokens })),
    )
    .find(candidate => hasRead(story, progress, candidate));
  return (
    anchor && { ...quote(story, anchor), storyId: story.id, title: story.title, anchor, readAt: progress.updatedAt }
  );
}
