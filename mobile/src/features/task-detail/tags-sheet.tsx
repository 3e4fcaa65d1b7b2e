import type { ReactNode } from 'react';
import { smartLists, suggestTags } from '@pora/core/lists/smart-lists';
import { LIMITS } from '@pora/core/model/limits';
import { addTag, removeTag, tagsOf, toTagName } from '@pora/core/tasks/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip, ChipWrap } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { save } from '@/features/shell/save';
import { lengthError } from '@/lib/length-error';
import { usePlanner } from '@/store/planner-store';

export function TagsSheet({ taskId, onClose }: { taskId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const planner = usePlanner(whole => whole);
  const [text, setText] = useState('');
  const tags = tagsOf(planner, taskId);
  const typed = toTagName(text);
  const error = lengthError(typed, LIMITS.tagName);
  const offered = new Set([...suggestTags(smartLists(planner), typed, tags.map(tag => tag.name)), ...typed && !error ? [typed] : []]);

  function add(name: string): boolean {
    const added = name === '' || (!lengthError(name, LIMITS.tagName) && save(addTag(planner, taskId, name)));
    if (added)
      setText('');
    return added;
  }

  return (
    <Sheet
      label={t('tags.title')}
      footer={<Button label={t('common.done')} onPress={() => add(typed) && onClose()} />}
      onClose={() => (error !== undefined || add(typed)) && onClose()}
    >
      <View className="gap-3">
        <TextField
          icon="pricetag-outline"
          label={t('tags.field')}
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={false}
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={() => add(typed)}
        />
        <View className="min-h-22">
          <ChipWrap>
            {tags.map(({ id, name }) => (
              <Chip
                key={id}
                tone="done"
                trailingIcon="close"
                label={`#${name}`}
                aria-label={t('common.remove', { name: `#${name}` })}
                onPress={() => save(removeTag(planner, { taskId, tagId: id }, new Date()))}
              />
            ))}
            {[...offered].map(name => (
              <Chip
                key={name}
                icon="add"
                label={`#${name}`}
                aria-label={t('tags.add', { name })}
                onPress={() => add(name)}
              />
            ))}
          </ChipWrap>
        </View>
      </View>
    </Sheet>
  );
}
