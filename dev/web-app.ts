import type { ChildProcess } from 'node:child_process';
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import process from 'node:process';
import { setTimeout } from 'node:timers/promises';

export function startWebApp(port: number, serverUrl: string): ChildProcess {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expo, 'start', '--port', String(port)], {
    cwd: new URL('../mobile', import.meta.url),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Resolves once the first bundle is built, so that the printed address opens at once. */
export async function untilBundled(url: string): Promise<void> {
  for (;;) {
    const page = await fetch(url).then(reply => reply.text(), () => '');
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    if (script) {
      await (await fetch(new URL(script, url))).arrayBuffer();
      return;
    }
    await setTimeout(300);
  }
}
