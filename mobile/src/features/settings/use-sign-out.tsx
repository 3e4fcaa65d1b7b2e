import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { api } from '@/lib/api';
import { endSession } from '@/lib/session';
import { syncNow, usePlannerStore } from '@/store/planner-store';

/** Works offline too: a token that could not be revoked is thrown away, and runs out by itself. */
async function signOut(): Promise<void> {
  await api.post('/auth/sign-out', undefined, { timeout: 5000 }).catch(() => {});
  await endSession();
}

/** Signs out unless changes cannot be sent first, and returns how many those are. */
async function signOutIfSynced(): Promise<number> {
  await syncNow().catch(() => {});
  const { unsent } = usePlannerStore.getState();
  if (unsent === 0)
    await signOut();
  return unsent;
}

/** `question` is the sheet that asks about unsent changes, while it is open. */
export function useSignOut(): { start: () => void; busy: boolean; question: ReactNode } {
  const { t } = useTranslation();
  const { mutate, isPending, data: unsent = 0, reset } = useMutation({ mutationFn: signOutIfSynced });
  const question = unsent > 0 && (
    <ConfirmSheet title={t('account.signOutQuestion')} text={t('account.unsentHint', { count: unsent })} onClose={reset}>
      <Button tone="danger" label={t('account.signOutAnyway')} onPress={signOut} />
    </ConfirmSheet>
  );
  return { start: mutate, busy: isPending, question };
}
