import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { Landing, Point, Rect } from './drag/drag-state';
import type { Tone } from './tones';
import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useFirstFrame } from '@/lib/next-frame';
import { Draggable } from './drag/draggable';
import { nearestGap } from './drag/nearest-gap';
import { useDropZone } from './drag/use-drop-zone';
import { RowSlice, SectionTitle } from './rows';
import { WebListCell } from './web-list-cell';

export type Section = {
  key: string;
  title?: string;
  tone?: Tone;
  /** Goes at the end of the title's line. A section with one is shown even while it has no items. */
  action?: ReactNode;
  items: readonly { id: string }[];
  /** In place of the list's own. */
  Item?: ItemView;
  draggable?: boolean;
  /** Something was dropped into the gap before `items[gap]`. */
  onDrop?: (id: string, gap: number) => void;
  /** Shown over the place where a drop would land. */
  dropLabel?: string;
};

/** Draws the record with this id, and keeps itself up to date. */
export type ItemView = (props: { id: string }) => ReactNode;

type Props = {
  sections: readonly Section[];
  Item: ItemView;
  /** Rows share one card in each section; cards are drawn as they are. */
  look?: 'rows' | 'cards';
  columns?: number;
  padding: { paddingHorizontal: number; paddingBottom: number };
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** The list returns to its top whenever this changes. */
  subject?: string;
};

/** A section's title has the position -1. */
type Entry = { key: string; section: Section; position: number };

/** FlashList would otherwise scroll to follow a row that was dragged away from the top. */
const KEEP_OFFSET = { disabled: true };
const FIRST_FRAME_ENTRIES = 6;

function flatten(sections: readonly Section[]): Entry[] {
  const entries: Entry[] = [];
  for (const section of sections) {
    if (section.title !== undefined && (section.items.length > 0 || section.action))
      entries.push({ key: section.key, section, position: -1 });
    section.items.forEach(({ id }, position) => entries.push({ key: id, section, position }));
  }
  return entries;
}

type CellProps = Pick<Props, 'Item' | 'look'> & { id: string; draggable: boolean; first: boolean; last: boolean };

const Cell = memo(({ Item, id, look, draggable, first, last }: CellProps): ReactNode => {
  const item = draggable ? <Draggable id={id} className="grow"><Item id={id} /></Draggable> : <Item id={id} />;
  return look === 'cards' ? <View className="grow p-1">{item}</View> : <RowSlice first={first} last={last}>{item}</RowSlice>;
});

/** Draws only the items in view. Inside a `DragArea`, it scrolls at its edges and takes drops between items. */
export function SectionedList({ sections, Item, look = 'rows', columns = 1, padding, header, footer, empty, subject }: Props): ReactNode {
  const list = useRef<FlashListRef<Entry>>(null);
  // `useTranslation` is too slow to call in every row, so a new language redraws the whole list.
  const { language } = useTranslation().i18n;
  const isFirstFrame = useFirstFrame();
  const entries = flatten(sections).slice(0, isFirstFrame ? FIRST_FRAME_ENTRIES : undefined);
  const scrolled = (): number => list.current?.getAbsoluteLastScrollOffset() ?? 0;
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  function locate({ id, pointer, zone }: { id: string; pointer: Point; zone: Rect }): Landing | undefined {
    const section = entries.find(entry => entry.key === id)?.section ?? sections[0];
    const view = list.current;
    if (!section?.onDrop || !view)
      return undefined;
    const corner = { x: padding.paddingHorizontal, y: view.getFirstItemOffset() - scrolled() };
    if (section.items.length === 0)
      return { marker: { ...corner, width: zone.width - 2 * corner.x, height: 0 }, label: section.dropLabel, drop: () => section.onDrop?.(id, 0) };

    const { startIndex, endIndex } = view.computeVisibleIndices();
    const cells = entries.slice(startIndex, endIndex + 1).flatMap(({ section: own, position }, offset) => {
      const cell = own === section && position >= 0 && view.getLayout(startIndex + offset);
      return cell ? [{ position, x: corner.x + cell.x, y: corner.y + cell.y, width: cell.width, height: cell.height }] : [];
    });
    const gap = nearestGap(cells, pointer, columns > 1);
    return gap && { marker: gap.line, label: section.dropLabel, drop: () => section.onDrop?.(id, (cells[0]?.position ?? 0) + gap.index) };
  }

  const zone = useDropZone({
    locate,
    scroll: { axis: 'y', by: distance => list.current?.scrollToOffset({ offset: Math.max(0, scrolled() + distance), animated: false }) },
  });

  return (
    <View ref={zone} collapsable={false} className="flex-1">
      <FlashList
        key={language}
        ref={list}
        data={entries}
        numColumns={columns}
        drawDistance={150}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.position < 0 ? 'title' : 'item'}
        renderItem={({ item: { key, section, position } }) => position < 0
          ? <SectionTitle title={section.title ?? ''} tone={section.tone}>{section.action}</SectionTitle>
          : (
              <Cell
                Item={section.Item ?? Item}
                id={key}
                look={look}
                draggable={section.draggable ?? section.onDrop !== undefined}
                first={position === 0}
                last={position === section.items.length - 1}
              />
            )}
        CellRendererComponent={Platform.OS === 'web' ? WebListCell : undefined}
        ListHeaderComponent={header}
        ListFooterComponent={isFirstFrame ? undefined : footer}
        ListEmptyComponent={empty}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
