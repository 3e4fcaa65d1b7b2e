import type { ReactNode } from 'react';
import { LANGUAGES } from '@pora/core/model/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/chip';
import { Logo } from '@/components/ui/logo';
import { Card } from '@/components/ui/rows';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/lib/connectivity';
import { formatTime } from '@/lib/date-text';
import { applyLanguage, currentLanguage } from '@/lib/i18n';
import { openLink } from '@/lib/open-link';
import { OtherDeviceSheet } from './other-device-sheet';
import { useSignIn } from './use-sign-in';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: value.toUpperCase() }));

function Introduction(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center py-6">
      <Logo size={96} />
      <Text role="heading" aria-level={1} variant="brand" className="mt-4">Pora</Text>
      <Text variant="lead" tone="muted" className="text-center">{t('welcome.tagline')}</Text>
      <Card aria-hidden className="mt-8 w-full max-w-76 gap-0.5 p-3.5">
        <Text variant="detail" tone="action">{`Pora · ${formatTime('09:00')}`}</Text>
        <Text>{t('welcome.exampleReminder')}</Text>
        <View className="mt-2.5 flex-row flex-wrap gap-2">
          <Pill tone="done" icon="checkmark" label={t('welcome.exampleDone')} />
          <Pill tone="action" icon="alarm-outline" label={t('welcome.exampleSnooze')} />
        </View>
      </Card>
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const signIn = useSignIn();
  const [showsQr, setShowsQr] = useState(false);

  // `signIn.failure` shows why a link did not come.
  const link = async (): Promise<string> => signIn.botUrl ?? signIn.requestLink();
  const openTelegram = (): void => void openLink(link()).catch(() => {});
  const showQr = (): void => void link().then(() => setShowsQr(true), () => {});

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="bg-page"
      contentContainerClassName="grow justify-center"
      contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View role="main" className="w-full max-w-md grow self-center p-5 wide:max-h-200">
        <View className="self-end">
          <Segmented label={t('settings.language')} options={LANGUAGE_OPTIONS} value={currentLanguage()} onChange={applyLanguage} />
        </View>
        <Introduction />
        {!online && <Banner icon="cloud-offline-outline" text={t('welcome.offline')} />}
        {online && signIn.failure !== undefined && !signIn.botUrl && <Banner tone="danger" icon="alert-circle-outline" text={signIn.failure} />}
        {online && signIn.botUrl !== undefined && (
          <Banner
            tone="action"
            icon="chatbubble-ellipses-outline"
            text={t('welcome.waiting')}
            actions={[{ label: t('common.cancel'), onPress: signIn.cancel }]}
          />
        )}
        <Button
          icon="paper-plane"
          label={t(signIn.botUrl ? 'welcome.openAgain' : 'welcome.signIn')}
          disabled={!online}
          busy={signIn.requesting}
          onPress={openTelegram}
        />
        <Button shape="link" label={t('welcome.otherDevice')} disabled={!online} className="mt-2" onPress={showQr} />
        <Text variant="detail" tone="muted" className="py-2 text-center">{t('welcome.free')}</Text>
      </View>
      {showsQr && <OtherDeviceSheet signIn={signIn} onClose={() => setShowsQr(false)} />}
    </ScrollView>
  );
}
