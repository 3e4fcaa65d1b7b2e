import type { Category } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { liveCategories } from '@pora/core/lists/categories';
import { LIMITS } from '@pora/core/model/limits';
import { CATEGORY_KINDS } from '@pora/core/model/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile } from '@/components/ui/icon';
import { RowGroup, SectionTitle } from '@/components/ui/rows';
import { Segmented } from '@/components/ui/segmented';
import { SheetRow } from '@/components/ui/sheet-row';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { NamedRecordSheet } from '@/features/pickers/named-record-sheet';
import { PositionRow } from '@/features/pickers/position-row';
import { usePlanner } from '@/store/planner-store';
import { DeleteListSheet } from './delete-list-sheet';
import { LIST_COLOURS, LIST_ICONS, listIcon, listTone } from './list-look';

type Look = Pick<Category, 'kind' | 'color' | 'icon'>;
type PickerProps = { look: Look; onChange: (look: Partial<Look>) => void };

const COLOUR_NAMES = Object.keys(LIST_COLOURS) as (keyof typeof LIST_COLOURS)[];

function ColourPicker({ look, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('lists.colour')} className="flex-row">
      {COLOUR_NAMES.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === look.color}
          aria-label={t(`lists.colours.${color}`)}
          className="h-11 flex-1 items-center justify-center rounded-full"
          onPress={() => onChange({ color })}
        >
          <View className={`size-8 items-center justify-center rounded-full ${TONES[LIST_COLOURS[color]].solid}`}>
            {color === look.color && <Icon name="checkmark" tone="inverse" size={18} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

function IconPicker({ look, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('lists.icon')} className="flex-row flex-wrap">
      {[null, ...LIST_ICONS].map(icon => (
        <Touchable
          key={icon}
          role="radio"
          aria-checked={icon === look.icon}
          aria-label={t(`lists.icons.${icon ?? 'plain'}`)}
          className="h-12 w-1/5 items-center justify-center rounded-xl"
          onPress={() => onChange({ icon })}
        >
          <View className={`rounded-2xl border-2 p-0.5 ${icon === look.icon ? TONES[listTone(look)].border : 'border-transparent'}`}>
            <IconTile name={listIcon({ ...look, icon, isInbox: false })} tone={icon === look.icon ? listTone(look) : 'muted'} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** Makes a list of `kind`, or changes `list`. */
export function ListEditor({ list, kind = 'tasks', onClose }: { list?: Category; kind?: Category['kind']; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const lists = usePlanner(liveCategories);
  const siblings = lists.filter(other => other.kind === list?.kind && !other.isInbox);
  const fresh: Look = { kind, icon: null, color: COLOUR_NAMES[lists.length % COLOUR_NAMES.length] ?? 'violet' };
  return (
    <NamedRecordSheet
      entity="category"
      record={list}
      defaults={fresh}
      label={t(list ? 'lists.edit' : 'lists.new')}
      nameLimit={LIMITS.categoryName}
      onClose={onClose}
    >
      {(look, change) => (
        <>
          <SectionTitle title={t('lists.kindLabel')} />
          <Segmented
            label={t('lists.kindLabel')}
            options={CATEGORY_KINDS.map(value => ({ value, label: t(`lists.kind.${value}`) }))}
            value={look.kind}
            onChange={next => change({ kind: next })}
          />
          <SectionTitle title={t('lists.colour')} />
          <ColourPicker look={look} onChange={change} />
          <SectionTitle title={t('lists.icon')} />
          <IconPicker look={look} onChange={change} />
          {list && (
            <RowGroup className="mt-4">
              {siblings.length > 1 && <PositionRow record={list} siblings={siblings} />}
              <SheetRow icon="trash-outline" tone="danger" labelTone="danger" label={t('lists.delete')}>
                {close => <DeleteListSheet list={list} onClose={close} />}
              </SheetRow>
            </RowGroup>
          )}
        </>
      )}
    </NamedRecordSheet>
  );
}
