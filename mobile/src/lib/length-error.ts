import { lengthOf } from '@pora/core/model/limits';
import { i18n } from './i18n';

/** What to say about text that is over its limit. */
export function lengthError(text: string, limit: number): string | undefined {
  const length = lengthOf(text);
  return length > limit ? i18n.t('common.tooLong', { length, limit }) : undefined;
}
