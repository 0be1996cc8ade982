import type { LoadFont } from '@iep/report/pdf';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_ASSETS } from './report-fonts-assets';

export const loadFont: LoadFont = async (name) => {
  // In a built app this copies the font out of the app's own package, with no network.
  const { localUri, uri } = await Asset.fromModule(FONT_ASSETS[name]).downloadAsync();
  return new File(localUri ?? uri).bytes();
};
