import path from 'node:path';
import { DictionaryError } from '../japanese/jmdict/indexFile';
import { installJmdict, PUBLISHED_JMDICT } from '../japanese/jmdict/install';
import { installedIndexIn } from '../japanese/jmdict/open';
import { readSettings } from '../settings';

const [given = PUBLISHED_JMDICT] = process.argv.slice(2);
// npm runs a script from the package's root, and INIT_CWD is where the command was typed.
const source = /^https?:\/\//.test(given) ? given : path.resolve(process.env.INIT_CWD ?? '.', given);
const target = installedIndexIn(readSettings({ DATA_DIR: process.env.DATA_DIR }).DATA_DIR);

try {
  console.error(`Reading ${source}`);
  const entries = await installJmdict(source, target);
  console.error(`Installed ${entries.toLocaleString('en')} entries at ${target}. Restart the server to use them.`);
} catch (error) {
  if (!(error instanceof DictionaryError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
