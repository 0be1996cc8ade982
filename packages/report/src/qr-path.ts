import { encode } from 'uqr';

/** Scanners need this many blank squares all around. */
const QUIET_ZONE = 4;

/** A QR code's dark squares as one SVG path, to fill in black on a white square of `size` units. */
export function qrPath(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ index: x, 0: { length } }) => `M${x},${y}h${length}v1h-${length}z`,
    ),
  );
  return { size, path: runs.join('') };
}
