import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { refuse } from './problems';

export function decodeText(bytes: Uint8Array): string {
  try {
    return iconv.decode(bytes, detect(bytes) ?? 'utf-8');
  } catch {
    refuse(null, 'The file is not text in a known encoding. Save it as “CSV UTF-8”.');
  }
}
