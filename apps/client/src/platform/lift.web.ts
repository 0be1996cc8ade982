import type { GestureResponderEvent } from 'react-native';

/** Within what every browser calls a tap. A touch soon after a scroll may only be meant to stop it. */
const PLAIN_TAP = { points: 8, milliseconds: 400, sinceScroll: 300 };

/** react-native-web would wait 50 ms, and then draw the shade just as a quick finger lifts. */
export const SHADE_AT_ONCE: object = { delayPressIn: 0 };

let landed: { x: number; y: number; at: number } | undefined;
let scrolledAt = -Infinity;

const watching = { capture: true, passive: true };
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), watching);
addEventListener(
  'touchstart',
  ({ touches: [finger, another], timeStamp: at }) =>
    (landed = finger && !another ? { x: finger.screenX, y: finger.screenY, at } : undefined),
  watching,
);
addEventListener(
  'touchmove',
  ({ touches: [finger] }) => {
    if (!landed || !finger) return;
    if (Math.hypot(finger.screenX - landed.x, finger.screenY - landed.y) > PLAIN_TAP.points)
      landed = undefined;
  },
  watching,
);
// These come as a finger lifts. Nothing uses them, but React would search every component above for a handler.
for (const type of ['gotpointercapture', 'lostpointercapture', 'pointerout'])
  addEventListener(type, (event) => event.stopPropagation(), watching);

/**
 * Whether this release ends a plain tap, which the caller must then answer: the browser no longer follows it
 * with the hover, focus and click of a mouse, which take longer than the answer. Any other touch is left to
 * the browser, and so is one that should take the focus from a text box.
 */
export function takeLift(release: GestureResponderEvent): boolean {
  // A key's release comes as the browser's own event, with none inside.
  const { nativeEvent } = release as { nativeEvent?: { type?: string } };
  const isPlain =
    nativeEvent?.type === 'touchend' &&
    landed !== undefined &&
    release.timeStamp - landed.at < PLAIN_TAP.milliseconds &&
    landed.at - scrolledAt > PLAIN_TAP.sinceScroll &&
    !document.activeElement?.matches('input, textarea');
  if (isPlain) release.preventDefault();
  return isPlain && release.isDefaultPrevented();
}
