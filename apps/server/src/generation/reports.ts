import type { Report } from '@core/premiumGeneration';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../database';
import { reports } from './tables';

export type FiledReport = Report & { createdAt: Date };

/** A learner's second report on the same text replaces the first. */
export async function fileReport(db: Database, userId: string, report: FiledReport): Promise<void> {
  await db
    .insert(reports)
    .values({ ...report, userId })
    .onConflictDoUpdate({ target: [reports.userId, reports.subjectId], set: report });
}

/** Newest first, without who sent them. */
export function listReports(db: Database): Promise<FiledReport[]> {
  const { createdAt, subject, subjectId, reason, comment, content } = reports;
  return db.select({ createdAt, subject, subjectId, reason, comment, content }).from(reports).orderBy(desc(createdAt));
}

export async function handOverReports(tx: Database, guestId: string, accountId: string): Promise<void> {
  const filed = await tx.select().from(reports).where(eq(reports.userId, guestId));
  for (const report of filed)
    await tx
      .insert(reports)
      .values({ ...report, userId: accountId })
      .onConflictDoNothing();
}
