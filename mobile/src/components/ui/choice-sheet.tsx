import type { ReactNode } from 'react';
import type { RowContent } from './rows';
import { ChoiceRow, RowGroup } from './rows';
import { Sheet } from './sheet';

export type PickerProps<Value> = { value: Value; onChange: (value: Value) => void; onClose: () => void };

type Props<Value> = PickerProps<Value> & { label: string; choices: readonly (RowContent & { id: Value })[] };

/** Picking a row reports it and closes the sheet. */
export function ChoiceSheet<Value extends string | number>({ label, choices, value, onChange, onClose }: Props<Value>): ReactNode {
  const pick = (picked: Value): void => {
    if (picked !== value)
      onChange(picked);
    onClose();
  };
  return (
    <Sheet label={label} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={label}>
        {choices.map(({ id, ...content }) => <ChoiceRow key={id} checked={id === value} onPress={() => pick(id)} {...content} />)}
      </RowGroup>
    </Sheet>
  );
}
