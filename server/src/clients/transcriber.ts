import type { Language } from '@pora/core/model/records';
import type { ModelServer } from './model-server';
import { LIMITS } from '@pora/core/model/limits';
import { textSchema } from '@pora/core/model/schemas';
import { z } from 'zod';
import { postTo } from './model-server';

/** Returns one line, which is empty if nothing was said. Some servers pick their decoder by the file's extension. */
export type Transcriber = { transcribe: (audio: File, language: Language) => Promise<string> };

const replySchema = z.object({ text: textSchema(LIMITS.notes) });
/** Whisper writes what is not speech in brackets: `[BLANK_AUDIO]`. */
const NOT_SPEECH = /\[[^[\]]*\]/g;

export function connectTranscriber(server: ModelServer): Transcriber {
  return {
    async transcribe(file, language) {
      const form = new FormData();
      for (const [name, value] of Object.entries({ model: server.model, language, response_format: 'json', file }))
        form.set(name, value);
      const { text } = replySchema.parse(await postTo(server, '/audio/transcriptions', form));
      return text.replace(NOT_SPEECH, '').replace(/\s+/g, ' ').trim();
    },
  };
}
