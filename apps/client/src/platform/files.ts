import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export type OutputFile = { name: string; mimeType: string; bytes: Uint8Array };

/** Other apps read from here after the sheet has closed, so its files stay until sign-out. */
const sharedFolder = () => new Directory(Paths.cache, 'shared');

async function writeForSharing({ name, bytes }: OutputFile): Promise<string> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  return file.uri;
}

const hasCode = (error: unknown, codes: string[]) =>
  error instanceof Error && 'code' in error && codes.includes(String(error.code));

/** "Report (2).pdf" where "Report.pdf" is taken, since iOS refuses to create a file that exists. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((item) => item.name.normalize().toLowerCase()));
  let free = name;
  for (let copy = 2; taken.has(free.normalize().toLowerCase()); copy++) {
    free = name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  }
  return free;
}

/** Asks for a folder and writes the file there. False if the user canceled. */
export async function saveFile({ name, mimeType, bytes }: OutputFile): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    await folder.createFile(freeName(folder, name), mimeType).write(bytes);
    return true;
  } catch (error) {
    if (hasCode(error, ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])) return false;
    throw error;
  }
}

export const canShareFiles = (): boolean => true;

export async function shareFile(file: OutputFile): Promise<void> {
  await shareAsync(await writeForSharing(file), { mimeType: file.mimeType });
}

export async function printPdf(file: OutputFile): Promise<void> {
  try {
    await printAsync({ uri: await writeForSharing(file) });
  } catch (error) {
    // iOS reports a closed print sheet as a failure.
    if (!hasCode(error, ['ERR_PRINT_INCOMPLETE'])) throw error;
  }
}

export async function clearSharedFiles(): Promise<void> {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
