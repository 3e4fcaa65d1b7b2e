import type { BrowserContext } from '@playwright/test';

/** Gives a browser the session of a user who has signed in through the API, once: signing out there stays signed out. */
export async function adoptSession(context: BrowserContext, user: { id: string; token: string }, now: Date) {
  await context.addInitScript((session) => {
    if (location.protocol === 'http:' && !localStorage.getItem('adopted')) {
      localStorage.setItem('adopted', 'yes');
      localStorage.setItem('pora\\session', JSON.stringify(session));
    }
  }, { userId: user.id, token: user.token, issuedAt: now.getTime() });
}
