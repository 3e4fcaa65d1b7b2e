import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import type { IconName } from './icon';
import { TextInput, View } from 'react-native';
import { Icon } from './icon';
import { Footnote } from './rows';
import { Text } from './text';
import { useAutoFocus } from './use-auto-focus';

type Props = Omit<TextInputProps, 'children'> & {
  label: string;
  /** Stands in for the label, which is then only the placeholder and what screen readers say. */
  icon?: IconName;
  error?: string;
  /** Goes at the end of the field. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({ label, icon, error, children, ...props }: Props): ReactNode {
  const focus = useAutoFocus(props);
  return (
    <View>
      {!icon && <Text aria-hidden variant="detail" tone="muted" className="mb-1.5 px-1">{label}</Text>}
      <View className={`min-h-12 flex-row items-center gap-2 rounded-2xl border bg-card pl-4 ${error ? 'border-danger' : 'border-outline web:focus-within:border-action'}`}>
        {icon && <Icon name={icon} tone="muted" size={18} />}
        <TextInput
          aria-label={label}
          placeholder={icon && label}
          placeholderTextColorClassName="accent-muted"
          className="min-h-12 min-w-0 flex-1 pr-3 font-regular text-[17px] text-ink web:outline-none"
          {...props}
          {...focus}
        />
        {children}
      </View>
      {error !== undefined && <Footnote tone="danger">{error}</Footnote>}
    </View>
  );
}
