import type { Shortcuts } from './shortcuts';

export function listenForShortcuts(shortcuts: Shortcuts): () => void {
  const onKey = (event: KeyboardEvent): void => {
    const action = shortcuts[event.code];
    const isBusy = (event.target as Element).matches('input, textarea') || document.querySelector('dialog') !== null;
    if (action && !isBusy && !event.ctrlKey && !event.metaKey && !event.altKey) {
      event.preventDefault();
      action();
    }
  };
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
