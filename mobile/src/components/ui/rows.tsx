import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { IconName } from './icon';
import type { Tone } from './tones';
import type { TouchableProps } from './touchable';
import { Children, Fragment, isValidElement } from 'react';
import { View } from 'react-native';
import { Icon, IconTile } from './icon';
import { SwitchTrack } from './switch';
import { Text } from './text';
import { Touchable } from './touchable';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`rounded-2xl border border-hairline bg-card ${className}`} {...props} />;
}

/** Begins where the text of the row under it does. */
function Divider({ above }: { above?: ReactElement<Partial<RowContent>> }): ReactNode {
  const isBare = above?.type === ChoiceRow && !above.props.icon;
  return <View className={`h-px bg-hairline ${isBare ? 'ml-3.5' : 'ml-13'}`} />;
}

/** A card of rows with a line between each two. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children).filter(isValidElement<Partial<RowContent>>).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider above={row} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's share of a `RowGroup`, for lists that draw only the rows in view. */
export function RowSlice({ first, last, children }: { first: boolean; last: boolean; children: ReactNode }): ReactNode {
  return (
    <View className={`border-x border-hairline bg-card ${first ? 'rounded-t-2xl border-t' : ''} ${last ? 'rounded-b-2xl border-b' : ''}`}>
      {!first && <Divider />}
      {children}
    </View>
  );
}

export type RowContent = { label: string; icon?: IconName; tone?: Tone; labelTone?: Tone; detail?: string; value?: string; valueTone?: Tone };

const ROW = 'min-h-13 flex-row items-center gap-3 rounded-2xl px-3.5 py-2';

function RowBody({ label, icon, tone, labelTone, detail, value, valueTone = 'muted' }: RowContent): ReactNode {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone={labelTone} className="shrink">{label}</Text>
          {value !== undefined && <Text variant="detail" tone={valueTone} numberOfLines={2} className="shrink">{value}</Text>}
        </View>
        {detail !== undefined && <Text variant="detail" tone="muted">{detail}</Text>}
      </View>
    </>
  );
}

/** A row that only shows something. Its children, such as a button, go at its end. */
export function InfoRow({ children, ...content }: RowContent & { children?: ReactNode }): ReactNode {
  return (
    <View className={ROW}>
      <RowBody {...content} />
      {children}
    </View>
  );
}

/** A row that opens something. Children replace its chevron. */
export function Row({ label, icon, tone, labelTone, detail, value, valueTone, children, className = '', ...props }: RowContent & TouchableProps): ReactNode {
  return (
    <Touchable aria-label={[label, value, detail].filter(Boolean).join(', ')} className={`${ROW} web:hover:bg-raised ${className}`} {...props}>
      <RowBody {...{ label, icon, tone, labelTone, detail, value, valueTone }} />
      {children ?? <Icon name="chevron-forward" tone="muted" size={16} />}
    </Touchable>
  );
}

export function SwitchRow({ on, onChange, ...content }: RowContent & { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  return <Row role="switch" aria-checked={on} onPress={() => onChange(!on)} {...content}><SwitchTrack on={on} /></Row>;
}

export function ChoiceRow({ checked, role = 'radio', ...props }: RowContent & TouchableProps & { checked: boolean }): ReactNode {
  return <Row role={role} aria-checked={checked} {...props}><View className="w-5">{checked && <Icon name="checkmark" tone="action" />}</View></Row>;
}

export function SectionTitle({ title, tone = 'muted', children }: { title: string; tone?: Tone; children?: ReactNode }): ReactNode {
  return (
    <View className="mt-2 -mb-1 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 pl-1">
      <Text role="heading" aria-level={2} variant="label" tone={tone} className="shrink py-2">{title}</Text>
      {children}
    </View>
  );
}

export function Footnote({ children, tone = 'muted' }: { children: string; tone?: Tone }): ReactNode {
  return <Text variant="detail" tone={tone} role={tone === 'danger' ? 'alert' : undefined} className="px-1 pt-2">{children}</Text>;
}
