import { pageSchema, pushAnswerSchema, type Page, type Push, type PushAnswer } from '@core/sync';
import { request } from './client';
import './session';

/** A full batch on a slow connection. */
const timeout = 90_000;

export function push(data: Push): Promise<PushAnswer> {
  return request(pushAnswerSchema, { method: 'POST', url: '/v1/sync/push', data, timeout });
}

export function pull(cursor: number): Promise<Page> {
  return request(pageSchema, { url: '/v1/sync/pull', params: { cursor }, timeout });
}
