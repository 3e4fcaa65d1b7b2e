import type { Digest } from '../../db/schema/messages';
import type { Deps } from '../deps';
import type { Writer } from '../sync/write-planner';
import type { Draft } from './draft';
import { settingsOf, userOf } from '@pora/core/model/planner';
import { heldUntil } from '@pora/core/reminders/quiet-hours';
import { plusDays } from '@pora/core/time/days';
import { wallClock } from '@pora/core/time/zone';
import { reportOnDay } from './day-report';
import { armDigests } from './digest-schedule';
import { digestText, hasNews } from './digest-text';
import { wordingFor } from './wording';

export async function draftDigest(deps: Deps, { tx, now, load }: Writer, digest: Digest): Promise<Draft> {
  const { kind, day } = digest;
  const planner = await load();
  const user = userOf(planner);
  const settings = settingsOf(planner);
  const zone = user.timeZone;
  const local = wallClock(now, zone);
  await armDigests(tx, { settings, zone }, [{ kind, day: local.day > day ? local.day : plusDays(day, 1) }]);

  // Quiet hours may carry a digest into the next day, but an outage may not.
  const dayOfRelease = (at: Date): string => wallClock(heldUntil(at, settings, zone) ?? at, zone).day;
  const due = new Date(digest.state === 'deferred' ? digest.attemptAt : digest.fireAt);
  if (settings[kind] === null || dayOfRelease(now) > dayOfRelease(due))
    return { action: 'drop' };
  const until = heldUntil(now, settings, zone);
  if (until)
    return { action: 'hold', until };

  const report = await reportOnDay(tx, user, local.day === day ? local : { day, time: '23:59' });
  if (!hasNews(kind, report))
    return { action: 'drop' };
  return { action: 'send', compose: () => ({ html: digestText(wordingFor(deps, user, now), kind, report), buttons: [] }) };
}
