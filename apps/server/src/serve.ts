import { parseArgs } from 'node:util';
import { pino } from 'pino';
import { version } from '../../../package.json';
import { buildApp } from './app';
import { Shelf } from './daily/shelf';
import { openDatabase } from './database';
import { listen } from './listen';
import { compiledStoriesFile, webDirectory } from './paths';
import { readSettings, type Settings } from './settings';
import { StartupError } from './startupError';

const HELP = `Usage: jlpt-reading [--help] [--version]

Serves the JLPT Reading app and its API. Settings are environment variables:

  PORT          the port to listen on (default 3000)
  HOST          the address to listen on (default 127.0.0.1)
  DATA_DIR      where the embedded database is kept (default: your data folder)
  DATABASE_URL  a PostgreSQL database to use instead

The README lists the rest.`;

function readFlags(): { help?: boolean; version?: boolean } {
  try {
    return parseArgs({ options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } } })
      .values;
  } catch {
    throw new StartupError(`Unknown arguments: ${process.argv.slice(2).join(' ')}. See jlpt-reading --help.`);
  }
}

async function serve(settings: Settings): Promise<void> {
  const log = pino({ level: settings.LOG_LEVEL, base: undefined }, process.stderr);
  const [{ db, close }, shelf] = await Promise.all([openDatabase(settings, log), Shelf.read(compiledStoriesFile)]);
  const app = await buildApp({ settings, log, db, now: () => new Date(), shelf, webDirectory });
  app.addHook('onClose', close);
  console.log(`JLPT Reading is at ${await listen(app, settings)}`);
}

/** The command line. `prepare` runs once the settings are known to be good. */
export async function runServer(prepare?: () => Promise<void>): Promise<void> {
  try {
    const flags = readFlags();
    if (flags.help || flags.version) return console.log(flags.help ? HELP : version);
    const settings = readSettings(process.env);
    await prepare?.();
    await serve(settings);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
