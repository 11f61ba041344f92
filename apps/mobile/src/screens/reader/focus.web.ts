import type { View } from 'react-native';

export function moveFocusTo(view: View | null): void {
  (view as HTMLElement | null)?.focus({ preventScroll: true });
}
