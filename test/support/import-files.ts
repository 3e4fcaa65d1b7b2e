// Files in the formats that Todoist and TickTick export. Rows are objects keyed by column name.
const TODOIST_COLUMNS = 'TYPE,CONTENT,DESCRIPTION,ICON,IS_COLLAPSED,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE,DURATION,DURATION_UNIT,DEADLINE,DEADLINE_LANG,REMINDER_TYPE,REMINDER_OFFSET,REMINDER_DATE,REMINDER_DATE_LANG'.split(',');
export const TICKTICK_COLUMNS = 'Folder Name,List Name,Title,Kind,Tags,Content,Is Check list,Start Date,Due Date,Reminder,Repeat,Priority,Status,Created Time,Completed Time,Order,Timezone,Is All Day,Is Floating,Column Name,Column Order,View Mode,taskId,parentId'.split(',');

const TICKTICK_LEGEND = '"Date: 2027-03-09+0000"\n"Version: 7.2"\n"Status: \n0 Normal\n-1 Abandoned\n2 Completed"\n';

type Rows = Record<string, string | number>[];
type Style = { columns?: string[]; delimiter?: string };

function table(rows: Rows, { columns, delimiter = ',' }: Style) {
  const cell = (value: string | number = '') => /[",;\t\r\n]/.test(`${value}`) ? `"${`${value}`.replaceAll('"', '""')}"` : value;
  return [columns, ...rows.map(row => columns.map(column => cell(row[column])))].map(cells => `${cells.join(delimiter)}\n`).join('');
}

export function todoistCsv(rows: Rows, style: Style = {}) {
  return `\uFEFF${table(rows.map(row => ({ TYPE: 'task', ...row })), { columns: TODOIST_COLUMNS, ...style })}`;
}

export function tickTickCsv(rows: Rows, style: Style = {}) {
  const usual = { 'List Name': 'Inbox', 'Kind': 'TEXT', 'Is Check list': 'N', 'Priority': 0, 'Status': 0, 'Created Time': '2025-01-20T08:30:15+0000', 'Timezone': 'Europe/Kyiv', 'Is Floating': 'false' };
  return TICKTICK_LEGEND + table(rows.map((row, index) => ({ ...usual, Order: index, taskId: index + 1, ...row })), { columns: TICKTICK_COLUMNS, ...style });
}

export function fileForm(content: string | Uint8Array, name = 'Home [2203306141].csv') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}
