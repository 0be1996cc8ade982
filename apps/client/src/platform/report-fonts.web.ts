import type { LoadFont } from '@iep/report/pdf';
import { Asset } from 'expo-asset';
import { FONT_ASSETS } from './report-fonts-assets';

const NOT_KEPT =
  'This report needs a font that isn’t on this device yet. Connect to the internet, then try again.';

export const loadFont: LoadFont = async (name) => {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[name]).uri).catch((cause: unknown) => {
    throw new Error(NOT_KEPT, { cause });
  });
  if (!response.ok) throw new Error(`The report’s ${name} font could not be loaded (${response.status}).`);
  return new Uint8Array(await response.arrayBuffer());
};
