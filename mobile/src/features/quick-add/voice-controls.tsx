import type { ReactNode } from 'react';
import type { Voice } from './use-voice';
import { twoDigits } from '@pora/core/time/days';
import { useAudioRecorderState } from 'expo-audio';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/lib/connectivity';
import { useFeatures } from '@/lib/queries';
import { LONGEST_RECORDING_MS } from './use-voice';

/** Quieter than this many decibels below full scale shows as silence. */
const METER_RANGE_DB = 60;

function clockText(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

export function MicrophoneButton({ voice }: { voice: Voice }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  return useFeatures().voice && (
    <>
      {!online && <Text variant="tiny" tone="muted" className="max-w-16 text-right">{t('common.needsInternet')}</Text>}
      <IconButton icon="mic-outline" label={t('voice.start')} disabled={!online || voice.state === 'starting'} onPress={voice.start} />
    </>
  );
}

export function MicrophoneDenied(): ReactNode {
  const { t } = useTranslation();
  return Platform.OS === 'web'
    ? <Banner icon="mic-off-outline" text={t('voice.deniedInBrowser')} />
    : (
        <Banner
          icon="mic-off-outline"
          text={t('voice.deniedOnPhone')}
          actions={[{ label: t('settings.title'), onPress: () => void openSettings() }]}
        />
      );
}

function Meter({ recorder }: Pick<Voice, 'recorder'>): ReactNode {
  const { t } = useTranslation();
  const { durationMillis, metering = -METER_RANGE_DB } = useAudioRecorderState(recorder, 100);
  return (
    <View className="flex-1 gap-1.5">
      <Text role="timer" variant="detailStrong" tone="danger">{`● ${clockText(durationMillis)} / ${clockText(LONGEST_RECORDING_MS)}`}</Text>
      <ProgressBar label={t('voice.level')} share={Math.min(1, Math.max(0, 1 + metering / METER_RANGE_DB))} />
    </View>
  );
}

export function VoiceBar({ voice }: { voice: Voice }): ReactNode {
  const { t } = useTranslation();
  return voice.state === 'recording'
    ? (
        <View className="flex-row items-center gap-3">
          <IconButton icon="trash-outline" label={t('voice.discard')} onPress={voice.cancel} />
          <Meter recorder={voice.recorder} />
          <Button shape="pill" icon="stop" label={t('voice.stop')} onPress={voice.finish} />
        </View>
      )
    : (
        <View role="status" className="min-h-11 flex-row items-center justify-center gap-3">
          <ActivityIndicator aria-hidden colorClassName="accent-action" />
          <Text tone="muted">{t('voice.transcribing')}</Text>
        </View>
      );
}
