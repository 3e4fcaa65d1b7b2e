import { existsSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap(name => process.env.PATH.split(path.delimiter).map(folder => path.join(folder, name)))
  .find(existsSync);

export const BROWSER = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--use-fake-device-for-media-stream'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Kyiv',
  colorScheme: 'dark',
  serviceWorkers: 'block',
} as const;

export const WEB_ROOT = path.resolve(import.meta.dirname, '../../mobile/dist');
