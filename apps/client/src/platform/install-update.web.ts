export const canInstallUpdate = (): boolean => true;

const hasSettled = ({ state }: ServiceWorker) => state === 'activated' || state === 'redundant';

/** On a slow network a reload falls back on the service worker's build, so that is renewed first. */
async function renewServiceWorker() {
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting ?? registration?.active;
  while (worker && !hasSettled(worker)) {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
}

export async function installUpdate(): Promise<void> {
  if ('serviceWorker' in navigator) {
    await renewServiceWorker().catch((cause: unknown) => {
      throw new Error('Can’t get the update. Check your connection and try again.', { cause });
    });
  }
  location.reload();
}
