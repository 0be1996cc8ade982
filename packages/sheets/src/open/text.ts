import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
// Its main build needs Node, so package.json gives phones its browser build.
import { chardet } from 'jschardet';
import { refuse } from '../problems';
import { NOT_A_SPREADSHEET } from './file-kinds';

/**
 * What spreadsheets save in US English, by the detector's name and the decoder's. A sheet has too few accents
 * to tell more of them apart.
 */
const ENCODINGS: Record<string, string> = {
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16le',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  'windows-1252': 'windows-1252',
  macroman: 'macintosh',
};

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(ENCODINGS),
    maxBytes: bytes.length || 1,
  });
  if (!encoding) refuse(null, NOT_A_SPREADSHEET);
  return legacyHookDecode(bytes, ENCODINGS[encoding.toLowerCase()]);
}
