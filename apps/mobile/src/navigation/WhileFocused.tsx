import type { ReactNode } from 'react';

/** Phones take a hidden tab out of the view tree by themselves. */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return children;
}
