import type { ReactNode } from 'react';
import type { SignIn } from './use-sign-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { QrCode } from '@/components/ui/qr-code';
import { Footnote, SectionTitle } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useFeatures } from '@/lib/queries';

function MailForm({ signIn }: { signIn: SignIn }): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  const address = email.trim();
  const send = (): void => void signIn.requestLink(address).then(() => setSentTo(address), () => setSentTo(undefined));
  return (
    <>
      <SectionTitle title={t('welcome.byMail')} />
      <TextField
        icon="mail-outline"
        label={t('welcome.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        value={email}
        error={signIn.failure}
        onChangeText={setEmail}
        onSubmitEditing={send}
      />
      <Button tone="action" label={t('welcome.sendLink')} disabled={address === ''} busy={signIn.requesting} className="mt-3" onPress={send} />
      <Footnote tone={sentTo ? 'done' : 'muted'}>{sentTo ? t('welcome.mailSent', { address: sentTo }) : t('welcome.mailNotKept')}</Footnote>
    </>
  );
}

export function OtherDeviceSheet({ signIn, onClose }: { signIn: SignIn; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mail } = useFeatures();
  const retry = { label: t('common.retry'), onPress: () => void signIn.requestLink().catch(() => {}) };
  return (
    <Sheet label={t('welcome.otherDevice')} onClose={onClose}>
      {signIn.botUrl === undefined ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={signIn.failure ?? t('common.loading')}
          actions={[retry]}
        />
      ) : (
        <>
          <View className="items-center gap-4 py-2">
            <QrCode label={t('welcome.qr')} text={signIn.botUrl} />
            <Text variant="prose" tone="muted" className="text-center">{t('welcome.scan')}</Text>
          </View>
          {mail && <MailForm signIn={signIn} />}
        </>
      )}
    </Sheet>
  );
}
