import type { ReadingStatus } from '@core/library';

export const STATUS_LABELS: Record<ReadingStatus, string> = {
  unread: 'Not started',
  reading: 'In progress',
  finished: 'Finished',
};
