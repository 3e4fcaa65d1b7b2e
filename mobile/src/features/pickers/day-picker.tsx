import type { Day } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { dayMark, DayNumber, MonthPager } from '@/components/ui/month-grid';
import { Touchable } from '@/components/ui/touchable';
import { formatDay } from '@/lib/date-text';
import { useToday } from '@/store/clock';

type Props = { value: Day | null; earliest?: Day; onChange: (day: Day) => void };

export function DayPicker({ value, earliest, onChange }: Props): ReactNode {
  const today = useToday();
  return (
    <MonthPager
      month={value ?? earliest ?? today}
      renderDay={(day, month) => (
        <Touchable
          role="radio"
          aria-checked={day === value}
          aria-label={formatDay(day, 'fullWithYear')}
          disabled={day < (earliest ?? day)}
          className="min-h-11 items-center justify-center rounded-xl"
          onPress={() => onChange(day)}
        >
          <DayNumber day={day} {...dayMark(day, { month, today, selected: value })} />
        </Touchable>
      )}
    />
  );
}
