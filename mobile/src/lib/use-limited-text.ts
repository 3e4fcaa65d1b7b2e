import { useState } from 'react';
import { lengthError } from './length-error';

export type LimitedText = { text: string; setText: (text: string) => void; error: string | undefined };

/** For fields that save themselves: a change that would pass the limit is refused whole, with a message. */
export function useLimitedText(initial: string, limit: number): LimitedText {
  const [state, setState] = useState<{ text: string; error?: string }>({ text: initial });
  return {
    text: state.text,
    error: state.error,
    setText(text) {
      const error = lengthError(text, limit);
      setState(current => ({ text: error ? current.text : text, error }));
    },
  };
}
