import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { SystemFlag } from '../system';
import { createSystemFlag } from '../systemFlag';

export function createConnectedFlag(): SystemFlag {
  // By default NetInfo probes a Google address. Sync probes the app's own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return createSystemFlag(true, (setValue) =>
    NetInfo.addEventListener((state) => setValue(state.isConnected !== false)),
  );
}

/** iOS reports `inactive` behind a system dialog, where the app keeps running. */
export function createForegroundFlag(): SystemFlag {
  return createSystemFlag(AppState.currentState !== 'background', (setValue) =>
    AppState.addEventListener('change', (state) => setValue(state !== 'background')),
  );
}
