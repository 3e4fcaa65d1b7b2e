/** To reach a focused field in a sheet that is still sliding in, a browser scrolls the sheet's frame and leaves it so. */
function undoFrameScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && target.scrollTop !== 0 && getComputedStyle(target).overflowY === 'hidden')
    target.scrollTop = 0;
}

/** `onNavigated` is called on the browser's Back and Forward. Returns the function that stops. */
export function guardOverlay(onNavigated: () => void): () => void {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('scroll', event => undoFrameScroll(event), options);
  window.addEventListener('popstate', onNavigated, options);
  return () => listening.abort();
}
