import { z } from 'zod';
import { calendarSchema, type Calendar } from '@core/daily';
import { calendarDateSchema } from '@core/dates';
import type { Level } from '@core/level';
import { storySchema, type Story } from '@core/story';
import { cacheBackend } from './cacheBackend';
import { getLibrary } from './library';

/** Besides those in the Library. */
export const STORIES_KEPT = 40;
const STORIES_IN_MEMORY = 12;
const DAYS_KEPT = 4;

const ORDER_KEY = 'order';
const orderSchema = z.array(z.string());
const daysSchema = z.array(z.object({ date: calendarDateSchema, storyId: z.string() }));

const inMemory = new Map<string, Story>();

/** A damaged or unreadable entry is a miss: it can be fetched again. */
async function read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
  try {
    const text = await cacheBackend.read(key);
    return text === undefined ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

const write = (key: string, value: unknown): Promise<void> => cacheBackend.write(key, JSON.stringify(value));

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, since each reads a list and writes it back. False if the storage refused it. */
function change(apply: () => Promise<void>): Promise<boolean> {
  const done = lastChange.then(apply).then(
    () => true,
    () => false,
  );
  lastChange = done;
  return done;
}

function remember(story: Story): Story {
  inMemory.delete(story.id);
  inMemory.set(story.id, story);
  for (const id of [...inMemory.keys()].slice(0, -STORIES_IN_MEMORY)) inMemory.delete(id);
  return story;
}

/** Returns the ids that stay. */
async function evict(oldestFirst: string[], keep: number): Promise<string[]> {
  const needed = new Set(getLibrary().flatMap(({ entry }) => [entry.id, entry.easierId]));
  const evicted = oldestFirst.filter(id => !needed.has(id)).slice(0, -keep);
  for (const id of evicted) await cacheBackend.remove(`story/${id}`);
  return oldestFirst.filter(id => !evicted.includes(id));
}

/** A story that was loaded lately, without waiting. */
export function peekStory(id: string): Story | undefined {
  return inMemory.get(id);
}

export async function readCachedStory(id: string): Promise<Story | undefined> {
  const story = inMemory.get(id) ?? (await read(`story/${id}`, storySchema));
  return story && remember(story);
}

/** The story is in memory at once. Resolves to whether it also reached the storage. */
export function cacheStory(story: Story): Promise<boolean> {
  remember(story);
  return change(async () => {
    const others = ((await read(ORDER_KEY, orderSchema)) ?? []).filter(id => id !== story.id);
    let order = await evict([...others, story.id], STORIES_KEPT);
    try {
      await write(`story/${story.id}`, story);
    } catch {
      order = await evict(order, 1);
      await write(`story/${story.id}`, story);
    }
    await write(ORDER_KEY, order);
  });
}

export function cacheDailyId(level: Level, date: string, storyId: string): Promise<boolean> {
  return change(async () => {
    const others = ((await read(`days/${level}`, daysSchema)) ?? []).filter(day => day.date !== date);
    await write(`days/${level}`, [{ date, storyId }, ...others].slice(0, DAYS_KEPT));
  });
}

/** The cached story of that day, or else of the latest day before it. Its `date` says which. */
export async function readCachedDaily(level: Level, upTo: string): Promise<Story | undefined> {
  const days = (await read(`days/${level}`, daysSchema)) ?? [];
  for (const { date, storyId } of days.filter(day => day.date <= upTo).sort((a, b) => b.date.localeCompare(a.date))) {
    const story = await readCachedStory(storyId);
    if (story) return { ...story, date };
  }
  return undefined;
}

export function cacheCalendar(level: Level, calendar: Calendar): Promise<boolean> {
  return change(() => write(`calendar/${level}`, calendar));
}

export function readCachedCalendar(level: Level): Promise<Calendar | undefined> {
  return read(`calendar/${level}`, calendarSchema);
}

export function clearStoryCache(): Promise<boolean> {
  inMemory.clear();
  return change(() => cacheBackend.clear());
}
