import { unzipSync } from 'fflate';
import { checkUnpackedBytes } from '../limits';
import { refuse } from '../problems';
import { NOT_A_SPREADSHEET } from './file-kinds';
import { unzipWanted } from './unzip';

const OTHER_KINDS: [RegExp, string][] = [
  [/^content\.xml$/, 'This is an OpenDocument file (.ods). Save it as .xlsx, and choose that.'],
  [/\.iwa$|Index\.zip$/, 'This is a Numbers file. Use File, Export To, Excel, and choose that.'],
  [/^xl\/workbook\.bin$/, 'This is a binary workbook (.xlsb). Save it as .xlsx, and choose that.'],
  [/\.(?:csv|xlsx)$/i, 'This is a ZIP archive. Unzip it, and choose a file from it, such as users.csv.'],
];

function checkContents(zip: Uint8Array): void {
  const names: string[] = [];
  let declaredBytes = 0;
  unzipSync(zip, {
    filter({ name, originalSize }) {
      names.push(name);
      declaredBytes += originalSize;
      return false;
    },
  });
  checkUnpackedBytes(declaredBytes);
  if (names.some((name) => /^xl.workbook\w*\.xml$/i.test(name))) return;
  const [, advice] = OTHER_KINDS.find(([pattern]) => names.some((name) => pattern.test(name))) ?? [];
  refuse(null, advice ?? NOT_A_SPREADSHEET);
}

/** A workbook's XML parts by name. */
export function unpackWorkbook(zip: Uint8Array): Record<string, Uint8Array> {
  checkContents(zip);
  return unzipWanted(zip, (name) => /\.(?:xml|rels|vml)$/i.test(name));
}
