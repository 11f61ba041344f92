import { sampleId, sampleStory } from '../../jest/sampleStory';
import { serve } from '../../jest/server';
import { loadStory } from '../api/stories';
import { cacheBackend } from './cacheBackend';
import { setStorySaved } from './library';
import { cacheStory, peekStory, STORIES_KEPT } from './storyCache';

const numbered = (nth: number) => sampleStory({ id: sampleId(nth) });
const isStored = async (nth: number): Promise<boolean> =>
  (await cacheBackend.read(`story/${sampleId(nth)}`)) !== undefined;

afterEach(() => jest.restoreAllMocks());

test('the oldest stories are evicted, but never one in the Library or its easier version', async () => {
  setStorySaved({ ...numbered(1), easierId: sampleId(2) }, true);
  for (let nth = 1; nth <= STORIES_KEPT + 3; nth++) await cacheStory(numbered(nth));
  expect(await Promise.all([1, 2, 3, 4].map(isStored))).toEqual([true, true, false, true]);
});

test('a full cache gives up other stories to make room', async () => {
  setStorySaved(numbered(1), true);
  for (const nth of [1, 2]) await cacheStory(numbered(nth));
  jest.spyOn(cacheBackend, 'write').mockRejectedValueOnce(new Error('full'));
  expect(await cacheStory(numbered(3))).toBe(true);
  expect(await Promise.all([1, 2, 3].map(isStored))).toEqual([true, false, true]);
});

test('a story that cannot be stored can still be read now', async () => {
  jest.spyOn(cacheBackend, 'write').mockRejectedValue(new Error('full'));
  expect(await cacheStory(numbered(1))).toBe(false);
  expect(peekStory(sampleId(1))).toEqual(numbered(1));
});

test('a damaged story is fetched again, once', async () => {
  await cacheBackend.write(`story/${sampleId(1)}`, '{"id":');
  const calls = serve({ [`/v1/stories/${sampleId(1)}`]: numbered(1) });
  expect(await loadStory(sampleId(1))).toEqual(numbered(1));
  await loadStory(sampleId(1));
  expect(calls).toHaveLength(1);
});
