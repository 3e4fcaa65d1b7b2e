import type { ReactNode } from 'react';
import { fold } from '@pora/core/text/fold';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { SheetRow } from '@/components/ui/sheet-row';
import { TextField } from '@/components/ui/text-field';
import { useServerAction } from '@/features/shell/use-server-action';
import { api } from '@/lib/api';
import { endSession } from '@/lib/session';
import { dropUnsentChanges } from '@/lib/storage/device-storage';
import { useSignOut } from './use-sign-out';

async function deleteAccount(): Promise<void> {
  await api.delete('/account', { timeout: 60_000 });
  dropUnsentChanges();
  await endSession();
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const deletion = useServerAction(deleteAccount);
  const word = t('account.deleteWord');
  return (
    <ConfirmSheet title={t('account.deleteQuestion')} text={t('account.deleteHint')} onClose={onClose}>
      <TextField label={t('account.typeWord', { word })} autoCapitalize="characters" autoCorrect={false} value={typed} onChangeText={setTyped} />
      <Button
        tone="danger"
        label={t('account.deleteForGood')}
        disabled={fold(typed.trim()) !== fold(word)}
        busy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </ConfirmSheet>
  );
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <>
      <RowGroup>
        <Row icon="phone-portrait-outline" tone="info" label={t('devices.title')} onPress={() => router.push('/settings/devices')} />
        <Row icon="log-out-outline" tone="muted" label={t('account.signOut')} disabled={signOut.busy} onPress={signOut.start} />
        <SheetRow icon="trash-outline" tone="danger" labelTone="danger" label={t('account.delete')}>
          {close => <DeleteAccountSheet onClose={close} />}
        </SheetRow>
      </RowGroup>
      {signOut.question}
    </>
  );
}
