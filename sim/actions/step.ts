import type { SimApp } from '../world/app';
import type { World } from '../world/world';

/** Something that a person does, or that goes wrong. */
export interface Step {
  name: string;
  weight: number;
  /** Calls `fire` if the step was possible in this app. The next event waits for what it returns. */
  take(world: World, app: SimApp, fire: (detail?: string) => void): unknown;
}

export const isTurnedDown = (error: unknown): error is Error =>
  error instanceof Error && error.name === 'ApiError';

/** Lets work go on among the other events. The app may turn it down with a message, but not crash. */
export function start({ scheduler, trace }: World, app: SimApp, work: Promise<unknown> | undefined) {
  work?.catch((error: unknown) =>
    isTurnedDown(error) ? trace.note(app.name, `says "${error.message}"`) : scheduler.abort(error),
  );
}
