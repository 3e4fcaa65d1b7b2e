import type { FieldsOf } from '@pora/core/model/changes';
import type { ReactNode } from 'react';
import { LIMITS } from '@pora/core/model/limits';
import { addTitles } from '@pora/core/tasks/edit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { GrowingInput } from '@/components/ui/growing-input';
import { Icon } from '@/components/ui/icon';
import { Footnote } from '@/components/ui/rows';
import { save } from '@/features/shell/save';
import { newId } from '@/lib/device';
import { lengthError } from '@/lib/length-error';
import { useCheckedText } from '@/lib/use-checked-text';
import { useOnLeave } from '@/lib/use-on-leave';

const titlesIn = (text: string): string[] => text.split('\n').map(line => line.trim()).filter(Boolean);

/**
 * Enter adds the item and leaves the field ready for the next. Pasted lines become an item each,
 * and what is left in the field when it goes away is added too.
 */
export function AddItemField({ label, fields }: { label: string; fields: FieldsOf<'task'> }): ReactNode {
  const { t } = useTranslation();
  const { text, setText, error } = useCheckedText('', typed => titlesIn(typed).map(title => lengthError(title, LIMITS.title)).find(Boolean));
  const titles = titlesIn(text);
  const add = (): void => {
    if (titles.length > 0 && save(addTitles(titles, fields, { now: new Date(), newId })))
      setText('');
  };
  useOnLeave(add);
  return (
    <View className="min-h-13 justify-center py-1 pr-2.5">
      <View className="flex-row items-center">
        <View className="w-13 items-center"><Icon name="add" tone="action" size={22} /></View>
        <View className="flex-1"><GrowingInput label={label} placeholder={label} value={text} onChangeText={setText} onSubmit={add} /></View>
        {titles.length > 0 && <Button shape="link" label={t('common.add')} onPress={add} />}
      </View>
      {error !== undefined && <View className="pb-2 pl-12"><Footnote tone="danger">{error}</Footnote></View>}
    </View>
  );
}
