import type { ImportReport } from '@pora/core/model/import-report';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/chip';
import { Figures } from '@/components/ui/figures';
import { Footnote, InfoRow, RowGroup, SectionTitle } from '@/components/ui/rows';

export const SOURCE_NAMES: Record<ImportReport['source'], string> = { todoist: 'Todoist', ticktick: 'TickTick', pora: 'Pora' };

const COUNTED = ['tasks', 'lists', 'tags', 'subtasks', 'completed', 'habits'] as const;

export function ReportView({ fileName, report }: { fileName: string; report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const { source, counts, alreadyImported, notices } = report;
  return (
    <>
      <RowGroup><InfoRow icon="document-text-outline" label={fileName} detail={SOURCE_NAMES[source]} /></RowGroup>
      <SectionTitle title={t('import.new')} />
      <Figures figures={COUNTED.filter(name => name === 'tasks' || counts[name] > 0).map(name => ({ label: t(`import.counts.${name}`), value: counts[name] }))} />
      {alreadyImported > 0 && <Footnote>{t('import.already', { count: alreadyImported })}</Footnote>}
      {notices.length > 0 && (
        <>
          <SectionTitle title={t('import.adjusted')} />
          <RowGroup>
            {notices.map(({ code, count, message, examples }) => (
              <InfoRow
                key={code}
                icon="information-circle-outline"
                tone="warn"
                label={message}
                detail={examples.join(' · ') || undefined}
              >
                <Pill label={String(count)} />
              </InfoRow>
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
