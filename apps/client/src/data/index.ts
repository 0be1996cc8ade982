export { ApiError, type RefusedEntry } from '@iep/sync';
export { newId } from '@/platform/ids';
export { DataProvider } from './DataProvider';
export { useAccount, useActions, useCaseload, useDraft, useDrafts, useRecord, useSyncStatus } from './hooks';
export { auth, useSession } from './session';
