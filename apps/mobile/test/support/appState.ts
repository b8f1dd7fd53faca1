import { AppState } from 'react-native';

/** In the background the app starts no timer, which lets Jest exit. */
export function setAppState(state) {
  AppState.currentState = state;
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') listener(state);
  }
}
