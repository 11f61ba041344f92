import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

const FILL = { flex: 1, minHeight: 0, display: 'flex', flexDirection: 'column' } as const;

/** A browser only stacks hidden tabs behind the open one, where the keyboard would still reach their controls. */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return <div style={{ ...FILL, visibility: useIsFocused() ? undefined : 'hidden' }}>{children}</div>;
}
