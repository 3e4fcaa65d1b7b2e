import type { FieldsOf } from '@pora/core/model/changes';
import type { ReactNode } from 'react';
import { LIMITS } from '@pora/core/model/limits';
import { editTask } from '@pora/core/tasks/edit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { GrowingInput } from '@/components/ui/growing-input';
import { Icon } from '@/components/ui/icon';
import { Footnote } from '@/components/ui/rows';
import { save } from '@/features/shell/save';
import { newId } from '@/lib/device';
import { useLimitedText } from '@/lib/use-limited-text';
import { useOnUnmount } from '@/lib/use-on-unmount';

/** Enter adds the item and leaves the field ready for the next. What is left in it when it goes away is added too. */
export function AddItemField({ label, fields }: { label: string; fields: FieldsOf<'task'> }): ReactNode {
  const { t } = useTranslation();
  const { text, setText, error } = useLimitedText('', LIMITS.title);
  const title = text.replace(/\s+/g, ' ').trim();
  const add = (): void => {
    if (title !== '' && save(editTask(newId(), { ...fields, title })))
      setText('');
  };
  useOnUnmount(add);
  return (
    <View className="min-h-13 justify-center py-1 pr-2.5">
      <View className="flex-row items-center">
        <View className="w-13 items-center"><Icon name="add" tone="action" size={22} /></View>
        <View className="flex-1"><GrowingInput label={label} placeholder={label} value={text} onChangeText={setText} onSubmit={add} /></View>
        {title !== '' && <Button shape="link" label={t('common.add')} onPress={add} />}
      </View>
      {error !== undefined && <View className="pb-2 pl-12"><Footnote tone="danger">{error}</Footnote></View>}
    </View>
  );
}
