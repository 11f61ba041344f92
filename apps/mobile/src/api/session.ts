import { sessionSchema, type User } from '@core/accounts';
import { currentUser, expireSession, keepSession, readToken } from '../store/session';
import { request, setTokenSource } from './client';

setTokenSource(readToken, expireSession);

let opening: Promise<User> | undefined;

async function openAsGuest(): Promise<User> {
  const session = await request(sessionSchema, { method: 'POST', url: '/v1/auth/guest', data: {} });
  await keepSession(session);
  return session.user;
}

/** The live session's user, or else a new guest. */
export async function ensureSession(): Promise<User> {
  return currentUser() ?? (opening ??= openAsGuest().finally(() => (opening = undefined)));
}
