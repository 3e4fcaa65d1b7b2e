import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, isOneOf } from './columns';
import { users } from './planner';

const TYPES = ['summary', 'steps', 'voice'] as const;
const STATUSES = ['ok', 'failed'] as const;

/** One call to the AI or transcription server, kept to count the day's allowance. It holds no content. */
export const aiRequests = pgTable('ai_requests', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid().notNull().references(() => users.id, { onDelete: 'cascade' }),
  type: text({ enum: TYPES }).notNull(),
  createdAt: instant().notNull(),
  status: text({ enum: STATUSES }).notNull(),
}, table => [
  index('ai_requests_by_user').on(table.userId, table.createdAt),
  check('ai_requests_type', isOneOf(table.type, TYPES)),
  check('ai_requests_status', isOneOf(table.status, STATUSES)),
]);
