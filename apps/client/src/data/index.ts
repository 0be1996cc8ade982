export { ApiError, type OpenLink, type RefusedEntry } from '@iep/sync';
export { APP_VERSION } from '@/platform/app-version';
export { newId } from '@/platform/ids';
export { siteUrl } from '@/platform/server';
export { useExport, useMadeFile, useViewed, type FileSubject } from './access-log';
export { DataProvider } from './DataProvider';
export { exportCaseload } from './export';
export {
  useAccount,
  useActions,
  useBilling,
  useCaseload,
  useDraft,
  useDrafts,
  useEntitlement,
  useFromRecords,
  usePlanner,
  useRecord,
  useSyncStatus,
} from './hooks';
export { useLink } from './link';
export { useLockStatus, useScreenLock } from './screen-lock';
export { auth, useSession } from './session';
export { useUpdate } from './update';
