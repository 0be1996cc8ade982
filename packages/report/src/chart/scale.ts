/** Maps one span of numbers onto another. When the first has no length, everything lands in the middle. */
export const linearScale =
  ([first, last]: [number, number], [start, end]: [number, number]) =>
  (value: number): number =>
    start + (end - start) * (first === last ? 0.5 : (value - first) / (last - first));
