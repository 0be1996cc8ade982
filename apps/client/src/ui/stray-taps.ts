/** How close in time and place the two halves of a double tap are. */
const DOUBLE_TAP = { milliseconds: 350, points: 24 };

let last = { control: '', x: 0, y: 0, at: -Infinity };

/**
 * Whether this is the second half of a double tap that has landed on another control, because the first
 * half changed the screen. It could otherwise record a trial that never happened.
 */
export function isStrayTap(
  control: string,
  { pageX: x, pageY: y }: { pageX?: number; pageY?: number } = {},
): boolean {
  // A key or a screen reader presses from no place.
  if (!x || !y) return false;
  const at = performance.now();
  const isStray =
    control !== last.control &&
    at - last.at < DOUBLE_TAP.milliseconds &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points;
  last = { control, x, y, at };
  return isStray;
}
