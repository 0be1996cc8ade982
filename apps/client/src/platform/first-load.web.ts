/** The path of this page's own script, which names its build. */
export const ENTRY_SCRIPT = document.querySelector('script[src*="/entry-"]')?.getAttribute('src') ?? '';

let end: () => void;

/** What the caseload does not need waits for this. `npm run dev` serves everything at once. */
export const firstLoadEnded = new Promise<void>((resolve) => {
  end = resolve;
  if (__DEV__) resolve();
});

export const endFirstLoad = () => end();

/** A server keeps the scripts of one earlier build, so a page left open for longer cannot fetch its own. */
export async function serverHasAnotherBuild(): Promise<boolean> {
  const page = await (await fetch('/', { cache: 'no-store' })).text();
  return page.includes('/web/entry-') && !page.includes(ENTRY_SCRIPT);
}
