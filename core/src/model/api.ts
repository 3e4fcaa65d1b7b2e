// The replies that the app reads from every call but `/sync`, which `sync/protocol.ts` describes.
import type { DateOrder, Instant, Language } from './records';

/** A fixed list, because the bot repeats the device's name and a stranger may have asked for the code. */
export const DEVICE_KINDS = [
  'iphone',
  'ipad',
  'android',
  'web-ios',
  'web-android',
  'web-mac',
  'web-windows',
  'web-linux',
  'unknown',
] as const;
export type DeviceKind = typeof DEVICE_KINDS[number];

/** `details` fills the blanks in the app's translation of `code`. */
export type ErrorReply = { error: { code: string; message: string; details?: Record<string, string | number> } };

/** The optional parts that this server has been set up with. */
export type Features = { mail: boolean; ai: boolean; voice: boolean };

export type LoginCodeRequest = {
  language: Language;
  timeZone: string;
  dateOrder?: DateOrder;
  device?: DeviceKind;
  email?: string;
};
export type LoginCodeReply = { code: string; secret: string; botUrl: string; expiresAt: Instant };
export type LoginPollReply = { status: 'pending' } | { status: 'ok'; token: string; userId: string };

export type BotStatus = { active: boolean; botUrl: string };

export type SignedInDevice = { id: string; device: DeviceKind; createdAt: Instant; lastSeenAt: Instant; current: boolean };

export type AiAllowance = { limit: number; remaining: number };

export type CalendarFeed = { url: string | null };
