import type { Translate } from '../../lib/i18n';
import type { resources } from '../../translations';

type Sentences = typeof resources.en.translation.import;

export type Refusals = Sentences['refusal'];
export type NoticeCode = keyof Sentences['notice'];
/** The words that an import writes into titles and notes. */
export type Labels = Sentences['label'];

export const labelsIn = (t: Translate): Labels => t('import.label', { returnObjects: true });

/** As plain text, where the translator would escape the values for Telegram's HTML. */
export function refusalIn(t: Translate, { reason, values }: { reason: keyof Refusals; values: object }): string {
  return t(`import.refusal.${reason}`, { replace: values, interpolation: { escapeValue: false } });
}
