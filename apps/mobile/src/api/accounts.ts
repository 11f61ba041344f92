import { codeSentSchema, doneSchema, sessionSchema, type AppleSignIn, type CodeSent } from '@core/accounts';
import { keepSession } from '../store/session';
import { request } from './client';
import './session';

/** These wait for a mail server or for Apple. */
const timeout = 40_000;

export function requestCode(email: string): Promise<CodeSent> {
  return request(codeSentSchema, { method: 'POST', url: '/v1/auth/email/request', data: { email }, timeout });
}

async function signIn(url: string, data: object): Promise<void> {
  await keepSession(await request(sessionSchema, { method: 'POST', url, data, timeout }));
}

export function signInByEmail(email: string, code: string): Promise<void> {
  return signIn('/v1/auth/email/verify', { email, code });
}

export function signInWithApple(proof: AppleSignIn): Promise<void> {
  return signIn('/v1/auth/apple', proof);
}

export async function revokeSession(): Promise<void> {
  await request(doneSchema, { method: 'DELETE', url: '/v1/session', timeout: 5000 });
}

export async function deleteAccount(): Promise<void> {
  await request(doneSchema, { method: 'DELETE', url: '/v1/account', timeout });
}
