import type { Stroke } from '@iep/report';
import { Path } from 'react-native-svg';
import { useColors } from '@/ui/theme';

export function Strokes({ strokes }: { strokes: Stroke[] }) {
  const colors = useColors();
  return strokes.map(({ path, ink, width, dash, fill }, index) => (
    <Path
      key={index}
      d={path}
      fill={fill ? colors[fill] : 'none'}
      stroke={colors[ink]}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}
