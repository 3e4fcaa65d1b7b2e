import type { ReactNode } from 'react';
import type { OverlayProps } from './top-layer';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

/** A phone's keyboard shrinks the window, and the sheet follows a moment later. */
function keepFocusInSight(): void {
  setTimeout(() => document.activeElement?.scrollIntoView({ block: 'nearest' }), 300);
}

/** The dialog's first child opens it, so that it is open by the time a later one asks for the focus. */
function Opener({ onClose, isRoute }: Pick<OverlayProps, 'onClose' | 'isRoute'>): ReactNode {
  const marker = useRef<HTMLSpanElement>(null);
  const close = useEffectEvent((event: Event) => {
    event.preventDefault();
    onClose();
  });
  useLayoutEffect(() => {
    const dialog = marker.current?.parentElement as HTMLDialogElement;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    dialog.showModal();
    dialog.addEventListener('keydown', event => event.key === 'Escape' && !event.isComposing && close(event), options);
    dialog.addEventListener('cancel', event => close(event), options);
    // A browser may refuse to let a dialog stay open, though its owner is asking a question first.
    dialog.addEventListener('close', () => dialog.show(), options);
    window.addEventListener('resize', () => keepFocusInSight(), { signal: listening.signal });
    if (!isRoute)
      window.addEventListener('popstate', event => close(event), options);
    return () => {
      listening.abort();
      dialog.close();
    };
  }, [isRoute]);
  return <span ref={marker} hidden />;
}

/** The browser's own dialog, which holds the focus, hides the rest from screen readers and hears a phone's Back. */
export function TopLayer({ label, children, ...opener }: OverlayProps): ReactNode {
  return createPortal(
    <dialog aria-label={label} className="fixed inset-0 flex size-full max-h-none max-w-none flex-col overflow-clip bg-transparent backdrop:hidden">
      <Opener {...opener} />
      {children}
    </dialog>,
    document.body,
  );
}
