import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DeepDiveRequest, StoryRequest } from '@core/premiumGeneration';
import type { Answer } from './caller';

export const STORY_REQUEST: StoryRequest = {
  topic: 'A cat at home',
  level: 'N5',
  prefs: { length: 'short', tone: 'warm', includeSavedWords: false },
  savedWords: [],
};

export const DEEP_DIVE_REQUEST: DeepDiveRequest = {
  storyId: randomUUID(),
  level: 'N5',
  lemma: '魚',
  lemmaReading: 'さかな',
  surface: '魚',
  gloss: 'fish',
  sentence: '魚を食べています。',
  translation: 'She is eating fish.',
};

/** Calls a running server as one user. With no token it opens a guest session. */
export async function premiumClient(address: string, token?: string) {
  async function call(method: string, path: string, body?: object, headers = {}): Promise<Answer> {
    const response = await fetch(address + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
  }
  token ??= (await call('POST', '/v1/auth/guest', {})).body.token as string;

  const place = (kind: string, request: object, key: string = randomUUID()) =>
    call('POST', `/v1/generate/${kind}`, request, { 'idempotency-key': key });

  /** Places an order and polls it to its end. */
  async function generate(kind = 'story', request: object = STORY_REQUEST, key: string = randomUUID()) {
    let answer = await place(kind, request, key);
    while (answer.body.state === 'running') answer = await sleep(100).then(() => call('GET', `/v1/jobs/${key}`));
    return answer;
  }

  const usage = async () => (await call('GET', '/v1/entitlement')).body.usage;
  return { token, call, place, generate, usage };
}
