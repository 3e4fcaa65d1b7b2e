import type { Config } from '../config/settings';
import type { Telegram } from './telegram';
import axios from 'axios';
import { TELEGRAM_TIMEOUT_SECONDS } from './telegram';

export async function downloadFile({ telegram, config }: { telegram: Telegram; config: Config }, fileId: string, maxBytes: number): Promise<Uint8Array<ArrayBuffer>> {
  const { file_path: path } = await telegram.bot.api.getFile(fileId);
  const { data } = await axios.get<Uint8Array<ArrayBuffer>>(`${config.TELEGRAM_API_ROOT}/file/bot${config.TELEGRAM_BOT_TOKEN}/${path}`, {
    responseType: 'arraybuffer',
    maxContentLength: maxBytes,
    signal: AbortSignal.timeout(TELEGRAM_TIMEOUT_SECONDS * 1000),
    proxy: false,
  });
  return data;
}
