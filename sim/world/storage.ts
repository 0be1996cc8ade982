import type { Storage } from '@iep/sync';
import type { SimApp } from './app';
import type { World } from './world';

/** One app's way to its device's disk. Each call takes time, and a dead app's calls never return. */
export function createStorage({ dice, scheduler, trace }: World, app: SimApp) {
  const { disk } = app.device;
  const writesUnderWay = new Set<() => void>();

  const after = <Result>(delay: number, work: () => Result) =>
    new Promise<void>((resolve) => scheduler.after(delay, () => app.isAlive && resolve())).then(work);

  function writing(vault: string, apply: () => void, needsSpace: boolean) {
    const isRefused = needsSpace && disk.isFull;
    const delay = dice.between(1, dice.oneOf(10, 10, 40, 400));
    if (!isRefused) writesUnderWay.add(apply);
    if (app.isAlive && app.diesWriting && vault.startsWith(app.diesWriting)) {
      scheduler.after(0, () => app.kill());
    }
    return after(delay, () => {
      if (isRefused) {
        trace.fire(app.name, 'write refused', vault);
        throw new Error('QuotaExceededError');
      }
      writesUnderWay.delete(apply);
      apply();
    });
  }

  const storage: Storage = {
    names: (vault) => after(dice.between(0, 3), () => [...(disk.vaults.get(vault)?.keys() ?? [])].sort()),
    read: (vault, name) => after(dice.between(0, 3), () => disk.vaults.get(vault)?.get(name)),
    destroy: (vault) => writing(vault, () => disk.vaults.delete(vault), false),
    write(vault, changes) {
      function apply() {
        const items = disk.vaults.get(vault) ?? new Map<string, string>();
        disk.vaults.set(vault, items);
        for (const [name, text] of changes) {
          if (text === null) items.delete(name);
          else items.set(name, text);
        }
      }
      const needsSpace = changes.some(([, text]) => text !== null);
      return writing(vault, apply, needsSpace);
    },
  };

  /** Each write under way lands whole or not at all, and nobody is told which. */
  function cutShort() {
    for (const apply of writesUnderWay) {
      const lands = dice.chance(0.5);
      trace.fire(app.name, lands ? 'killed in a write that lands' : 'killed in a write that is lost');
      if (lands) apply();
    }
  }

  return { storage, cutShort };
}
