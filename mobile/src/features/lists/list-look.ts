import type { Category } from '@pora/core/model/records';
import type { Tone } from '@/components/ui/tones';
import { i18n } from '@/lib/i18n';

export const LIST_COLOURS = { violet: 'action', blue: 'info', teal: 'done', green: 'green', amber: 'warn', red: 'danger', pink: 'pink' } as const;
export const LIST_ICONS = ['briefcase', 'home', 'cart', 'airplane', 'heart', 'school', 'wallet', 'barbell', 'people'] as const;
const KIND_ICONS = { tasks: 'list', checklist: 'checkbox', ideas: 'bulb' } as const;

type ListIcon = typeof LIST_ICONS[number] | typeof KIND_ICONS[Category['kind']] | 'file-tray';

export function listName(list: Category): string {
  return list.isInbox ? i18n.t('lists.inbox') : list.name;
}

export function listTone({ color }: Pick<Category, 'color'>): Tone {
  return Object.entries(LIST_COLOURS).find(([name]) => name === color)?.[1] ?? 'action';
}

export function listIcon({ icon, kind, isInbox }: Pick<Category, 'icon' | 'kind' | 'isInbox'>): ListIcon {
  return isInbox ? 'file-tray' : LIST_ICONS.find(name => name === icon) ?? KIND_ICONS[kind];
}
