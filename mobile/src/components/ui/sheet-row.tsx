import type { ReactNode } from 'react';
import type { RowContent } from './rows';
import { useState } from 'react';
import { Row } from './rows';

/** A row that opens the sheet which its child function draws. */
export function SheetRow({ children, ...content }: RowContent & { children: (close: () => void) => ReactNode }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row onPress={() => setOpen(true)} {...content} />
      {open && children(() => setOpen(false))}
    </>
  );
}
