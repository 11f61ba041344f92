import { Platform } from 'react-native';
import Config from 'react-native-config';

/** `npm start` on the developer's computer, as the Android emulator and the iOS simulator see it. */
const DEVELOPMENT_ADDRESS = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://127.0.0.1:3000';

/** Throws in a release build that was given no HTTPS address, rather than send a token in the clear. */
export function serverAddress(): string {
  const address = (Config.API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) return address || DEVELOPMENT_ADDRESS;
  if (!/^https:\/\//i.test(address)) throw new Error('This build has no server: API_URL must be an https:// address.');
  return address;
}
