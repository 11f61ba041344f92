import { randomUUID } from 'node:crypto';
import { isTombstone, type ReadingProgress, type VocabItem } from '@core/records';
import { gradeCard } from '@core/review';
import type { SyncKind } from '@core/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { accountServers, newAccount } from '../testing/accountServer';
import type { Call } from '../testing/caller';
import { Device, savedWord } from '../testing/device';

const serve = accountServers();

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;
const WORDS = ['傘', '猫', '駅'];
const STORIES = WORDS.map(() => randomUUID());

const device = fc.nat(2);
const edit = fc.record({
  action: fc.constantFrom('save', 'save', 'review', 'delete', 'read', 'finish', 'quiz', 'resize'),
  item: fc.nat(2),
});
type Edit = typeof edit extends fc.Arbitrary<infer Value> ? Value : never;
const sync = fc.record({
  network: fc.constantFrom('up', 'up', 'up', 'offline', 'answer lost', 'pull lost', 'app killed'),
  meanwhile: fc.option(edit),
});
const steps = fc.array(fc.record({ device, step: fc.oneof(edit, sync) }), {
  minLength: 15,
  maxLength: 50,
  size: 'max',
});
const skew = fc.constantFrom(0, 20_000, -20_000, 90 * MINUTE, -90 * MINUTE, YEAR, -YEAR);

/** What the learner did, in true order. */
class History {
  readonly kept = new Set<string>();
  readonly deleted = new Set<string>();
  readonly reviewed = new Set<string>();
  readonly finished = new Set<string>();
  readonly attempts: string[] = [];

  apply(on: Device, { action, item }: Edit): void {
    const [id, storyId] = [WORDS[item]!, STORIES[item]!];
    const stored = on.get<VocabItem>('word', id);
    const word = stored && !isTombstone(stored) ? stored : undefined;
    if (action === 'save' && !word) {
      on.put('word', { ...savedWord(id, on.now()), lastDeletedAt: stored?.updatedAt });
      this.kept.add(id);
    } else if (action === 'review' && word) {
      on.put('word', { ...word, card: gradeCard(word.card, 'good', on.now()) });
      this.reviewed.add(id);
    } else if (action === 'delete' && word) {
      on.put('word', { id, deleted: true });
      this.kept.delete(id);
      this.deleted.add(id);
    } else if (action === 'read' || action === 'finish') {
      const finished = action === 'finish' || Boolean(on.get<ReadingProgress>('progress', storyId)?.finished);
      on.put('progress', { id: storyId, paragraphIndex: on.now() % 7, offset: 0, fraction: 0.5, finished });
      if (finished) this.finished.add(storyId);
    } else if (action === 'quiz') {
      this.attempts.push(randomUUID());
      on.put('attempt', { id: this.attempts.at(-1)!, storyId, answers: [0], score: 1, total: 1, finishedAt: on.now() });
    } else if (action === 'resize') {
      on.put('setting', { id: 'textSize', value: 20 + item });
    }
  }
}

test('three devices with skewed clocks and a bad network converge, and lose nothing', async () => {
  const { call, db, clock } = await serve();
  const scenario = fc.asyncProperty(fc.tuple(skew, skew, skew), steps, async (skews, script) => {
    const { token } = await newAccount(db);
    const devices = skews.map(ahead => new Device(call, token, () => clock.now + ahead));
    const history = new History();

    for (const { device: at, step } of script) {
      const on = devices[at]!;
      clock.now += MINUTE;
      if ('action' in step) {
        history.apply(on, step);
        continue;
      }
      const troubled: Call = async (route, options) => {
        if (step.network === 'offline') throw new Error('no connection');
        const answer = await call(route, options);
        clock.now += MINUTE;
        if (step.meanwhile) history.apply(on, step.meanwhile);
        if (step.network === 'app killed') on.restart();
        if (step.network === 'answer lost') throw new Error('no connection');
        if (step.network === 'pull lost' && route.startsWith('GET')) throw new Error('no connection');
        return answer;
      };
      on.call = troubled;
      await on.sync().catch(({ message }) => expect(['no connection', 'stopped']).toContain(message));
      on.call = call;
    }

    const newcomer = new Device(call, token, () => clock.now);
    for (const each of [...devices, ...devices, newcomer]) await each.sync();
    for (const each of devices) expect([each.records, each.client.unsentCount]).toEqual([newcomer.records, 0]);

    const held = (kind: SyncKind, id: string) => newcomer.get(kind, id);
    for (const id of history.attempts) expect(held('attempt', id)).toBeDefined();
    for (const id of history.finished) expect(held('progress', id)).toMatchObject({ finished: true });
    for (const id of history.kept) expect(held('word', id)).toHaveProperty('card');
    for (const id of history.reviewed) {
      if (!history.deleted.has(id)) expect(held('word', id)).toHaveProperty('card.reviewedAt');
    }

    // Whatever a wrong clock wrote, the next edit from any device replaces it.
    for (const [at, each] of devices.entries()) {
      clock.now += MINUTE;
      each.put('setting', { id: 'textSize', value: 40 + at });
      await each.sync();
      expect(each.get('setting', 'textSize')).toMatchObject({ value: 40 + at });
    }
  });
  await fc.assert(scenario, { seed: 20270310, numRuns: 40, endOnFailure: true });
});
