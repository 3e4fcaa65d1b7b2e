import type { ReactNode } from 'react';
import type { VariantProps } from 'tailwind-variants/lite';
import type { IconName } from './icon';
import type { Tone } from './tones';
import type { TouchableProps } from './touchable';
import { ActivityIndicator } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tones';
import { Touchable } from './touchable';

const frame = tv({
  base: 'flex-row items-center justify-center gap-2',
  variants: {
    shape: {
      block: 'min-h-13 rounded-2xl px-5 py-2',
      pill: 'min-h-11 rounded-full px-5 py-2',
      link: 'min-h-11 min-w-11 rounded-xl px-1',
      smallLink: 'min-h-11 min-w-11 rounded-xl px-1',
    },
  },
});

type Props = TouchableProps & VariantProps<typeof frame> & { label: string; icon?: IconName; tone?: Tone; busy?: boolean };

export function Button({ label, icon, shape = 'block', tone, busy = false, disabled, className = '', ...props }: Props): ReactNode {
  const isLink = shape === 'link' || shape === 'smallLink';
  const colour = tone ?? (isLink ? 'action' : 'filled');
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`${frame({ shape })} ${isLink ? '' : TONES[colour].soft} ${className}`}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden size="small" colorClassName={colour === 'filled' ? 'accent-white' : 'accent-action'} />}
      {icon && !busy && <Icon name={icon} tone={colour} size={shape === 'smallLink' ? 15 : 18} />}
      <Text variant={shape === 'smallLink' ? 'detailStrong' : 'strong'} tone={colour} className="shrink text-center">{label}</Text>
    </Touchable>
  );
}

type IconButtonProps = TouchableProps & { label: string; icon: IconName; tone?: Tone; bare?: boolean };

export function IconButton({ label, icon, tone, bare = false, className = '', ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full ${bare ? '' : 'border border-hairline bg-card'} ${className}`}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
