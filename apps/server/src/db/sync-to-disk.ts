import fs from 'node:fs';

/** Windows cannot sync a folder, and does not need to. */
export function syncToDisk(descriptor: number): void {
  if (process.platform !== 'win32' || fs.fstatSync(descriptor).isFile()) fs.fsyncSync(descriptor);
}

export function syncPath(path: string): void {
  const descriptor = fs.openSync(path, process.platform === 'win32' ? 'r+' : 'r');
  try {
    syncToDisk(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
