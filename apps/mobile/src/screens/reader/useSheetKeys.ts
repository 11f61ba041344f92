import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import type { ReadingSession } from './session';

/** Android's Back closes the word sheet before it leaves the story. */
export function useSheetKeys(session: ReadingSession): void {
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        const open = session.selected.value !== undefined;
        if (open) session.closeSheet();
        return open;
      });
      return () => listener.remove();
    }, [session]),
  );
}
