import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export const canShareText = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

export async function shareText(message: string): Promise<void> {
  await Share.share({ message }).catch((error: unknown) => {
    // Browsers report a closed share sheet as a failure.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error;
  });
}

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('This device did not allow copying.');
}
