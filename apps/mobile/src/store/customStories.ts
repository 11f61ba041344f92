import { customStorySchema, MOST_SUMMARIES, type CustomStory } from '@core/premiumGeneration';
import type { Story } from '@core/story';
import { decode, encode } from './format';
import { markOpened, storyEntries } from './library';
import { createSignal } from './signal';
import { openTextStore } from './textStore';

const bodies = openTextStore('custom-stories');
const added = createSignal<string>();

function write(record: CustomStory): Promise<boolean> {
  return bodies.write(record.id, encode(record)).then(
    () => true,
    () => false,
  );
}

async function getStored(id: string): Promise<CustomStory | undefined> {
  try {
    const text = await bodies.read(id);
    return text === undefined ? undefined : customStorySchema.parse(decode('customStory', text));
  } catch {
    // Daily stories are looked for here too, and a fault in this store must not keep them from loading.
    return undefined;
  }
}

/** Generated stories can't be fetched again, so unlike cached ones they are never evicted. */
export const customStories = {
  ids: bodies.keys,
  getStored,
  applyRemote: write,
  clear: bodies.clear,
  /** Hears of the stories that were written for this device. */
  onAdded: added.subscribe,
};

/** Stores the story and lists it in the Library. False if the storage is full. */
export async function keepCustomStory(story: Story): Promise<boolean> {
  if (!(await write({ id: story.id, updatedAt: Date.now(), story }))) return false;
  added.emit(story.id);
  return markOpened(story);
}

/** What has happened up to and including this chapter, swiped-away chapters too. A long series keeps its opening. */
export async function summariesThrough(story: Story): Promise<string[]> {
  const earlier = storyEntries
    .all()
    .filter(({ seriesId, chapter }) => seriesId === story.seriesId && chapter < story.chapter)
    .sort((a, b) => a.chapter - b.chapter || a.openedAt - b.openedAt)
    .filter((entry, at, all) => entry.chapter !== all[at + 1]?.chapter);
  earlier.splice(1, earlier.length + 1 - MOST_SUMMARIES);
  const stored = await Promise.all(earlier.map(({ id }) => getStored(id)));
  return [...stored.map(record => record?.story), story].flatMap(chapter => chapter?.summary ?? []);
}
