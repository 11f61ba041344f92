import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import which from 'which';
import { scratchFolder } from './serverProcess';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs. Debian keeps them off the PATH. */
export function findPostgres(): string | undefined {
  const onPath = which.sync('initdb', { nothrow: true });
  if (onPath) return path.dirname(onPath);
  return (existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
    .map(version => path.join(DEBIAN_VERSIONS, version, 'bin'))
    .find(folder => existsSync(path.join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** An empty PostgreSQL that listens only on a socket in its own private folder. */
export async function startPostgres() {
  const programs = findPostgres();
  if (!programs) throw new Error('This test needs PostgreSQL. Install it, for example with: apt install postgresql');
  const folder = scratchFolder();
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
  const data = path.join(folder, 'data');

  execFileSync(path.join(programs, 'initdb'), ['-D', data, '-U', 'test', '-A', 'trust', '-E', 'UTF8', '-N'], options);
  const server = spawn(path.join(programs, 'postgres'), ['-D', data, '-k', folder, '-h', '', '-F'], options);
  const exited = once(server, 'close').then(() => rm(folder, { recursive: true, force: true }));
  await new Promise<void>((resolve, reject) => {
    let printed = '';
    server.stderr.setEncoding('utf8').on('data', text => {
      if ((printed += text).includes('ready to accept connections')) resolve();
    });
    void exited.then(() => reject(new Error(printed)));
  });
  return {
    url: `postgres://test@localhost/postgres?host=${encodeURIComponent(folder)}`,
    stop: () => {
      server.kill('SIGINT');
      return exited;
    },
  };
}
