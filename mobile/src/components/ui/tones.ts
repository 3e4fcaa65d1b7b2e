/** A colour with a meaning. Class names are spelled out so that Tailwind finds them. */
export const TONES = {
  ink: { text: 'text-ink', soft: 'bg-raised', solid: 'bg-ink', border: 'border-outline' },
  muted: { text: 'text-muted', soft: 'bg-raised', solid: 'bg-muted', border: 'border-outline' },
  action: { text: 'text-action', soft: 'bg-action-soft', solid: 'bg-action', border: 'border-action' },
  done: { text: 'text-done', soft: 'bg-done-soft', solid: 'bg-done', border: 'border-done' },
  danger: { text: 'text-danger', soft: 'bg-danger-soft', solid: 'bg-danger', border: 'border-danger' },
  warn: { text: 'text-warn', soft: 'bg-warn-soft', solid: 'bg-warn', border: 'border-warn' },
  info: { text: 'text-info', soft: 'bg-info-soft', solid: 'bg-info', border: 'border-info' },
  pink: { text: 'text-pink', soft: 'bg-pink-soft', solid: 'bg-pink', border: 'border-pink' },
  green: { text: 'text-green', soft: 'bg-green-soft', solid: 'bg-green', border: 'border-green' },
  /** White on the violet fill. */
  filled: { text: 'text-white', soft: 'bg-fill', solid: 'bg-fill', border: 'border-fill' },
  /** The page's colour on the text's. */
  inverse: { text: 'text-page', soft: 'bg-ink', solid: 'bg-page', border: 'border-ink' },
} as const;

export type Tone = keyof typeof TONES;
