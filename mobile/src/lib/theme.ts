import type { Theme } from '@pora/core/model/records';
import { Uniwind } from 'uniwind';
import { values } from './storage/values';

/** Remembered on the device too, so that the first frame has it before the user's records are read. */
export function applyTheme(theme: Theme = values.get('theme') ?? 'system'): void {
  values.set('theme', theme);
  Uniwind.setTheme(theme);
}
