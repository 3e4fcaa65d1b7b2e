import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants/lite';
import type { Tone } from './tones';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { TONES } from './tones';

export const typeScale = tv({
  variants: {
    variant: {
      brand: 'font-bold text-brand tracking-tight',
      title: 'font-bold text-title tracking-tight',
      heading: 'font-bold text-heading tracking-tight',
      lead: 'font-regular text-lead',
      leadStrong: 'font-semibold text-lead',
      prose: 'font-regular text-body',
      body: 'font-medium text-body',
      strong: 'font-semibold text-body',
      detail: 'font-medium text-detail',
      detailStrong: 'font-semibold text-detail',
      label: 'font-semibold text-label tracking-wider uppercase',
      tiny: 'font-semibold text-tiny',
    },
  },
  defaultVariants: { variant: 'body' },
});

export type TextVariant = VariantProps<typeof typeScale>['variant'];

type Props = TextProps & { variant?: TextVariant; tone?: Tone };

export function Text({ variant, tone = 'ink', className = '', ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'tiny' ? 1.2 : 2}
      className={`${typeScale({ variant })} ${TONES[tone].text} web:min-w-0 ${className}`}
      {...props}
    />
  );
}
