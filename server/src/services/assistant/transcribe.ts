import type { Deps } from '../deps';
import { Refusal } from '../../lib/errors';
import { loadUser } from '../account/load-user';
import { spend } from './allowance';

/** Bytes stand in for the limit of 60 seconds, since a recording's own word on its length cannot be trusted. */
export const AUDIO_BYTES = 2 * 2 ** 20;

export function audioTooLarge(): Refusal {
  return new Refusal(413, 'audio_too_large', 'file: A recording may take up to 2 MB');
}

/** The audio passes through memory and is never stored. */
export async function transcribe(deps: Deps, userId: string, audio: File | undefined): Promise<string> {
  const { transcriber } = deps;
  if (!transcriber)
    throw new Refusal(503, 'voice_unavailable', 'This server is not set up for voice');
  if (!audio?.size)
    throw new Refusal(400, 'audio_empty', 'file: The recording is missing or empty');
  const { language } = await loadUser(deps.db, userId);
  const [text] = await spend(deps, { userId, type: 'voice' }, () => transcriber.transcribe(audio, language));
  if (!/[\p{L}\p{N}]/u.test(text))
    throw new Refusal(422, 'nothing_heard', 'No speech was heard in the recording');
  return text;
}
