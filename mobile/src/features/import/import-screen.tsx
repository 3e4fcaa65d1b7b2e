import type { ImportReport } from '@pora/core/model/import-report';
import type { ReactNode } from 'react';
import type { LocalFile } from '@/lib/files';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Card, Footnote, InfoRow, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { Screen, ScreenScroll } from '@/features/shell/screen';
import { upload } from '@/lib/api';
import { useOnline } from '@/lib/connectivity';
import { errorText } from '@/lib/error-text';
import { syncNow } from '@/store/planner-store';
import { ReportView, SOURCE_NAMES } from './report-view';

const SOURCES = [
  { source: 'todoist', icon: 'layers-outline', tone: 'danger' },
  { source: 'ticktick', icon: 'checkmark-circle-outline', tone: 'info' },
  { source: 'pora', icon: 'archive-outline', tone: 'action' },
] as const;

type Progress = { step: 'sending' | 'reading' | 'fetching'; share: number };

function Instructions(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {SOURCES.map(({ source, ...look }) => <InfoRow key={source} {...look} label={SOURCE_NAMES[source]} detail={t(`import.how.${source}`)} />)}
      </RowGroup>
      <Footnote>{t('import.previewFirst')}</Footnote>
    </>
  );
}

function ImportSteps(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [progress, setProgress] = useState<Progress>({ step: 'sending', share: 0 });

  const { mutate, data: report, variables, error, isPending } = useMutation({
    async mutationFn({ file, preview }: { file: LocalFile; preview: boolean }) {
      setProgress({ step: 'sending', share: 0 });
      const reply = await upload<ImportReport>(preview ? '/import?preview=1' : '/import', file, {
        timeout: 300_000,
        onUploadProgress: ({ progress: sent = 0 }) => setProgress({ step: sent < 1 ? 'sending' : 'reading', share: sent / 2 }),
      });
      setProgress({ step: 'fetching', share: 0.85 });
      // The import is committed by now, so a failed sync only delays seeing it.
      await syncNow().catch(() => {});
      return reply;
    },
  });

  async function choose(): Promise<void> {
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (picked)
      mutate({ file: { uri: picked.uri, name: picked.name, type: picked.mimeType ?? 'application/octet-stream' }, preview: true });
  }

  if (isPending) {
    const label = t(`import.progress.${progress.step}`);
    return (
      <Card className="gap-3 p-3.5">
        <Text role="status">{label}</Text>
        <ProgressBar label={label} share={progress.share} />
      </Card>
    );
  }
  if (!report) {
    return (
      <>
        {error && <Banner tone="danger" icon="alert-circle-outline" text={errorText(error)} />}
        <Instructions />
        <Button
          icon="document-outline"
          label={t(online ? 'import.choose' : 'common.needsInternet')}
          disabled={!online}
          className="mt-5"
          onPress={choose}
        />
      </>
    );
  }
  const { file, preview } = variables;
  return (
    <>
      {!preview && <Banner tone="done" icon="checkmark-circle" text={t('import.finished')} />}
      <ReportView fileName={file.name} report={report} />
      {preview
        ? <Button label={t('import.confirm')} className="mt-5" onPress={() => mutate({ file, preview: false })} />
        : <Button label={t('import.openLists')} className="mt-5" onPress={() => router.dismissTo('/lists')} />}
      <Button shape="link" label={t('import.chooseAnother')} className="mt-2" onPress={choose} />
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen nested title={t('import.title')}><ScreenScroll><ImportSteps /></ScreenScroll></Screen>;
}
