import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import type { TextVariant } from './text';
import type { Tone } from './tones';
import { Text, TextInput } from 'react-native';
import { typeScale } from './text';
import { TONES } from './tones';
import { useAutoFocus } from './use-auto-focus';

/** A run of the text, tinted if it has a tone. The runs in order spell the value. */
export type Run = { text: string; start: number; tone?: Tone };

export type GrowingInputProps = Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'onBlur'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Called on Enter, which then adds no line. */
  onSubmit?: () => void;
  runs?: Run[];
  variant?: TextVariant;
  ref?: Ref<TextInput>;
};

/** A borderless field that is as tall as its text. */
export function GrowingInput({ label, value, runs, variant, onSubmit, ...props }: GrowingInputProps): ReactNode {
  const focus = useAutoFocus(props);
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      aria-label={label}
      value={runs ? undefined : value}
      submitBehavior={onSubmit ? 'submit' : 'newline'}
      returnKeyType={onSubmit ? 'done' : 'default'}
      maxFontSizeMultiplier={2}
      placeholderTextColorClassName="accent-muted"
      cursorColorClassName="accent-action"
      className={`min-h-11 px-0 py-2.5 text-ink ${typeScale({ variant })}`}
      onSubmitEditing={() => onSubmit?.()}
      {...props}
      {...focus}
    >
      {runs?.map(({ text, start, tone }) => <Text key={start} className={tone && `${TONES[tone].text} ${TONES[tone].soft}`}>{text}</Text>)}
    </TextInput>
  );
}
