import { pino } from 'pino';
import { openDatabase } from '../database';
import { listReports } from '../generation/reports';
import { readSettings } from '../settings';
import { StartupError } from '../startupError';

try {
  const { db, close } = await openDatabase(readSettings(process.env), pino({ level: 'silent' }));
  const reports = await listReports(db).finally(close);
  for (const report of reports) console.log(JSON.stringify(report));
  console.error(`Reports: ${reports.length}`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
