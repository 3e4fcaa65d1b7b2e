import type { Day, Task } from '@pora/core/model/records';
import type { Repeat } from '@pora/core/tasks/repeat-rule';
import type { ReactNode } from 'react';
import { editTask } from '@pora/core/tasks/edit';
import { monthlyChoices, patternFrom, setRepeat } from '@pora/core/tasks/repeat-choices';
import { upcomingOccurrences } from '@pora/core/tasks/repeat-dates';
import { MAX_EVERY, parseRepeat } from '@pora/core/tasks/repeat-rule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { WeekdayPicker } from '@/components/ui/option-grid';
import { ChoiceRow, RowGroup, SwitchRow } from '@/components/ui/rows';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { SheetRow } from '@/components/ui/sheet-row';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { DayPicker } from '@/features/pickers/day-picker';
import { save } from '@/features/shell/save';
import { frequencyText, monthDayText, repeatText } from '@/features/tasks/task-text';
import { capitalised, formatDay, shortDay } from '@/lib/date-text';
import { useToday } from '@/store/clock';

const UNITS = ['never', 'daily', 'weekly', 'monthly', 'yearly'] as const;

type OptionsProps = { repeat: Repeat; due: Day; onChange: (repeat: Repeat) => void };

function EndSheet({ repeat, due, onChange, onClose }: OptionsProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const pick = (until: Day | null): void => {
    onChange({ ...repeat, until });
    onClose();
  };
  return (
    <Sheet label={t('repeat.ends')} footer={<Button tone="ink" label={t('repeat.neverEnds')} onPress={() => pick(null)} />} onClose={onClose}>
      <DayPicker value={repeat.until} earliest={due} onChange={pick} />
    </Sheet>
  );
}

function RepeatOptions({ repeat, due, onChange }: OptionsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const step = (by: number): void => onChange({ ...repeat, every: Math.min(MAX_EVERY, Math.max(1, repeat.every + by)) });
  return (
    <>
      <Stepper lessLabel={t('repeat.moreOften')} moreLabel={t('repeat.lessOften')} onStep={step}>
        <Text variant="leadStrong">{frequencyText(repeat)}</Text>
      </Stepper>
      {repeat.unit === 'weekly' && <WeekdayPicker value={repeat.weekdays} onChange={weekdays => onChange({ ...repeat, weekdays })} />}
      {repeat.unit === 'monthly' && !repeat.fromDone && (
        <RowGroup role="radiogroup" aria-label={t('repeat.dayOfMonth')}>
          {[...new Map([...monthlyChoices(due), repeat.on].map(on => [monthDayText(on), on]))].map(([text, on]) => (
            <ChoiceRow key={text} label={capitalised(text)} checked={text === monthDayText(repeat.on)} onPress={() => onChange({ ...repeat, on })} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <SwitchRow
          icon="checkmark-done-outline"
          tone="done"
          label={t('repeat.fromDone')}
          on={repeat.fromDone}
          onChange={fromDone => onChange({ ...repeat, fromDone })}
        />
        <SheetRow
          icon="stop-circle-outline"
          tone="danger"
          label={t('repeat.ends')}
          value={repeat.until === null ? t('repeat.neverEnds') : shortDay(repeat.until, today)}
        >
          {close => <EndSheet repeat={repeat} due={due} onChange={onChange} onClose={close} />}
        </SheetRow>
      </RowGroup>
    </>
  );
}

export function RepeatSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [ownDeadline] = useState(task.dueDate);
  const due = ownDeadline ?? today;
  const repeat = task.repeatRule === null ? null : parseRepeat(task.repeatRule);
  // A task that came without a deadline keeps taking it from the rule while the rule is being made.
  const change = (next: Repeat): void => void save(setRepeat({ ...task, dueDate: ownDeadline }, next, today));
  const pickUnit = (unit: typeof UNITS[number]): void => {
    if (unit === 'never')
      save(editTask(task.id, { repeatRule: null, ...ownDeadline === null && { dueDate: null } }));
    else if (unit !== repeat?.unit)
      change({ ...patternFrom(unit, due), every: 1, fromDone: repeat?.fromDone ?? false, until: repeat?.until ?? null });
  };
  const next = repeat && upcomingOccurrences(repeat, { due: task.dueDate ?? today, today }, 3)
    .map(day => `${formatDay(day, 'weekdayShort')} ${shortDay(day, today)}`)
    .join(' · ');

  return (
    <Sheet label={t('repeat.title')} footer={<Button label={t('common.done')} onPress={onClose} />} onClose={onClose}>
      <View className="gap-3">
        <Segmented
          label={t('repeat.title')}
          options={UNITS.map(value => ({ value, label: t(`repeat.unit.${value}`) }))}
          value={repeat?.unit ?? 'never'}
          onChange={pickUnit}
        />
        {repeat && (
          <>
            <RepeatOptions repeat={repeat} due={due} onChange={change} />
            <View aria-live="polite" className="gap-0.5 rounded-2xl bg-action-soft p-3.5">
              <Text variant="strong" tone="action">{repeatText(task.repeatRule)}</Text>
              <Text variant="detail">{next ? t('repeat.next', { days: next }) : t('repeat.noNext')}</Text>
            </View>
          </>
        )}
      </View>
    </Sheet>
  );
}
