import axios from 'axios';

/** An OpenAI-compatible server. */
export type ModelServer = { baseUrl: string; apiKey: string | undefined; model: string; timeoutSeconds: number };

const REPLY_BYTES = 2 ** 20;

export async function postTo(server: ModelServer, path: string, body: object): Promise<unknown> {
  const { data } = await axios.post<unknown>(server.baseUrl + path, body, {
    headers: { Authorization: server.apiKey && `Bearer ${server.apiKey}` },
    // Unlike `timeout`, a signal also ends a reply that keeps trickling in.
    signal: AbortSignal.timeout(server.timeoutSeconds * 1000),
    maxContentLength: REPLY_BYTES,
    // Users' words go to the address in the settings and nowhere else.
    maxRedirects: 0,
    proxy: false,
  });
  return data;
}
