import { Platform } from 'react-native';
import { fontFiles, type FontWeight } from './tokens';

// A browser fetches the font in slices, and shows the fallback until a slice arrives.
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts: Record<FontWeight, string> = {
  regular: fontFiles.regular + fallback,
  semibold: fontFiles.semibold + fallback,
  bold: fontFiles.bold + fallback,
};
