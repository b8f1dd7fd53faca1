import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop.js';
import type { Haptics } from '../system';

/** Failures are ignored: haptics only repeat what the screen shows. */
export const haptics: Haptics = {
  playSelection: () => void selectionAsync().catch(noop),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
};
