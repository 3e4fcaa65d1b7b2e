import type { ErrorReply } from '@pora/core/model/api';
import { isAxiosError } from 'axios';
import { InsecureServerError } from './api';
import { useOnline } from './connectivity';
import { i18n } from './i18n';

/** What to tell the user about a failed call, in their language. */
export function errorText(error: unknown): string {
  if (!useOnline.getState())
    return i18n.t('common.needsInternet');
  if (error instanceof InsecureServerError)
    return i18n.t('errors.insecure_server');
  const unknown = i18n.t('errors.unknown');
  if (!isAxiosError<Partial<ErrorReply> | undefined>(error))
    return unknown;
  const refusal = error.response?.data?.error;
  return refusal ? i18n.t(`errors.${refusal.code}`, { replace: refusal.details, defaultValue: unknown }) : i18n.t('errors.network');
}
