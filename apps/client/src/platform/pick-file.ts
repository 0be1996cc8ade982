import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedFile {
  name: string;
  /** In bytes, known before it is read. */
  size: number;
  read: () => Promise<Uint8Array>;
  /** Removes the copy that the picker made, if it made one. */
  release: () => void;
}

export interface DropListener {
  onHover: (isOver: boolean) => void;
  onDrop: (files: PickedFile[]) => void;
}

/** Null if the user canceled. Any type is offered, since apps label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = await File.pickFileAsync();
  if (picked.canceled) return null;
  const file = picked.result;
  return {
    name: file.name,
    size: file.size ?? 0,
    read: () => file.bytes(),
    release() {
      // iOS hands over a temporary copy, and Android the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

/** Files are dropped on the website only. */
export const listenForDrops: ((listener: DropListener) => () => void) | null = null;
