import type { Lock } from '@iep/sync';

interface Claim {
  holder: object;
  grant(): void;
}

/** Like Web Locks: first come, first served, and freed when their holder dies. */
export function createLocks() {
  const lines = new Map<string, Claim[]>();

  function leave(name: string, isLeaving: (claim: Claim) => boolean) {
    const line = lines.get(name) ?? [];
    const rest = line.filter((claim) => !isLeaving(claim));
    lines.set(name, rest);
    if (rest[0] !== line[0]) rest[0]?.grant();
  }

  return {
    lockFor:
      (holder: { isAlive: boolean }): Lock =>
      async (name, work) => {
        const claim: Claim = { holder, grant: () => undefined };
        await new Promise<void>((resolve) => {
          if (!holder.isAlive) return;
          claim.grant = resolve;
          lines.set(name, [...(lines.get(name) ?? []), claim]);
          if (lines.get(name)?.length === 1) resolve();
        });
        try {
          return await work();
        } finally {
          leave(name, (other) => other === claim);
        }
      },
    freeAllOf(holder: object) {
      for (const name of lines.keys()) leave(name, (claim) => claim.holder === holder);
    },
  };
}
