/** Storage in memory, which a test can fill up, damage and search. */
export class TestDisk {
  vaults = new Map();
  /** A full disk still lets items be removed. */
  isFull = false;
  reads = 0;
  writes = 0;
  bytesWritten = 0;

  items(vault) {
    if (!this.vaults.has(vault)) this.vaults.set(vault, new Map());
    return this.vaults.get(vault);
  }

  /** Makes the items fail to decrypt, until the returned function is called. */
  damage(vault, prefix = '') {
    const items = this.items(vault);
    const originals = [...items].filter(([name]) => name.startsWith(prefix));
    for (const [name] of originals) items.set(name, new Error('Cannot decrypt'));
    return () => originals.forEach(([name, text]) => items.set(name, text));
  }

  everything = () => [...this.vaults.values()].flatMap((items) => [...items.values()]).join('\n');

  names = async (vault) => [...this.items(vault).keys()].sort();

  read = async (vault, name) => {
    this.reads++;
    const text = this.items(vault).get(name);
    if (text instanceof Error) throw text;
    return text;
  };

  write = async (vault, items) => {
    if (this.isFull && items.some(([, text]) => text !== null)) throw new Error('QuotaExceededError');
    this.writes++;
    for (const [name, text] of items) {
      this.bytesWritten += text?.length ?? 0;
      if (text === null) this.items(vault).delete(name);
      else this.items(vault).set(name, text);
    }
  };

  destroy = async (vault) => void this.vaults.delete(vault);
}
