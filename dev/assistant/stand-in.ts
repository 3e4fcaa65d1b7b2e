import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Buffer } from 'node:buffer';
import type { ChatRequest } from './answers';
import Fastify from 'fastify';
import { newSecret } from '../../server/src/lib/secrets';
import { answerTo, completion } from './answers';

type Reply = { status?: number; body: unknown };

/** Speaks the two OpenAI-compatible routes on loopback. It runs no model, and its answers say so. */
export class AssistantStandIn {
  readonly chatRequests: ChatRequest[] = [];
  readonly transcriptionRequests: FormData[] = [];
  /** What it claims to hear in any recording. */
  transcript = 'Replace the transcription stand-in tomorrow at 9:00';
  /** Runs before each answer. It may wait, or return the reply to send instead. */
  intercept: (() => Reply | void | Promise<Reply | void>) | undefined;
  url = '';
  private readonly key = newSecret();
  private readonly http: FastifyInstance = Fastify({ forceCloseConnections: true, bodyLimit: 25 * 2 ** 20 });

  get aiEnv(): Record<string, string> {
    return { AI_BASE_URL: `${this.url}/v1`, AI_API_KEY: this.key, AI_MODEL: 'stand-in' };
  }

  get transcribeEnv(): Record<string, string> {
    return { TRANSCRIBE_BASE_URL: `${this.url}/v1`, TRANSCRIBE_API_KEY: this.key, TRANSCRIBE_MODEL: 'stand-in' };
  }

  /** The settings that send a server here for both AI and transcription. */
  get env(): Record<string, string> {
    return { ...this.aiEnv, ...this.transcribeEnv };
  }

  async listen(port = 0): Promise<this> {
    this.http.addHook('onRequest', async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${this.key}`)
        return reply.status(401).send({ error: { message: 'Incorrect API key provided', code: 'invalid_api_key' } });
    });
    this.http.post<{ Body: ChatRequest }>('/v1/chat/completions', ({ body }, reply) => {
      this.chatRequests.push(body);
      return this.answer(reply, completion(JSON.stringify(answerTo(body))));
    });
    this.http.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    this.http.post<{ Body: Buffer<ArrayBuffer> }>('/v1/audio/transcriptions', async ({ body, headers }, reply) => {
      this.transcriptionRequests.push(await new Response(body, { headers: { 'Content-Type': headers['content-type'] ?? '' } }).formData());
      return this.answer(reply, { text: this.transcript });
    });
    this.url = await this.http.listen({ host: '127.0.0.1', port });
    return this;
  }

  close(): Promise<void> {
    return this.http.close();
  }

  private async answer(reply: FastifyReply, usual: object): Promise<FastifyReply> {
    const { status = 200, body }: Reply = await this.intercept?.() || { body: usual };
    return reply.status(status).send(body);
  }
}
