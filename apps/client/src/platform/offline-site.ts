import type { StudentRecord } from '@iep/domain';

/** A phone's app and its fonts are installed whole, so there is nothing to fetch ahead. */
export const keepFontsFor: (records: StudentRecord[]) => void = () => undefined;
