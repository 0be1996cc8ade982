export const haveSameItems = (a: unknown[], b: unknown[]) =>
  a.length === b.length && a.every((item, i) => item === b[i]);

/** The earlier object if no field has changed, so that React can skip work. */
export const reuse = <Fields extends object>(last: Fields, next: Fields) =>
  (Object.keys(next) as (keyof Fields)[]).every((key) => last[key] === next[key]) ? last : next;
