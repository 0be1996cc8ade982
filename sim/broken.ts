export type Invariant =
  | 'nothing saved is lost'
  | 'stored once, as saved, under its author'
  | 'no edit is overwritten unseen'
  | 'nothing is refused without cause'
  | 'queues drain'
  | 'deleted stays deleted'
  | 'a screen never goes back'
  | 'devices equal the server'
  | 'devices hold only what their user may see'
  | 'reports add up'
  | 'nothing crashes';

export class Broken extends Error {
  constructor(
    readonly invariant: Invariant,
    detail: string,
  ) {
    super(detail);
  }
}

export function ensure(holds: unknown, invariant: Invariant, detail: string): asserts holds {
  if (!holds) throw new Broken(invariant, detail);
}
