import type { AidedText, GrammarPoint, LearningNote, Story } from '@core/story';

export type StoryNote = GrammarPoint | LearningNote;

export const isGrammarPoint = (note: StoryNote): note is GrammarPoint => 'level' in note;

export const notesOf = (story: Story): StoryNote[] => [...story.grammarPoints, ...story.notes];

export function phraseOf(story: Story, { anchor }: LearningNote): AidedText {
  const { tokens } = story.paragraphs[anchor.paragraph]!;
  return anchor.tokens.map(token => tokens[token]!);
}
