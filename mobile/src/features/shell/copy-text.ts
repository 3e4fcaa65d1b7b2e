import { setStringAsync } from 'expo-clipboard';
import { showFailure, showToast } from '@/components/ui/toast';
import { i18n } from '@/lib/i18n';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text))
    showToast(i18n.t('common.copied'));
  else
    showFailure(i18n.t('errors.unknown'));
}
