export { ApiError } from './api/error';
export { openClient, type Client, type ClientSession } from './client';
export type { Device, Lock, Storage, StoredChange, Tabs } from './device';
export { createLocalLock } from './local-lock';
export { createObservable } from './observable';
export type { Caseload, RecordState, RefusedEntry, SyncStatus } from './view';
export type { Workspace } from './workspace';
