import type { Priority, Status, Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { PRIORITIES, STATUSES } from '@pora/core/model/records';
import { searchIndex, searchTasks } from '@pora/core/search/search-tasks';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { ChipStrip, ToggleChip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionTitle } from '@/components/ui/rows';
import { SectionedList } from '@/components/ui/sectioned-list';
import { TextField } from '@/components/ui/text-field';
import { LIST_PADDING, Screen } from '@/features/shell/screen';
import { FullTaskItem } from '@/features/tasks/task-row';
import { useFrameLater } from '@/lib/next-frame';
import { toggled } from '@/lib/toggled';
import { useListedPlanner } from '@/store/listed-planner';

type Filters = { statuses: Status[]; priorities: Priority[] };

/** After the screen has been drawn, and before anyone can type. */
const INDEX_AFTER_MS = 80;
/** The text goes into the address, for a reload to find, once typing pauses. */
const ADDRESS_AFTER_MS = 500;

const Results = memo(({ found, subject }: { found: Task[]; subject: string }): ReactNode =>
  <SectionedList sections={[{ key: 'found', items: found }]} subject={subject} Item={FullTaskItem} padding={LIST_PADDING} />);

/** The filters come as children, so that typing does not redraw them. */
function SearchBox({ filters, children }: { filters: Filters; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const planner = useListedPlanner();
  const navigation = useNavigation<{ setParams: (params: { q: string }) => void }>();
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const [text, setText] = useState(String(q));
  useEffect(() => {
    const timer = setTimeout(() => text === q || navigation.setParams({ q: text }), ADDRESS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation, q, text]);
  useEffect(() => {
    const timer = setTimeout(searchIndex, INDEX_AFTER_MS, planner);
    return () => clearTimeout(timer);
  }, [planner]);

  const isAsked = text.trim() !== '' || filters.statuses.length + filters.priorities.length > 0;
  const answer = useMemo(() => ({
    found: isAsked ? searchTasks(planner, { text, ...filters }) : [],
    subject: JSON.stringify([text, filters]),
  }), [isAsked, planner, text, filters]);
  // The count follows each key at once. The rows come in the next frame.
  const listed = useFrameLater(answer);
  return (
    <>
      <View className="px-5 pb-1">
        <TextField
          autoFocus
          icon="search-outline"
          label={t('search.field')}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        >
          {text !== '' && <IconButton bare icon="close-circle" tone="muted" label={t('search.clear')} onPress={() => setText('')} />}
        </TextField>
      </View>
      {children}
      {answer.found.length > 0
        ? <View aria-live="polite" className="px-5"><SectionTitle title={t('search.found', { count: answer.found.length })} /></View>
        : (
            <EmptyState
              icon="search"
              tone={isAsked ? 'muted' : 'action'}
              title={t(isAsked ? 'search.nothing' : 'search.prompt')}
              hint={isAsked ? t('search.nothingHint') : undefined}
            />
          )}
      <Results {...answer.found.length > 0 ? listed : answer} />
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<Filters>({ statuses: [], priorities: [] });
  const { statuses, priorities } = filters;
  return (
    <Screen nested title={t('search.title')}>
      <SearchBox filters={filters}>
        <ChipStrip>
          {STATUSES.map(status => (
            <ToggleChip
              key={status}
              label={t(`status.${status}`)}
              checked={statuses.includes(status)}
              onPress={() => setFilters({ priorities, statuses: toggled(statuses, status) })}
            />
          ))}
          {PRIORITIES.map(priority => (
            <ToggleChip
              key={priority}
              icon="flag-outline"
              label={t(`priority.${priority}`)}
              checked={priorities.includes(priority)}
              onPress={() => setFilters({ statuses, priorities: toggled(priorities, priority) })}
            />
          ))}
        </ChipStrip>
      </SearchBox>
    </Screen>
  );
}
