import type { Day, Task } from '@pora/core/model/records';
import type { ICalEventData } from 'ical-generator';
import type { Deps } from '../deps';
import { HOUR_MS, MINUTE_MS, plusDays } from '@pora/core/time/days';
import { instantOf, wallClock } from '@pora/core/time/zone';
import { and, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import ical, { ICalEventTransparency } from 'ical-generator';
import { isOwnedAmong, listIn } from '../../db/record-tables';
import { calendarFeeds } from '../../db/schema/calendar-feeds';
import { tasks, users } from '../../db/schema/planner';
import { Refusal } from '../../lib/errors';

const MAX_EVENTS = 10_000;
const EVENTS_A_PIECE = 250;
const EVENT_MINUTES = 30;
/** A line holds 75 bytes, and a continued one begins with a space. */
const LINE = new Uint8Array(74);
const encoder = new TextEncoder();
const LAST_LINE = 'END:VCALENDAR';
const isListed = and(isNull(tasks.deletedAt), ne(tasks.status, 'done'), isNotNull(tasks.dueDate));

type DatedTask = Pick<Task, 'id' | 'title' | 'notes' | 'dueTime' | 'updatedAt'> & { dueDate: Day };

/** iCalendar allows no control characters in text, but for tabs and line breaks. */
const printable = (text: string): string => text.replace(/[^\P{Cc}\t\n]/gu, '');

/** Times go out in UTC, which every reader understands without a description of the zone. */
function spanOf({ dueDate, dueTime }: DatedTask, zone: string): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  if (dueTime === null)
    return { allDay: true, start: new Date(dueDate), end: new Date(plusDays(dueDate, 1)) };
  const start = instantOf({ day: dueDate, time: dueTime }, zone);
  return { start, end: new Date(start.getTime() + EVENT_MINUTES * MINUTE_MS) };
}

function eventOf(task: DatedTask, zone: string): ICalEventData {
  return {
    id: task.id,
    ...spanOf(task, zone),
    summary: printable(task.title),
    description: printable(task.notes) || null,
    stamp: task.updatedAt,
    lastModified: task.updatedAt,
    // A deadline does not make its owner look busy.
    transparency: ICalEventTransparency.TRANSPARENT,
  };
}

function folded(line: string): string {
  const { read } = encoder.encodeInto(line, LINE);
  return read === line.length ? line : `${line.slice(0, read)}\r\n ${folded(line.slice(read))}`;
}

/** Events are folded here: the library's own folding makes an encoder for each character, and takes seconds. */
function eventsText(events: ICalEventData[]): string {
  const calendar = ical();
  return events.flatMap(event => calendar.createEvent(event).toString().split('\r\n').filter(Boolean)).map(line => `${folded(line)}\r\n`).join('');
}

/** Each piece is read as the one before it is sent, so a long feed is never in memory whole. */
async function* inPieces({ db }: Deps, owner: { id: string; timeZone: string }, taskIds: string[]): AsyncGenerator<string> {
  yield ical({ name: 'Pora', prodId: '//Pora//Planner//EN', ttl: HOUR_MS / 1000 }).toString().replace(LAST_LINE, '');
  const { id, title, notes, dueDate, dueTime, updatedAt } = tasks;
  for (let start = 0; start < taskIds.length; start += EVENTS_A_PIECE) {
    const dated = await db
      .select({ id, title, notes, dueDate: sql<Day>`${dueDate}`, dueTime, updatedAt })
      .from(tasks)
      // `is true` keeps PostgreSQL off the index of dated tasks, all of which it would read.
      .where(and(isOwnedAmong('task', id, listIn('ids')), sql`(${isListed}) is true`))
      .orderBy(dueDate, dueTime, tasks.sortIndex)
      .execute({ userId: owner.id, ids: taskIds.slice(start, start + EVENTS_A_PIECE) });
    yield eventsText(dated.map(task => eventOf(task, owner.timeZone)));
  }
  yield `${LAST_LINE}\r\n`;
}

/** The open dated tasks of the feed's owner; of very many, those nearest to today. */
export async function calendarAt(deps: Deps, key: string): Promise<AsyncIterable<string>> {
  const [owner] = await deps.db
    .select({ id: users.id, timeZone: users.timeZone })
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .where(eq(calendarFeeds.key, key));
  if (!owner)
    throw new Refusal(404, 'not_found', 'There is no calendar at this address');

  const today = wallClock(deps.clock(), owner.timeZone).day;
  const nearest = await deps.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.userId, owner.id), isListed))
    .orderBy(sql`abs(${tasks.dueDate} - ${today}::date)`, tasks.id)
    .limit(MAX_EVENTS);
  return inPieces(deps, owner, nearest.map(task => task.id));
}
