import { File } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { blobUtilModule } from './nativeModules';

const { Networking } = NativeModules;
let iosRequestCount = 0;

// React Native installs this global at start-up, which its Jest preset skips.
globalThis.XMLHttpRequest = XMLHttpRequest;

/** Returns the arguments of the last native call, in one shape for both platforms. */
function readNativeRequest() {
  const args = Networking.sendRequest.mock.lastCall;
  if (Platform.OS === 'ios') {
    const [query, setRequestId] = args;
    setRequestId(++iosRequestCount);
    return { ...query, id: iosRequestCount };
  }
  const [method, url, id, headerPairs, data, , incrementalUpdates, timeout, withCredentials] = args;
  const headers = Object.fromEntries(headerPairs);
  return { method, url, id, headers, data, incrementalUpdates, timeout, withCredentials };
}

/** Takes the last request that reached the native module, so that a test can answer it. */
export function acceptNativeRequest() {
  const nativeRequest = readNativeRequest();
  const emitEvent = (name, ...args) => DeviceEventEmitter.emit(name, [nativeRequest.id, ...args]);
  return { nativeRequest, emitEvent };
}

/** Passes every native request to `server`. */
export function connectNetwork(server) {
  NativeModules.Networking.sendRequest.mockImplementation(async () => {
    const { nativeRequest, emitEvent } = acceptNativeRequest();
    const { status, body } = await server.handleRequest({
      ...nativeRequest,
      headers: { Authorization: nativeRequest.headers.authorization },
      body: nativeRequest.data.string,
    });
    emitEvent('didReceiveNetworkResponse', status, {});
    emitEvent('didReceiveNetworkIncrementalData', body, -1, -1);
    emitEvent('didCompleteNetworkResponse', null);
  });
  blobUtilModule.fetchBlobForm.mockImplementation(
    async (_options, _taskId, method, url, headers, parts, callback) => {
      const file = await new File(parts.at(-1).data.replace('ReactNativeBlobUtil-', '')).bytes();
      const { status, body } = await server.handleRequest({ method, url, headers, file });
      callback(null, 'utf8', body, { status });
    },
  );
}
