import type { AgendaEntry } from '@pora/core/calendar/agenda';
import type { Day, Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { agendaFor } from '@pora/core/calendar/agenda';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useDropZone, useScroller } from '@/components/ui/drag/use-drop-zone';
import { EmptyState } from '@/components/ui/empty-state';
import { dayMark, DayNumber, MonthGrid, monthGridDays } from '@/components/ui/month-grid';
import { Card, Row, SectionTitle } from '@/components/ui/rows';
import { SectionedList } from '@/components/ui/sectioned-list';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { useIsWide } from '@/components/ui/use-is-wide';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { LIST_PADDING } from '@/features/shell/screen';
import { openTask } from '@/features/tasks/task-actions';
import { taskItem, TaskRow } from '@/features/tasks/task-row';
import { formatDay, formatTime } from '@/lib/date-text';
import { useToday } from '@/store/clock';
import { useListedPlanner } from '@/store/listed-planner';
import { currentPlanner } from '@/store/planner-store';
import { calendarTone, landingAt } from './calendar-task';
import { TaskStack } from './task-stack';

const AgendaItem = taskItem(task => <TaskRow task={task} known="day" />);
const ForecastItem = taskItem(task => (
  <Row
    icon="repeat-outline"
    tone={calendarTone(task)}
    label={task.title}
    value={task.dueTime ? formatTime(task.dueTime) : undefined}
    onPress={() => openTask(task.id)}
  />
));

/** From this width the day's tasks go beside the month rather than under it. */
const SIDE_BY_SIDE = 1200;

type Selection = { selected: Day; onSelect: (day: Day) => void };
type Props = Selection & { agenda: Map<Day, AgendaEntry[]> };

function Dots({ tasks }: { tasks: Task[] }): ReactNode {
  return (
    <View className="mt-0.5 flex-row gap-0.75">
      {tasks.slice(0, 3).map(task => <View key={task.id} className={`size-1.25 rounded-full ${TONES[calendarTone(task)].solid}`} />)}
    </View>
  );
}

function MonthCard({ selected, onSelect, agenda }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isWide = useIsWide();

  const zone = useDropZone({
    locate({ id, pointer, zone: grid }) {
      const days = monthGridDays(selected);
      const [width, height] = [grid.width / 7, grid.height / (days.length / 7)];
      const [column, row] = [Math.floor(pointer.x / width), Math.floor(pointer.y / height)];
      const [task, dueDate] = [currentPlanner().task.get(id), days[row * 7 + column]];
      return task && dueDate ? landingAt(task, { dueDate, dueTime: task.dueTime }, { x: column * width, y: row * height, width, height }) : undefined;
    },
  });

  function drawDay(day: Day, month: Day): ReactNode {
    const tasks = agenda.get(day) ?? [];
    const label = `${formatDay(day, 'full')}, ${t('task.count', { count: tasks.length })}`;
    const cell = (
      <Touchable
        aria-label={label}
        aria-current={day === selected}
        className={`items-center rounded-xl pt-0.5 ${isWide ? 'absolute inset-0' : 'h-12'}`}
        onPress={() => onSelect(day)}
      >
        <DayNumber day={day} {...dayMark(day, { month, today, selected })} />
        {!isWide && <Dots tasks={tasks} />}
      </Touchable>
    );
    return isWide
      ? (
          <View className="h-30 border-t border-hairline px-0.5 pt-9">
            {cell}
            <TaskStack tasks={tasks} onMore={() => onSelect(day)} />
          </View>
        )
      : cell;
  }

  return <Card className="px-1.5 pt-2.5 pb-1"><MonthGrid ref={zone} month={selected} renderDay={drawDay} /></Card>;
}

function WideMonth(props: Props): ReactNode {
  const scroller = useScroller('y');
  const zone = useDropZone({ scroll: scroller.scroll });
  return (
    <View ref={zone} collapsable={false} className="flex-2">
      <ScrollView {...scroller.props} contentContainerClassName="pb-5 pl-5"><MonthCard {...props} /></ScrollView>
    </View>
  );
}

export function MonthView(selection: Selection): ReactNode {
  const { t } = useTranslation();
  const isBeside = useWindowDimensions().width >= SIDE_BY_SIDE;
  const props = { ...selection, agenda: agendaFor(useListedPlanner(), monthGridDays(selection.selected), useToday()) };
  const tasks = props.agenda.get(props.selected) ?? [];
  const sections = [
    { key: 'due', items: tasks.filter(task => !task.isForecast), draggable: true },
    { key: 'repeats', title: t('calendar.repeats'), items: tasks.filter(task => task.isForecast), Item: ForecastItem },
  ];
  const header = (
    <>
      {!isBeside && <MonthCard {...props} />}
      <SectionTitle title={formatDay(props.selected, 'full')} />
    </>
  );
  const empty = (
    <EmptyState icon="calendar-clear" title={t('calendar.freeDay')}>
      <Button shape="pill" tone="action" label={t('today.empty.plan')} onPress={openQuickAdd} />
    </EmptyState>
  );
  return (
    <View className="flex-1 flex-row">
      {isBeside && <WideMonth {...props} />}
      <SectionedList sections={sections} Item={AgendaItem} padding={LIST_PADDING} header={header} empty={empty} />
    </View>
  );
}
