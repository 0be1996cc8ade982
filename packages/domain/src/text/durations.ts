import { formatNumber } from './numbers';
import { roundHalfUp } from './rounding';

/** "45 sec", "2 min 30 sec", "1 hr 5 min" */
export function formatSeconds(total: number, mostDecimals = 6): string {
  // Rounded first, so that 119.96 reads "2 min" and not "1 min 60 sec".
  const rounded = roundHalfUp(total, mostDecimals);
  const [hours, minutes, seconds] = [Math.floor(rounded / 3600), Math.floor(rounded / 60) % 60, rounded % 60];
  const parts = [
    hours > 0 && `${hours} hr`,
    minutes > 0 && `${minutes} min`,
    (seconds > 0 || rounded === 0) && `${formatNumber(seconds, mostDecimals)} sec`,
  ];
  return parts.filter(Boolean).join(' ');
}
