import process from 'node:process';
import pretty from 'pino-pretty';
import { createServer } from '../server/src/app';
import { buildClients } from '../server/src/clients';
import { readConfig, SettingsError } from '../server/src/config/settings';
import { createLog } from '../server/src/lib/log';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './database';
import { startStandIns } from './stand-ins';
import { addAccounts } from './telegram-accounts';
import { startWebApp, untilBundled } from './web-app';

async function run(): Promise<void> {
  const port = Number(process.env.PORT || 3000);
  const serverUrl = `http://localhost:${port}`;
  const webUrl = `http://localhost:${port + 1}`;
  const databaseUrl = developmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const { telegram, mail, env } = await startStandIns(process.env, { telegram: port + 2, mail: port + 3 });
  const config = readConfig({ LOG_LEVEL: 'warn', ...env, DATABASE_URL: databaseUrl, PUBLIC_URL: serverUrl });
  const { app, deps } = await createServer({
    config,
    clients: buildClients(config, telegram?.url),
    clock: () => new Date(),
    log: createLog(config, pretty({ ignore: 'pid,hostname' })),
    web: { origin: webUrl },
  });
  if (telegram)
    await addAccounts(telegram, deps);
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
  if (mail)
    console.log(`  Mail stand-in      ${mail.url}`);
}

await run().catch((error: Error) => {
  console.error(error instanceof SettingsError ? error.message : error.stack);
  process.exit(1);
});
