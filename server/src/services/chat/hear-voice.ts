import type { Voice } from 'grammy/types';
import type { Deps } from '../deps';
import { downloadFile } from '../../clients/telegram-files';
import { Refusal } from '../../lib/errors';
import { AUDIO_BYTES, audioTooLarge, transcribe } from '../assistant/transcribe';

const LONGEST_SECONDS = 60;
const EXTENSIONS: Record<string, string> = { 'audio/mpeg': 'mp3', 'audio/mp4': 'm4a' };

export async function hearVoice(deps: Deps, userId: string, voice: Voice): Promise<string> {
  const { file_id: fileId, file_size: size = 0, mime_type: type = 'audio/ogg', duration } = voice;
  if (duration > LONGEST_SECONDS || size > AUDIO_BYTES)
    throw audioTooLarge();
  const bytes = await downloadFile(deps, fileId, AUDIO_BYTES).catch((err) => {
    deps.log.warn({ err }, 'A voice message could not be downloaded');
    throw new Refusal(502, 'voice_failed', 'Telegram did not hand over the recording');
  });
  return transcribe(deps, userId, new File([bytes], `voice.${EXTENSIONS[type] ?? 'ogg'}`, { type }));
}
