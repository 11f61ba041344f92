import type { Context } from './context';

export function settleHomographs(context: Context): void {
  void context;
}
