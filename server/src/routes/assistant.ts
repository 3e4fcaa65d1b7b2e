import type { FastifyRequest } from 'fastify';
import type { Deps } from '../services/deps';
import type { Api } from './api';
import { once } from 'node:events';
import { idSchema } from '@pora/core/model/schemas';
import { z } from 'zod';
import { Refusal } from '../lib/errors';
import { aiAllowance } from '../services/assistant/allowance';
import { proposeSteps, summarize } from '../services/assistant/ask-ai';
import { AUDIO_BYTES, audioTooLarge, transcribe } from '../services/assistant/transcribe';
import { smallCalls } from './limits';

function refuseUpload(): never {
  throw new Refusal(400, 'invalid_request', 'file: Send the recording as multipart form data');
}

async function readAudio(request: FastifyRequest): Promise<File | undefined> {
  const part = await request.file({ limits: { fileSize: AUDIO_BYTES }, throwFileSizeLimit: false }).catch(refuseUpload);
  if (!part)
    return undefined;
  // Refused as soon as it passes the limit, and not only once the rest has arrived.
  const bytes = await Promise.race([part.toBuffer(), once(part.file, 'limit')]).catch(refuseUpload);
  if (part.file.truncated)
    throw audioTooLarge();
  return new File([new Uint8Array(bytes)], part.filename, { type: part.mimetype });
}

export function assistantRoutes(api: Api, deps: Deps): void {
  api.get('/ai/allowance', smallCalls(120), ({ caller }) => aiAllowance(deps, caller.userId));

  api.post('/ai/summary', smallCalls(60), ({ caller }) => summarize(deps, caller.userId));

  api.post('/ai/steps', {
    ...smallCalls(60),
    schema: { body: z.object({ taskId: idSchema }) },
  }, ({ caller, body }) => proposeSteps(deps, caller.userId, body.taskId));

  api.post('/transcribe', smallCalls(120), async request => ({ text: await transcribe(deps, request.caller.userId, await readAudio(request)) }));
}
