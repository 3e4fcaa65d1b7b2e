// The web build's second script. It installs the service worker and moves an open page on to a new release.
// It stands apart from the app's bundle, so that a release which cannot start is still replaced by the next.

/** The first load has its records by then. */
const INSTALL_AFTER_MS = 3000;
const CHECK_EVERY_MS = 60 * 60_000;

/** Signing in and importing leave the page for Telegram or a file picker, and go on when the user is back. */
const MID_TASK = /^\/(?:welcome|settings)/;

function hasSomethingToLose(): boolean {
  const fields = [...document.querySelectorAll<HTMLInputElement>('input, textarea')];
  return MID_TASK.test(location.pathname) || document.querySelector('dialog') !== null || fields.some(field => field.value !== '');
}

function followReleases(workers: ServiceWorkerContainer): void {
  let hadWorker = workers.controller !== null;
  let isOutdated = false;

  // It fails while offline, and the next check makes up for that.
  const check = (): void => void workers.register('/sw.js').then(registration => registration.update()).catch(() => {});
  const reloadUnseen = (): void => {
    if (isOutdated && document.hidden && !hasSomethingToLose())
      location.reload();
  };

  workers.addEventListener('controllerchange', () => {
    isOutdated = hadWorker;
    hadWorker = true;
    reloadUnseen();
  });
  document.addEventListener('visibilitychange', () => document.hidden ? reloadUnseen() : check());
  window.addEventListener('load', () => void document.fonts.ready.then(() => setTimeout(check, INSTALL_AFTER_MS)));
  setInterval(check, CHECK_EVERY_MS);
}

if ('serviceWorker' in navigator)
  followReleases(navigator.serviceWorker);
