import type { Day, Status, Time } from '@pora/core/model/records';
import { create } from 'zustand';

/** What a new task takes from the place where Quick Add was opened, unless its text says otherwise. */
export type Preset = { categoryId?: string; tag?: string; dueDate?: Day | null; dueTime?: Time | null; status?: Status };

export const useQuickAdd = create<{ ofScreen: Preset; open?: Preset }>(() => ({ ofScreen: {} }));

export function openQuickAdd(preset: Preset = {}): void {
  useQuickAdd.setState(({ ofScreen }) => ({ open: { ...ofScreen, ...preset } }));
}

export function closeQuickAdd(): void {
  useQuickAdd.setState({ open: undefined });
}
