import type { Session } from '@core/accounts';
import type { InjectOptions } from 'fastify';
import type { Api } from '../http/api';
import type { Mailbox } from './mailbox';

export interface Answer {
  status: number;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows what its route answers
  body: any;
}

/** `route` is a method and a path, such as "GET /v1/account". */
export type Call = (route: string, options?: { token?: string; body?: object }) => Promise<Answer>;

function parts(route: string, token?: string) {
  const [method, url] = route.split(' ') as [NonNullable<InjectOptions['method']>, string];
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  return { method, url, headers };
}

export function callerOf(app: Api, from: Pick<InjectOptions, 'remoteAddress' | 'headers'> = {}): Call {
  return async (route, { token, body } = {}) => {
    const { headers, ...target } = parts(route, token);
    const response = await app.inject({ ...from, ...target, headers: { ...from.headers, ...headers }, payload: body });
    return { status: response.statusCode, body: response.body && response.json() };
  };
}

export function callerAt(address: string): Call {
  return async (route, { token, body } = {}) => {
    const { method, url, headers } = parts(route, token);
    if (body) headers['content-type'] = 'application/json';
    const response = await fetch(address + url, { method, headers, body: body && JSON.stringify(body) });
    return { status: response.status, body: await response.json() };
  };
}

/** Rejects as the app's client does, with the server's code. */
export async function bodyOf(answer: Promise<Answer>): Promise<Answer['body']> {
  const { status, body } = await answer;
  if (status >= 400) throw Object.assign(new Error(body.message), { code: body.code });
  return body;
}

export async function signIn(call: Call, mailbox: Mailbox, email: string, token?: string): Promise<Session> {
  await bodyOf(call('POST /v1/auth/email/request', { body: { email } }));
  return bodyOf(call('POST /v1/auth/email/verify', { token, body: { email, code: mailbox.codeFor(email) } }));
}
