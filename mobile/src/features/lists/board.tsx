import type { Status, Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { reorder } from '@pora/core/lists/reorder';
import { STATUSES } from '@pora/core/model/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/button';
import { Chip, ChipStrip } from '@/components/ui/chip';
import { useDropZone, useScroller } from '@/components/ui/drag/use-drop-zone';
import { Card } from '@/components/ui/rows';
import { SectionedList } from '@/components/ui/sectioned-list';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsWide } from '@/components/ui/use-is-wide';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { changeStatus, openTask } from '@/features/tasks/task-actions';
import { PriorityFlag, TaskFacts } from '@/features/tasks/task-facts';
import { taskItem, TaskTitle } from '@/features/tasks/task-row';
import { useFirstFrame } from '@/lib/next-frame';
import { currentPlanner } from '@/store/planner-store';

const COLUMN_PADDING = { paddingHorizontal: 8, paddingBottom: 72 };
const GAP = 12;
/** Long enough to drop on the strip of the next column without the board moving on. */
const PAGE_AFTER_MS = 800;

const BoardCard = taskItem(task => (
  <Touchable
    className="min-h-13 flex-row items-center gap-2 rounded-xl border border-hairline bg-raised px-3 py-2.5"
    onPress={() => openTask(task.id)}
  >
    <View className="flex-1">
      <TaskTitle task={task} />
      <TaskFacts task={task} known="column" />
    </View>
    <PriorityFlag task={task} />
  </Touchable>
));

type ColumnProps = { status: Status; tasks: Task[] };

function dropInto({ status, tasks }: ColumnProps, id: string, gap: number): void {
  const task = currentPlanner().task.get(id);
  if (task)
    changeStatus(task, status, reorder(task, tasks, gap));
}

function Column(column: ColumnProps): ReactNode {
  const { t } = useTranslation();
  const { status, tasks } = column;
  const name = t(`status.${status}`);
  return (
    <Card role="group" aria-label={name} className="flex-1 overflow-hidden">
      <View className="flex-row items-center pr-1 pl-4">
        <Text role="heading" aria-level={2} variant="label" tone="muted" className="flex-1">{`${name} · ${tasks.length}`}</Text>
        <IconButton bare icon="add" tone="action" label={t('board.addTo', { name })} onPress={() => openQuickAdd({ status })} />
      </View>
      <SectionedList
        look="cards"
        sections={[{ key: status, items: tasks, dropLabel: name, onDrop: (id, gap) => dropInto(column, id, gap) }]}
        Item={BoardCard}
        padding={COLUMN_PADDING}
        empty={(
          <Text
            variant="detail"
            tone="muted"
            className="m-1 rounded-xl border border-dashed border-outline p-5 text-center"
          >
            {t('board.empty')}
          </Text>
        )}
      />
    </Card>
  );
}

/** Jumps to its column, and takes a dropped card for it, which saves dragging across the board. */
function ColumnChip({ inView, onPress, ...column }: ColumnProps & { inView: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const zone = useDropZone({ locate: ({ id, zone: bounds }) => ({ marker: { ...bounds, x: 0, y: 0 }, drop: () => dropInto(column, id, 0) }) });
  return (
    <View ref={zone} collapsable={false}>
      <Chip tone={inView ? 'action' : 'muted'} label={`${t(`status.${column.status}`)} ${column.tasks.length}`} onPress={onPress} />
    </View>
  );
}

function ScrollingBoard({ columns }: { columns: ColumnProps[] }): ReactNode {
  const width = Math.min(320, useWindowDimensions().width - 96);
  const scroller = useScroller('x');
  const [inView, setInView] = useState(0);
  const showColumn = (index: number): void => scroller.scrollTo(index * (width + GAP), true);
  const zone = useDropZone({ scroll: { axis: 'x', everyMs: PAGE_AFTER_MS, by: distance => showColumn(inView + Math.sign(distance)) } });
  // The first frame draws only the column that is in view.
  const drawn = useFirstFrame() ? 1 : columns.length;
  return (
    <>
      <ChipStrip>
        {columns.map((column, index) => <ColumnChip key={column.status} {...column} inView={index === inView} onPress={() => showColumn(index)} />)}
      </ChipStrip>
      <View ref={zone} collapsable={false} className="mt-1 flex-1">
        <ScrollView
          {...scroller.props}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: GAP, paddingHorizontal: 20 }}
          onScroll={(event) => {
            scroller.props.onScroll?.(event);
            setInView(Math.round(scroller.offset() / (width + GAP)));
          }}
        >
          {columns.slice(0, drawn).map(column => <View key={column.status} style={{ width }}><Column {...column} /></View>)}
        </ScrollView>
      </View>
    </>
  );
}

export function Board({ tasks }: { tasks: Task[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const columns = STATUSES.map(status => ({ status, tasks: tasks.filter(task => task.status === status) }));
  return (
    <View className={`flex-1 ${isWide ? 'flex-row gap-3 px-5' : ''}`} style={{ paddingBottom: insets.bottom + 12 }}>
      {isWide ? columns.map(column => <Column key={column.status} {...column} />) : <ScrollingBoard columns={columns} />}
    </View>
  );
}
