import type { Task } from '@pora/core/model/records';
import type { ReactNode } from 'react';
import { LIMITS } from '@pora/core/model/limits';
import { editTask } from '@pora/core/tasks/edit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { GrowingInput } from '@/components/ui/growing-input';
import { Footnote } from '@/components/ui/rows';
import { save } from '@/features/shell/save';
import { lengthError } from '@/lib/length-error';
import { useCheckedText } from '@/lib/use-checked-text';
import { useOnLeave } from '@/lib/use-on-leave';

const PAUSE_MS = 500;

/** A task's title or notes, saved when typing pauses and when the field or the app is left. */
export function AutosavedText({ task, field }: { task: Task; field: 'title' | 'notes' }): ReactNode {
  const { t } = useTranslation();
  const stored = task[field];
  const isTitle = field === 'title';
  const { text, setText, error } = useCheckedText(stored, typed => lengthError(typed, LIMITS[field]));
  const value = isTitle ? text.replace(/\s+/g, ' ').trim() : text;
  const unsaved = useRef(false);
  const beforeTyping = useRef(stored);

  function flush(): void {
    if (unsaved.current && (value !== '' || !isTitle))
      unsaved.current = value !== stored && !save(editTask(task.id, { [field]: value }));
  }

  /** A title that is left empty goes back to what it was, not to the last letter that a pause happened to save. */
  function leave(): void {
    if (!isTitle || value !== '') {
      beforeTyping.current = value;
      return flush();
    }
    unsaved.current = false;
    setText(beforeTyping.current);
    if (beforeTyping.current !== stored)
      save(editTask(task.id, { title: beforeTyping.current }));
  }

  const flushLatest = useEffectEvent(flush);
  useEffect(() => {
    const timer = setTimeout(() => flushLatest(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => flushLatest());
    return () => leaving.remove();
  }, []);
  useOnLeave(leave);

  // An edit from another device shows at once, unless it would replace something being typed here.
  const showStored = useEffectEvent(() => !unsaved.current && value !== stored && setText(stored));
  useEffect(() => void showStored(), [stored]);

  function type(typed: string): void {
    unsaved.current = true;
    setText(typed);
  }

  return (
    <>
      <GrowingInput
        variant={isTitle ? 'heading' : 'prose'}
        label={t(`task.${field}`)}
        placeholder={t(`task.${field}`)}
        value={text}
        onChangeText={type}
        onSubmit={isTitle ? Keyboard.dismiss : undefined}
        onBlur={leave}
      />
      {error !== undefined && <Footnote tone="danger">{error}</Footnote>}
    </>
  );
}
