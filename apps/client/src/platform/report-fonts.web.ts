import type { LoadFont } from '@iep/report/pdf';
import { Asset } from 'expo-asset';
import { FONT_ASSETS } from './report-fonts-assets';

export const loadFont: LoadFont = async (name) => {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[name]).uri);
  if (!response.ok) throw new Error(`The report’s ${name} font could not be loaded (${response.status}).`);
  return new Uint8Array(await response.arrayBuffer());
};
