import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { save } from '@/features/shell/save';
import { newId } from '@/lib/device';
import { lengthError } from '@/lib/length-error';
import { useOnLeave } from '@/lib/use-on-leave';

type Props<Fields> = {
  entity: 'category' | 'habit';
  /** Left out to make a new one. */
  record: (NoInfer<Fields> & { id: string; name: string }) | undefined;
  defaults: Fields;
  label: string;
  nameLimit: number;
  onClose: () => void;
  /** Draws the controls for every field but the name. */
  children: (fields: Fields, change: (fields: Partial<Fields>) => void) => ReactNode;
};

/** The form of a list or a habit. A new one is saved by its button; one that exists is saved as it is changed. */
export function NamedRecordSheet<Fields extends object>({ entity, record, defaults, label, nameLimit, onClose, children }: Props<Fields>): ReactNode {
  const { t } = useTranslation();
  const [unsaved, setUnsaved] = useState(defaults);
  const [typed, setTyped] = useState<string>();
  const [asking, setAsking] = useState(false);
  const text = typed ?? record?.name ?? '';
  const name = text.trim();
  const error = lengthError(name, nameLimit);
  const isValid = name !== '' && error === undefined;

  function change(fields: Partial<Fields>): void {
    if (record)
      save([{ entity, id: record.id, fields }]);
    else
      setUnsaved({ ...unsaved, ...fields });
  }

  function store(): boolean {
    return isValid && (name === record?.name || save([{ entity, id: record?.id ?? newId(), fields: record ? { name } : { ...unsaved, name } }]));
  }

  function dismiss(): void {
    if (name === '' || (record && store()))
      onClose();
    else
      setAsking(true);
  }

  useOnLeave(() => record && store());

  const finish = (): void => void (store() && onClose());
  return (
    <Sheet
      label={label}
      footer={<Button label={t(record ? 'common.done' : 'common.create')} disabled={!isValid} onPress={finish} />}
      onClose={dismiss}
    >
      <TextField
        label={t('common.name')}
        autoFocus={!record}
        value={text}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={finish}
        onBlur={record && store}
      />
      {children(record ?? unsaved, change)}
      {asking && (
        <ConfirmSheet title={t('common.discardQuestion')} text={t('common.discardHint')} onClose={() => setAsking(false)}>
          <Button tone="danger" label={t('common.discard')} onPress={onClose} />
        </ConfirmSheet>
      )}
    </Sheet>
  );
}
