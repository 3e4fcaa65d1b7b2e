import process from 'node:process';
import pretty from 'pino-pretty';
import { createServer } from '../server/src/app';
import { buildClients } from '../server/src/clients';
import { readConfig, SettingsError } from '../server/src/config/settings';
import { createLog } from '../server/src/lib/log';
import { findChatUser } from '../server/src/services/bot-link';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './database';
import { TelegramStandIn } from './telegram/stand-in';
import { startWebApp, untilBundled } from './web-app';

const ACCOUNTS = [
  { id: 5_000_000_001, first_name: 'First account' },
  { id: 5_000_000_002, first_name: 'Second account' },
];

async function run(): Promise<void> {
  const port = Number(process.env.PORT || 3000);
  const serverUrl = `http://localhost:${port}`;
  const webUrl = `http://localhost:${port + 1}`;
  const databaseUrl = developmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const telegram = process.env.TELEGRAM_BOT_TOKEN ? undefined : await new TelegramStandIn().listen(port + 2);
  const config = readConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...telegram && { TELEGRAM_BOT_TOKEN: telegram.token, TELEGRAM_API_ROOT: telegram.url },
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: serverUrl,
  });
  const { app, deps } = await createServer({
    config,
    clients: buildClients(config, telegram?.url),
    clock: () => new Date(),
    log: createLog(config, pretty({ ignore: 'pid,hostname' })),
    web: { origin: webUrl },
  });
  if (telegram) {
    // The stand-in forgets its chats when it stops, but an account that has signed in has pressed Start.
    for (const account of ACCOUNTS)
      telegram.chatWith(account).started = await findChatUser(deps.db, account.id) !== undefined;
  }
  await app.listen({ host: config.HOST, port });

  const webApp = startWebApp(port + 1, serverUrl);
  process.on('exit', () => webApp.kill());
  webApp.once('exit', code => void app.close().finally(() => process.exit(code ?? 0)));
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => webApp.kill());

  console.log('Building the web app…');
  await untilBundled(webUrl);
  console.log(`\nOpen Pora at ${webUrl}\n\n  API                ${serverUrl}`);
  if (telegram)
    console.log(`  Telegram stand-in  ${telegram.url}`);
}

await run().catch((error: Error) => {
  console.error(error instanceof SettingsError ? error.message : error.stack);
  process.exit(1);
});
