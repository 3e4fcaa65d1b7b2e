import type { Day } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { WeekDay } from './week-view';
import { BLOCK_MINUTES, layOutDay, slotAt } from '@pora/core/calendar/day-layout';
import { minutesOf, timeFrom } from '@pora/core/time/days';
import { memo, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useDropZone, useScroller } from '@/components/ui/drag/use-drop-zone';
import { Text } from '@/components/ui/text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { openQuickAdd } from '@/features/quick-add/quick-add-state';
import { formatHour } from '@/lib/date-text';
import { device } from '@/lib/device';
import { useClock } from '@/store/clock';
import { currentPlanner } from '@/store/planner-store';
import { CalendarTask, landingAt, MoreTasks } from './calendar-task';
import { columnAt, GUTTER } from './week-geometry';

const HOUR_HEIGHT = 52;
/** Room for the label of midnight. */
const TOP = 10;
const TAP_SLOT_MINUTES = 30;

const heightOf = (minutes: number): number => minutes / 60 * HOUR_HEIGHT;
const minutesAt = (y: number): number => y / HOUR_HEIGHT * 60;

const HourLines = memo((): ReactNode => Array.from({ length: 24 }, (_, hour) => (
  <View key={hour} aria-hidden className="border-t border-hairline" style={{ height: HOUR_HEIGHT, marginLeft: GUTTER }}>
    <Text variant="tiny" tone="muted" className="absolute -top-2 pr-1.5 text-right select-none" style={{ left: -GUTTER, width: GUTTER }}>
      {device.uses24Hours ? timeFrom(hour * 60) : formatHour(hour)}
    </Text>
  </View>
)));

function NowLine({ week }: { week: WeekDay[] }): ReactNode {
  const now = useClock();
  return week.some(({ day }) => day === now.day)
    && <View pointerEvents="none" className="absolute inset-x-0 h-0.5 bg-danger" style={{ top: heightOf(minutesOf(now.time)) - 1 }} />;
}

function DayColumn({ day, tasks, onMore }: WeekDay & { onMore: () => void }): ReactNode {
  const slots = useRef<View>(null);
  const isWide = useIsWide();
  const blocks = layOutDay(tasks, isWide ? 4 : 3);
  const height = heightOf(BLOCK_MINUTES);
  const addAt = ({ nativeEvent }: GestureResponderEvent): void => {
    const minutes = minutesAt(nativeEvent.pageY - (slots.current?.getBoundingClientRect().y ?? 0));
    openQuickAdd({ dueDate: day, dueTime: slotAt(minutes - minutes % TAP_SLOT_MINUTES, null) });
  };
  return (
    <View className="flex-1 border-l border-hairline">
      <Pressable ref={slots} aria-hidden tabIndex={-1} testID={`slots-${day}`} className="absolute inset-0 web:outline-none" onPress={addAt} />
      {blocks.map(({ task, minutes, lane, lanes, hidden }) => (
        <View key={task.id} className="absolute" style={{ top: heightOf(minutes), height, left: `${100 * lane / lanes}%`, width: `${100 / lanes}%` }}>
          {hidden > 0 ? <MoreTasks count={hidden} onPress={onMore} /> : (
            <CalendarTask
              task={task}
              lines={3}
              sideways={lanes > (isWide ? 3 : 1) ? height : undefined}
            />
          )}
        </View>
      ))}
    </View>
  );
}

/** The working day, or the hours around now if that is outside it. */
function openingOffset(): number {
  const hour = Math.floor(minutesOf(useClock.getState().time) / 60);
  return HOUR_HEIGHT * (hour < 18 ? Math.min(8, Math.max(6, hour)) : hour - 6);
}

export function HourGrid({ week, onOpenDay }: { week: WeekDay[]; onOpenDay: (day: Day) => void }): ReactNode {
  const { t } = useTranslation();
  const scroller = useScroller('y');
  const scrollToOpening = useEffectEvent(() => scroller.scrollTo(openingOffset()));
  useLayoutEffect(() => scrollToOpening(), []);

  const zone = useDropZone({
    scroll: scroller.scroll,
    locate({ id, pointer, card, zone: { width } }) {
      const { index, ...column } = columnAt(pointer.x, width);
      const [task, dueDate] = [currentPlanner().task.get(id), week[index]?.day];
      if (!task || !dueDate)
        return undefined;
      const midnight = TOP - scroller.offset();
      const dueTime = slotAt(minutesAt(card.y - midnight), task.dueTime);
      return landingAt(task, { dueDate, dueTime }, { ...column, y: midnight + heightOf(minutesOf(dueTime)), height: heightOf(BLOCK_MINUTES) });
    },
  });

  return (
    <View ref={zone} collapsable={false} className="flex-1">
      <ScrollView
        {...scroller.props}
        tabIndex={0}
        role="group"
        aria-label={t('calendar.hours')}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: TOP, paddingBottom: 128 }}
      >
        <View>
          <HourLines />
          <View className="absolute inset-y-0 right-0 flex-row" style={{ left: GUTTER }}>
            <NowLine week={week} />
            {week.map((each, index) => <DayColumn key={index} {...each} onMore={() => onOpenDay(each.day)} />)}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
