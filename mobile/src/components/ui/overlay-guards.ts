/** On a phone, `Modal` handles Back by itself. */
export function guardOverlay(_onNavigated: () => void): () => void {
  return () => {};
}
