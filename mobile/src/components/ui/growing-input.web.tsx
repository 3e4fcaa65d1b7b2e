import type { ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import type { GrowingInputProps } from './growing-input';
import { useEffect, useLayoutEffect } from 'react';
import { Text, TextInput, View } from 'react-native';
import { typeScale } from './text';
import { TONES } from './tones';
import { useAutoFocus } from './use-auto-focus';

/** A textarea neither grows nor tints words, so a copy of the text under it gives it its height and colours. */
export function GrowingInput({ label, value, runs, variant, onSubmit, ...props }: GrowingInputProps): ReactNode {
  const focus = useAutoFocus(props);
  // A textarea that opens with text would have its caret before that text.
  useLayoutEffect(() => {
    const area = focus.ref.current as HTMLTextAreaElement | null;
    area?.setSelectionRange(area.value.length, area.value.length);
  }, [focus.ref]);

  // A field that empties on Enter has just had a row added above it.
  useEffect(() => {
    if (value === '' && focus.ref.current?.isFocused())
      document.activeElement?.scrollIntoView({ block: 'nearest' });
  }, [focus.ref, value]);

  const text = `py-2.5 ${typeScale({ variant })}`;
  const submitOnEnter = (event: TextInputKeyPressEvent): void => {
    const { key, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (onSubmit && key === 'Enter' && !isComposing) {
      event.preventDefault();
      onSubmit();
    }
  };
  return (
    <View className="min-h-11">
      <Text aria-hidden className={`${text} text-ink select-none ${runs && value ? '' : 'invisible'}`}>
        {value === '' ? props.placeholder : runs?.map(run => (
          <Text key={run.start} className={run.tone && `rounded-md ${TONES[run.tone].text} ${TONES[run.tone].soft}`}>{run.text}</Text>
        )) ?? value}
        {'\u200B'}
      </Text>
      <TextInput
        multiline
        aria-label={label}
        value={value}
        enterKeyHint={onSubmit && 'done'}
        placeholderTextColorClassName="accent-muted"
        className={`absolute inset-0 resize-none overflow-hidden caret-action outline-none ${text} ${runs ? 'text-transparent' : 'text-ink'}`}
        onKeyPress={submitOnEnter}
        {...props}
        {...focus}
      />
    </View>
  );
}
