/** Actions by `KeyboardEvent.code`, which is the same key in every layout. */
export type Shortcuts = Partial<Record<string, () => void>>;

/** Phones have no keys to listen to. */
export function listenForShortcuts(_shortcuts: Shortcuts): () => void {
  return () => {};
}
