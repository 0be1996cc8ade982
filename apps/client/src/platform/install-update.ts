import { Linking } from 'react-native';

export const canInstallUpdate = (updateUrl: string | null): boolean => updateUrl !== null;

export async function installUpdate(updateUrl: string | null): Promise<void> {
  if (updateUrl !== null) await Linking.openURL(updateUrl);
}
