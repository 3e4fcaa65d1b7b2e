import process from 'node:process';
import { fileURLToPath } from 'node:url';
import { createServer } from './app';
import { buildClients } from './clients';
import { readConfig, SettingsError } from './config/settings';
import { createLog } from './lib/log';

try {
  const config = readConfig(process.env);
  const { app } = await createServer({
    config,
    clients: buildClients(config),
    clock: () => new Date(),
    log: createLog(config),
    web: { root: fileURLToPath(new URL('../../mobile/dist', import.meta.url)) },
  });
  // A call to the AI or transcription server would otherwise keep the process for up to a minute more.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void app.close().then(() => process.exit()));
  await app.ready();
  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`HOST, PORT: Cannot listen there (${error.code})`);
  });
}
catch (error) {
  // The stack and not the error itself, whose other fields may hold the bot's token.
  console.error(error instanceof SettingsError ? error.message : (error as Error).stack);
  process.exit(1);
}
