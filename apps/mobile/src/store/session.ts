import { z } from 'zod';
import { userSchema, type Session, type User } from '@core/accounts';
import { stampSchema } from '@core/records';
import { tokenVault } from '../device/keychain';
import { Collection, useRecord } from './collection';

const CURRENT = 'current';

/** `expired`: the server no longer knows the session. The records stay, and nothing is uploaded. */
const holderSchema = stampSchema.extend({ user: userSchema, expired: z.boolean() });
export type SessionHolder = z.infer<typeof holderSchema>;

export const sessionHolder = new Collection('session', holderSchema);

export function getSessionHolder(): SessionHolder | undefined {
  return sessionHolder.get(CURRENT);
}

export function useSessionHolder(): SessionHolder | undefined {
  return useRecord(sessionHolder, CURRENT);
}

/** Guest or account, while the session is live. */
export function currentUser(): User | undefined {
  const holder = getSessionHolder();
  return holder && !holder.expired ? holder.user : undefined;
}

/** The iOS Keychain outlives an uninstall, so its token counts only while the records name a user. */
export async function readToken(): Promise<string | undefined> {
  // An unreadable keychain means signing in again, and must not keep daily stories from loading.
  return currentUser() && tokenVault.read().catch(() => undefined);
}

export async function keepSession({ token, user }: Session): Promise<void> {
  await tokenVault.write(token);
  if (!sessionHolder.put({ id: CURRENT, user, expired: false })) throw new Error('Storage is full.');
}

/** Takes the token that was refused, since a late answer may concern an earlier session. */
export async function expireSession(refused: string | undefined): Promise<void> {
  if ((await readToken()) !== refused) return;
  const holder = getSessionHolder();
  if (holder && !holder.expired) sessionHolder.put({ ...holder, expired: true });
}
