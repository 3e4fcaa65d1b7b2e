import type { ReactNode } from 'react';
import { taskStreak } from '@pora/core/stats/completions';
import { periodStats } from '@pora/core/stats/period';
import { plusDays } from '@pora/core/time/days';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Figures } from '@/components/ui/figures';
import { Card, SectionTitle } from '@/components/ui/rows';
import { Segmented } from '@/components/ui/segmented';
import { SummaryCard } from '@/features/assistant/summary-card';
import { useAiEnabled } from '@/features/assistant/use-assistant';
import { Screen, ScreenScroll } from '@/features/shell/screen';
import { dayRange } from '@/lib/date-text';
import { useToday } from '@/store/clock';
import { useListedPlanner } from '@/store/listed-planner';
import { BarChart } from './bar-chart';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const planner = useListedPlanner();
  const aiEnabled = useAiEnabled();
  const [length, setLength] = useState(7);
  const { days, completed, onTimeRate } = periodStats(planner, today, length);
  return (
    <Screen
      title={t('stats.title')}
      subtitle={dayRange(plusDays(today, 1 - length), today, today)}
      switcher={(
        <Segmented
          label={t('stats.period')}
          options={[7, 30].map(count => ({ value: count, label: t('span.days', { count }) }))}
          value={length}
          onChange={setLength}
        />
      )}
    >
      <ScreenScroll>
        <Figures figures={[
          { label: t('stats.completed'), value: completed },
          { label: t('stats.onTime'), value: onTimeRate === null ? '–' : `${Math.round(onTimeRate * 100)}%`, tone: 'done' },
          { label: t('stats.streak'), value: taskStreak(planner, today), tone: 'warn' },
        ]}
        />
        <SectionTitle title={t('stats.perDay')} />
        <Card className="p-3.5">
          {completed > 0 ? <BarChart days={days} /> : (
            <EmptyState icon="stats-chart" title={t('stats.empty')}>
              <Button shape="pill" tone="action" label={t('failure.goToToday')} onPress={() => router.navigate('/')} />
            </EmptyState>
          )}
        </Card>
        {aiEnabled && <SummaryCard />}
      </ScreenScroll>
    </Screen>
  );
}
