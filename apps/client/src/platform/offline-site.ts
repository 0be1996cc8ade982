import type { StudentRecord } from '@iep/domain';

/** A phone's app and its fonts are installed whole, so there is nothing to fetch ahead. */
export const keepSiteOffline = (): void => undefined;

export const keepFontsFor: (records: StudentRecord[]) => void = () => undefined;
