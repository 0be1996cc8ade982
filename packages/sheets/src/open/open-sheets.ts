import type { Workbook } from '../interpretation';
import { checkBytes, checkRows } from '../limits';
import { refuse } from '../problems';
import { isCompoundFile, isZip } from './file-kinds';
import { readTable } from './table';

function occurrences<Item>(items: { indexOf(item: Item, from?: number): number }, item: Item): number {
  let count = 0;
  for (let at = items.indexOf(item); at >= 0; at = items.indexOf(item, at + 1)) count++;
  return count;
}

/**
 * Opens a file's bytes, or pasted cells. Throws a `SheetError` for what cannot be opened. The libraries are
 * large, so each is loaded when a file needs it.
 */
export async function openSheets(source: Uint8Array | string): Promise<Workbook> {
  checkBytes(source.length);
  if (typeof source === 'string') {
    checkRows(Math.max(occurrences(source, '\n'), occurrences(source, '\r')));
    return { tabs: [readTable(source, '\t')] };
  }
  if (isZip(source)) return (await import('./xlsx')).readXlsx(source);
  if (isCompoundFile(source)) {
    const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
    refuse(
      null,
      legacyHookDecode(source, 'utf-16le').includes('EncryptedPackage')
        ? 'This workbook has a password. Save a copy without one, and choose that.'
        : 'This is an old Excel file (.xls). Save it as “Excel Workbook (.xlsx)”, and choose that.',
    );
  }
  // Line ends are counted as bytes, so that a refusal does not wait for them to be decoded.
  checkRows(Math.max(occurrences(source, 10), occurrences(source, 13)));
  const { decodeText } = await import('./text');
  return { tabs: [readTable(decodeText(source), ',')] };
}
