import { z } from 'zod';
import { storyRequestSchema } from '@core/premiumGeneration';
import { getSetting } from './settings';
import { readRecord, writeRecord } from './storage';

const formSchema = storyRequestSchema.pick({ level: true, prefs: true }).extend({ topic: z.string() });
export type StoryForm = z.infer<typeof formSchema>;

/** What was last typed into Create Story. With no topic, the level follows the learner's own. */
export function readStoryForm(): StoryForm {
  const kept = readRecord('form', 'story', formSchema);
  if (kept?.topic) return kept;
  const prefs = kept?.prefs ?? { length: 'medium', tone: 'everyday', includeSavedWords: false };
  return { topic: '', level: getSetting('level') ?? 'N5', prefs };
}

export function keepStoryForm(form: StoryForm): void {
  writeRecord('form', 'story', form);
}
