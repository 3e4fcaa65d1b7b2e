import type { Ref, RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

/** Android ignores a request for the keyboard until a sheet's window has the focus, and has no event for that. */
const WINDOW_FOCUS_MS = 150;

type Focus = { autoFocus?: boolean; ref?: Ref<TextInput | null> };

/** The `autoFocus` and `ref` to give a `TextInput` in place of these, so that the keyboard opens inside a sheet too. */
export function useAutoFocus({ autoFocus = false, ref }: Focus): { autoFocus: boolean; ref: RefObject<TextInput | null> } {
  const input = useRef<TextInput>(null);
  const isLate = autoFocus && Platform.OS === 'android';
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  useEffect(() => {
    const timer = isLate ? setTimeout(() => input.current?.focus(), WINDOW_FOCUS_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isLate]);
  return { autoFocus: autoFocus && !isLate, ref: input };
}
