import type { Db } from '../../db/database';
import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/planner';
import { signedOut } from '../auth/sessions';

export async function loadUser(db: Db, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user)
    throw signedOut();
  return user;
}
