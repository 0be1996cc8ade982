/** As by hand: 4.35 is a hair less than that in binary, and `toFixed` would give 4.3. */
export const roundHalfUp = (value: number, decimals: number): number =>
  Math.round(Number((value * 10 ** decimals).toPrecision(13))) / 10 ** decimals;
