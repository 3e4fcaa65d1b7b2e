import type { DayCount } from '@pora/core/stats/period';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useCSSVariable } from 'uniwind';
import { Text } from '@/components/ui/text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { formatDay } from '@/lib/date-text';

const HEIGHT = 170;
/** Room for the number over the tallest bar. */
const HEADROOM = 24;
const EMPTY_BAR = 3;
const BAR_SHARE = 0.68;

/** The last day is today. The bars are only a picture: each day's column over them says its number aloud. */
export function BarChart({ days }: { days: DayCount[] }): ReactNode {
  const { t } = useTranslation();
  const [past, present, empty] = useCSSVariable(['--color-fill', '--color-done', '--color-hairline']).map(String);
  const isWeek = days.length <= 7;
  const hasRoom = useIsWide() || isWeek;
  const most = Math.max(1, ...days.map(each => each.count));
  const peak = days.findIndex(each => each.count === most);
  const last = days.length - 1;
  const share = 100 / days.length;
  const barHeight = (count: number): number => Math.max(EMPTY_BAR, count / most * (HEIGHT - HEADROOM));

  return (
    <View>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        {days.map(({ day, count }, index) => (
          <Rect
            key={day}
            x={`${(index + (1 - BAR_SHARE) / 2) * share}%`}
            y={HEIGHT - barHeight(count)}
            width={`${share * BAR_SHARE}%`}
            height={barHeight(count)}
            rx={Math.min(isWeek ? 7 : 3, barHeight(count) / 2)}
            fill={count === 0 ? empty : index === last ? present : past}
          />
        ))}
      </Svg>
      <View className="absolute inset-x-0 flex-row" style={{ height: HEIGHT }}>
        {days.map(({ day, count }, index) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={t('stats.dayCount', { day: index === last ? t('dates.today') : formatDay(day, 'full'), count })}
            className="flex-1 items-center justify-end"
            style={{ paddingBottom: barHeight(count) + 4 }}
          >
            {count > 0 && (hasRoom || index === peak || index === last) && (
              <Text
                variant={isWeek ? 'detail' : 'tiny'}
                tone="muted"
                maxFontSizeMultiplier={1.2}
                className="w-10 text-center"
              >
                {count}
              </Text>
            )}
          </View>
        ))}
      </View>
      <View aria-hidden className="mt-2 flex-row justify-between">
        {isWeek
          ? days.map(({ day }) => (
              <Text
                key={day}
                variant="detail"
                tone="muted"
                maxFontSizeMultiplier={1.3}
                className="flex-1 text-center"
              >
                {formatDay(day, 'weekdayShort')}
              </Text>
            ))
          : days.filter((_, index) => index % 10 === 0 || index === last).map(({ day }) => <Text key={day} variant="detail" tone="muted" maxFontSizeMultiplier={1.2}>{formatDay(day, 'short')}</Text>)}
      </View>
    </View>
  );
}
