import { useState } from 'react';

type CheckedText = { text: string; setText: (text: string) => void; error: string | undefined };

/** For fields that save themselves: a change that `check` has a message for is refused whole. */
export function useCheckedText(initial: string, check: (text: string) => string | undefined): CheckedText {
  const [state, setState] = useState<{ text: string; error?: string }>({ text: initial });
  return {
    text: state.text,
    error: state.error,
    setText(text) {
      const error = check(text);
      setState(current => ({ text: error ? current.text : text, error }));
    },
  };
}
