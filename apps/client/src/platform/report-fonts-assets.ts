import type { FontName } from '@iep/report/pdf';
import arabic from '@iep/report/fonts/arabic.ttf';
import emoji from '@iep/report/fonts/emoji.ttf';
import extendedBoldItalic from '@iep/report/fonts/extended-bold-italic.ttf';
import extendedBold from '@iep/report/fonts/extended-bold.ttf';
import extendedItalic from '@iep/report/fonts/extended-italic.ttf';
import extendedRegular from '@iep/report/fonts/extended-regular.ttf';
import han from '@iep/report/fonts/han.ttf';
import hebrew from '@iep/report/fonts/hebrew.ttf';
import korean from '@iep/report/fonts/korean.ttf';
import latinBoldItalic from '@iep/report/fonts/latin-bold-italic.ttf';
import latinBold from '@iep/report/fonts/latin-bold.ttf';
import latinItalic from '@iep/report/fonts/latin-italic.ttf';
import latinRegular from '@iep/report/fonts/latin-regular.ttf';
import math from '@iep/report/fonts/math.ttf';
import symbols from '@iep/report/fonts/symbols.ttf';

/** Each is an asset: part of the app on phones, and a file fetched when first needed on the website. */
export const FONT_ASSETS: Record<FontName, number | string> = {
  arabic,
  emoji,
  'extended-bold-italic': extendedBoldItalic,
  'extended-bold': extendedBold,
  'extended-italic': extendedItalic,
  'extended-regular': extendedRegular,
  han,
  hebrew,
  korean,
  'latin-bold-italic': latinBoldItalic,
  'latin-bold': latinBold,
  'latin-italic': latinItalic,
  'latin-regular': latinRegular,
  math,
  symbols,
};
