import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** A run's only source of chance. Each roll hashes the seed with a count, so neighboring seeds share nothing. */
export function createDice(seed: number) {
  let blocks = 0;
  let block = Buffer.alloc(0);

  function bytes(count: number) {
    if (block.length < count) {
      block = createHash('shake256', { outputLength: 4096 }).update(`${seed}/${blocks++}`).digest();
    }
    const taken = block.subarray(0, count);
    block = block.subarray(count);
    return taken;
  }

  const fraction = () => bytes(4).readUInt32LE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (share: number) => fraction() < share,
    /** Undefined only for an empty list. */
    any: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    oneOf: <Item>(...items: [Item, ...Item[]]) => items[between(0, items.length - 1)] as Item,
    weighted<Item extends { weight: number }>(items: Item[]) {
      let left = fraction() * items.reduce((total, { weight }) => total + weight, 0);
      return items.find(({ weight }) => (left -= weight) < 0);
    },
    id: () =>
      bytes(15)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-'),
  };
}
