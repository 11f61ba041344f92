import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { keyOf } from '@core/sync';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { callerAt, signIn } from '../testing/caller';
import { Device } from '../testing/device';
import { type Mailbox, startMailbox } from '../testing/mailbox';
import { startPostgres } from '../testing/postgres';
import { scratchFolder, startServer } from '../testing/serverProcess';

let mailbox: Mailbox;
let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => {
  [mailbox, postgres] = await Promise.all([startMailbox(), startPostgres()]);
});
afterAll(() => Promise.all([mailbox?.stop(), postgres?.stop()]));

async function start(settings: Record<string, string>) {
  const server = await startServer({ ...mailbox.settings, ...settings });
  onTestFinished(async () => void (await server.stop()));
  return { ...server, call: callerAt(server.address) };
}

test('two processes on one PostgreSQL act as one server', async () => {
  const DATABASE_URL = postgres.url;
  const [one, two] = await Promise.all([start({ DATABASE_URL }), start({ DATABASE_URL })]);
  const either = (at: number) => (at % 2 ? one : two).call;
  const email = 'hana@example.com';

  const body = { email: 'ken@example.com' };
  const asked = await Promise.all([...Array(12).keys()].map(at => either(at)('POST /v1/auth/email/request', { body })));
  expect(asked.filter(({ status }) => status === 200)).toHaveLength(5);

  await one.call('POST /v1/auth/email/request', { body: { email } });
  const proof = { email, code: mailbox.codeFor(email) };
  const tries = await Promise.all([0, 1, 2, 3].map(at => either(at)('POST /v1/auth/email/verify', { body: proof })));
  const sessions = tries.filter(({ status }) => status === 200);
  expect(sessions).toHaveLength(1);
  const { token } = sessions[0]!.body;

  // A pull that overtook an uncommitted push would leave a gap in some device for good.
  const devices = [0, 1, 2, 3].map(at => new Device(either(at), token));
  await Promise.all(
    devices.map(async (device, at) => {
      for (let round = 0; round < 15; round++) {
        device.saveWords(5, `${at}-${round}-`);
        device.put('setting', { id: 'textSize', value: 20 + at });
        await device.sync();
      }
    }),
  );
  for (const device of devices) await device.sync();
  for (const device of devices) expect(device.records).toEqual(devices[0]!.records);
  expect(devices[0]!.records.size).toBe(4 * 15 * 5 + 1);

  devices[0]!.saveWords(2000);
  const [upload, deletion] = await Promise.allSettled([devices[0]!.sync(), one.call('DELETE /v1/account', { token })]);
  expect(deletion).toMatchObject({ value: { status: 200 } });
  expect(upload).toMatchObject({ reason: { code: 'unauthorized' } });
  const reborn = new Device(two.call, (await signIn(two.call, mailbox, email)).token);
  await reborn.sync();
  expect(reborn.records.size).toBe(0);
});

test.each(['PGlite', 'PostgreSQL'])(
  'a server on %s killed in mid-sync loses nothing that it acknowledged',
  async name => {
    const DATA_DIR = scratchFolder();
    onTestFinished(() => rm(DATA_DIR, { recursive: true }));
    const settings = { DATA_DIR, DATABASE_URL: name === 'PostgreSQL' ? postgres.url : '' };
    const first = await start(settings);
    const { token } = await signIn(first.call, mailbox, 'yui@example.com');

    const acknowledged: string[] = [];
    let killed: Promise<unknown> | undefined;
    const phone = new Device(async (route, options) => {
      if (acknowledged.length === 500) killed = sleep(15).then(() => first.stop('SIGKILL'));
      const answer = await first.call(route, options);
      const { changes } = options!.body as { changes: { record: { id: string } }[] };
      if (answer.status === 200) acknowledged.push(...changes.map(({ record }) => keyOf('word', record.id)));
      return answer;
    }, token);
    phone.saveWords(2000);
    await expect(phone.sync()).rejects.toThrow(/fetch failed|terminated/);
    await killed;

    const second = await start(settings);
    const tablet = new Device(second.call, token);
    await tablet.sync();
    expect(acknowledged.length).toBeGreaterThanOrEqual(500);
    expect(acknowledged.filter(key => !tablet.records.has(key))).toEqual([]);

    phone.call = second.call;
    await phone.sync();
    await tablet.sync();
    expect(tablet.records.size).toBe(2000);
    expect(tablet.records).toEqual(phone.records);
  },
);
