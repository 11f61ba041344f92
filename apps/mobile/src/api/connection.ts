import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../store/signal';

// NetInfo would otherwise test reachability by calling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener: (online: boolean) => void): Unsubscribe {
  return NetInfo.addEventListener(state => listener(state.isConnected !== false));
}
