import { describeIssues } from '@pora/core/model/schemas';
import { isSecureAddress } from '@pora/core/text/address';
import { z } from 'zod';

/** A setting is missing or wrong. The message names it and never holds its value. */
export class SettingsError extends Error {}

const required = (): z.ZodString => z.string({ error: 'Not set' });
const httpUrl = (): z.ZodURL => z.url({ protocol: /^https?$/, error: 'Must be an http(s) address' }).overwrite(url => url.replace(/\/$/, ''));
const secureUrl = (): z.ZodURL => httpUrl().refine(isSecureAddress, 'Must use HTTPS, except on loopback');
/** An address with no path gets the usual `/v1`. */
const modelServerUrl = (): z.ZodURL => secureUrl().overwrite(url => url.replace(/^https?:\/\/[^/]+$/, '$&/v1'));

const NEEDS = { SMTP_URL: 'MAIL_FROM', AI_BASE_URL: 'AI_MODEL', TRANSCRIBE_BASE_URL: 'TRANSCRIBE_MODEL' } as const;

const settingsSchema = z.object({
  DATABASE_URL: required().regex(/^postgres(?:ql)?:\/\//, 'Must begin with postgres://'),
  PUBLIC_URL: required().pipe(secureUrl()),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** Addresses of the reverse proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TELEGRAM_BOT_TOKEN: required().regex(/^\d+:[\w-]+$/, 'Must be a token from @BotFather'),
  TELEGRAM_API_ROOT: secureUrl().default('https://api.telegram.org'),
  TELEGRAM_WEBHOOK_SECRET: z.string().regex(/^[\w-]{1,256}$/, 'May hold only A-Z, a-z, 0-9, _ and -').optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp(s) address' }).optional(),
  MAIL_FROM: z.string().optional(),
  AI_BASE_URL: modelServerUrl().optional(),
  AI_API_KEY: z.string().optional(),
  AI_MODEL: z.string().optional(),
  TRANSCRIBE_BASE_URL: modelServerUrl().optional(),
  TRANSCRIBE_API_KEY: z.string().optional(),
  TRANSCRIBE_MODEL: z.string().optional(),
  /** For the AI and transcription servers. The app waits 60 s. */
  MODEL_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(55).default(50),
}).superRefine((settings, context) => {
  for (const [name, needed] of Object.entries(NEEDS)) {
    if (name in settings && !settings[needed])
      context.addIssue({ code: 'custom', path: [needed], message: `Needed when ${name} is set` });
  }
});

export type Config = z.infer<typeof settingsSchema>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!result.success)
    throw new SettingsError(describeIssues(result.error));
  return result.data;
}
