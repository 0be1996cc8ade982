import { qrPath } from '@iep/report';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius } from './theme';

const SIDE = 232;

/** Black on white in the dark theme too, since some scanners can't read it reversed. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => qrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={{ borderRadius: radius.card, overflow: 'hidden' }}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
