import type { ModelServer } from './model-server';
import { z } from 'zod';
import { postTo } from './model-server';

/** `input` travels as JSON in a message of its own, apart from the instructions. */
type Question<Answer> = { name: string; instructions: string; input: object; answer: z.ZodType<Answer> };
export type Ai = { ask: <Answer>(question: Question<Answer>) => Promise<Answer> };

const MAX_TOKENS = 2000;

const completionSchema = z.object({ choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()) });

/** The parser's own error would quote the text, and so carry it into the log. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  }
  catch {
    throw new Error('The answer is not JSON');
  }
}

export function connectAi(server: ModelServer): Ai {
  return {
    async ask({ name, instructions, input, answer }) {
      const reply = await postTo(server, '/chat/completions', {
        model: server.model,
        max_tokens: MAX_TOKENS,
        messages: [{ role: 'system', content: instructions }, { role: 'user', content: JSON.stringify(input) }],
        response_format: { type: 'json_schema', json_schema: { name, strict: true, schema: z.toJSONSchema(answer, { target: 'openapi-3.0' }) } },
      });
      return answer.parse(parseJson(completionSchema.parse(reply).choices[0].message.content));
    },
  };
}
