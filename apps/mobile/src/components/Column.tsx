import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { column } from '../theme';

/** The width that the app is drawn at: the window's, or a phone's on a desktop. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  return Platform.OS === 'web' && width > column.fillUpTo ? column.width : width;
}

export function Column({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 self-center overflow-hidden" style={{ width: useColumnWidth() }}>
      {children}
    </View>
  );
}
