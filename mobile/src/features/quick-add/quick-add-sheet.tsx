import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { Preset } from './quick-add-state';
import type { Draft } from './use-draft';
import type { Run } from '@/components/ui/growing-input';
import { LIMITS } from '@pora/core/model/limits';
import { addTask } from '@pora/core/tasks/edit';
import { inboxOf } from '@pora/core/tasks/queries';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { GrowingInput } from '@/components/ui/growing-input';
import { Overlay } from '@/components/ui/overlay';
import { Footnote } from '@/components/ui/rows';
import { showToast } from '@/components/ui/toast';
import { listIcon, listName } from '@/features/lists/list-look';
import { ListSheet } from '@/features/pickers/list-sheet';
import { save } from '@/features/shell/save';
import { heldText } from '@/features/tasks/quiet-hours-text';
import { openTask } from '@/features/tasks/task-actions';
import { PRIORITY_TONES } from '@/features/tasks/task-text';
import { deadlineText } from '@/lib/date-text';
import { newId } from '@/lib/device';
import { lengthError } from '@/lib/length-error';
import { useOnLeave } from '@/lib/use-on-leave';
import { useToday } from '@/store/clock';
import { currentPlanner, usePlanner } from '@/store/planner-store';
import { DraftChips, TagSuggestions } from './draft-chips';
import { closeQuickAdd, useQuickAdd } from './quick-add-state';
import { useDraft } from './use-draft';
import { useVoice } from './use-voice';
import { MicrophoneButton, MicrophoneDenied, VoiceBar } from './voice-controls';

/** The line, with the words that were understood tinted like their chips. */
function tintedRuns({ text, matches, task }: Draft): Run[] {
  const tones = { deadline: 'action', repeat: 'action', tag: 'done', priority: PRIORITY_TONES[task.priority], filler: undefined } as const;
  let position = 0;
  const runs = matches.flatMap(({ kind, start, end }): Run[] => {
    const plain = { start: position, text: text.slice(position, start) };
    position = end;
    return [plain, { start, text: text.slice(start, end), tone: tones[kind] }];
  });
  return [...runs, { start: position, text: text.slice(position) }].filter(run => run.text !== '');
}

/** Not a bottom sheet: it has to be there, with the keyboard, in the frame after the tap. */
function Panel({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={t('quickAdd.title')} onClose={onClose}>
      <View pointerEvents="box-none" className="flex-1 items-center justify-end wide:justify-start" style={{ paddingTop: insets.top + 24 }}>
        <View
          className="w-full shrink rounded-t-3xl border border-hairline bg-card pt-3 wide:mt-32 wide:max-w-xl wide:rounded-3xl"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {children}
        </View>
      </View>
    </Overlay>
  );
}

function QuickAddForm({ preset }: { preset: Preset }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const input = useRef<TextInput>(null);
  const draft = useDraft(preset);
  const { text, setText, task, pick } = draft;
  const list = usePlanner(planner => planner.category.get(task.categoryId) ?? inboxOf(planner));
  const held = usePlanner(planner => heldText(planner, task));
  const [pickingList, setPickingList] = useState(false);
  // A moment later, once a picker that was above the field has gone.
  const refocus = (): void => void setTimeout(() => input.current?.focus());
  const voice = useVoice((heard) => {
    setText(`${text} ${heard}`.trim());
    refocus();
  });

  const longTag = task.tags.find(tag => lengthError(tag, LIMITS.tagName));
  const error = longTag ? t('tags.tooLong', { limit: LIMITS.tagName }) : lengthError(task.title, LIMITS.title);
  const canSave = task.title !== '' && error === undefined;

  function submit(): void {
    const id = newId();
    if (!canSave || !save(addTask(currentPlanner(), { id, ...task, status: preset.status })))
      return;
    setText('');
    const where = task.dueDate === null ? listName(list) : `${listName(list)} · ${deadlineText(task, today)}`;
    showToast(t('quickAdd.added', { where }), { label: t('common.open'), onPress: () => openTask(id) });
    closeQuickAdd();
  }

  function closeListSheet(): void {
    setPickingList(false);
    refocus();
  }

  /** Speech is not thrown away by a stray tap: the first ends the recording, and none counts until its text is in. */
  function dismiss(): void {
    if (voice.state === 'recording')
      voice.finish();
    else if (voice.state !== 'transcribing')
      closeQuickAdd();
  }

  return (
    <Panel onClose={dismiss}>
      <ScrollView keyboardShouldPersistTaps="always" className="shrink grow-0" contentContainerClassName="px-5 pb-1">
        <GrowingInput
          ref={input}
          autoFocus
          variant="lead"
          label={t('quickAdd.field')}
          placeholder={t('quickAdd.placeholder')}
          value={text}
          runs={tintedRuns(draft)}
          onChangeText={setText}
          onSubmit={submit}
        />
        <TagSuggestions draft={draft} refocus={refocus} />
        <DraftChips draft={draft} refocus={refocus} />
      </ScrollView>
      <View className="px-5">
        {error !== undefined && <Footnote tone="danger">{error}</Footnote>}
        {task.title === '' && text.trim() !== '' && <Footnote>{t('quickAdd.needsTitle')}</Footnote>}
        {held !== undefined && (
          <Banner
            tone="info"
            icon="moon-outline"
            text={held}
            actions={[{ label: t('reminders.sendAnyway'), onPress: () => pick({ ignoreQuietHours: true }) }]}
          />
        )}
        {voice.state === 'denied' && <MicrophoneDenied />}
        {voice.state === 'recording' || voice.state === 'transcribing' ? <VoiceBar voice={voice} /> : (
          <View className="flex-row flex-wrap items-center justify-end gap-x-2">
            <View className="min-w-24 flex-1 flex-row">
              <Chip
                icon={`${listIcon(list)}-outline`}
                trailingIcon="chevron-down"
                label={listName(list)}
                aria-label={`${t('task.list')}, ${listName(list)}`}
                onPress={() => setPickingList(true)}
              />
            </View>
            <MicrophoneButton voice={voice} />
            <Button shape="pill" label={t('common.save')} disabled={!canSave} onPress={submit} />
          </View>
        )}
      </View>
      {pickingList && <ListSheet value={list.id} onChange={categoryId => pick({ categoryId })} onClose={closeListSheet} />}
    </Panel>
  );
}

export function QuickAddHost(): ReactNode {
  const preset = useQuickAdd(state => state.open);
  useOnLeave(closeQuickAdd);
  return preset && <QuickAddForm preset={preset} />;
}
