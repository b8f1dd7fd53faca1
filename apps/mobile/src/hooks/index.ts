export { useAdapters, useAppDependencies, useLinks, useSession } from './appContext';
export { useCurrentTime, useToday } from './currentTime';
export { useI18n, type PhoneI18n } from './i18n';
export { useCanStartInspection, useHasAnySite, useHasSite, usePermission } from './permissions';
export { useRecordSyncState, useUnsentWork } from './syncState';
export { useIsCompactWindow } from './useIsCompactWindow';
export { useIsKeyboardVisible } from './useIsKeyboardVisible';
export { useLocationNames } from './useLocationNames';
export { useRoundStep } from './useRoundStep';
export { useServiceLevel } from './useServiceLevel';
export {
  useDrafts,
  useDue,
  useFormDrafts,
  useInspections,
  useNotifications,
  usePhotos,
  useReports,
  useRounds,
  useSetup,
  useSync,
  useUserStores,
  useWorkOrders,
} from './userStores';
