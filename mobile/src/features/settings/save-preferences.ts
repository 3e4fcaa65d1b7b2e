import type { FieldsOf } from '@pora/core/model/changes';
import { userOf } from '@pora/core/model/planner';
import { save } from '@/features/shell/save';
import { currentPlanner } from '@/store/planner-store';

export function saveUser(fields: FieldsOf<'user'>): void {
  save([{ entity: 'user', id: userOf(currentPlanner()).id, fields }]);
}

export function saveSettings(fields: FieldsOf<'settings'>): void {
  save([{ entity: 'settings', id: userOf(currentPlanner()).id, fields }]);
}
