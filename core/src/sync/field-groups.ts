/** Fields that only make sense together win or lose a conflict together, under the name of the first. */
const GROUPS: readonly (readonly string[])[] = [
  ['status', 'completedAt'],
  ['dueDate', 'dueTime', 'allDay'],
  ['deletedAt', 'removal'],
];

const GROUP_BY_FIELD = new Map(GROUPS.flatMap(group => group.map(field => [field, group])));

export function fieldsGroupedWith(field: string): readonly string[] {
  return GROUP_BY_FIELD.get(field) ?? [field];
}

export function groupOf(field: string): string {
  return GROUP_BY_FIELD.get(field)?.[0] ?? field;
}
