export const SHORTEST_PIN = 6;
export const LONGEST_PIN = 12;
export const MOST_WRONG_TRIES = 5;

/** Lines and shapes on a keypad, and numbers that everyone knows. Each is refused backward too. */
const FAVORITES = [
  ...['147258369', '741852963', '789456123', '123654789', '147852369', '159753', '159357', '951753'],
  ...['102030405060', '3141592653', '8675309', '12312345'],
];

const reversed = (text: string) => [...text].reverse().join('');

/** As 123456, 987654, 890123 and 246802 do. */
function climbsEvenly(digits: string): boolean {
  const steps = [...digits]
    .slice(1)
    .map((digit, before) => (10 + Number(digit) - Number(digits[before])) % 10);
  return new Set(steps).size <= 1;
}

const isObvious = (pin: string): boolean =>
  new Set(pin).size <= 2 ||
  climbsEvenly(pin.replace(/(.)\1+/g, '$1')) ||
  /^(.+)\1+$/.test(pin) ||
  pin === reversed(pin) ||
  FAVORITES.some((favorite) => favorite.includes(pin) || favorite.includes(reversed(pin)));

export function pinProblem(pin: string): 'malformed' | 'obvious' | null {
  if (!/^\d+$/.test(pin) || pin.length < SHORTEST_PIN || pin.length > LONGEST_PIN) return 'malformed';
  return isObvious(pin) ? 'obvious' : null;
}
