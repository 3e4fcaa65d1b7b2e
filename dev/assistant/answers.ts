export type ChatRequest = {
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string } };
};

type Wording = { summary: string; steps: string[] };

const ENGLISH: Wording = {
  summary: 'This is the AI stand-in, not a model; set AI_BASE_URL for a real summary. The most urgent tasks it was sent:',
  steps: ['Decide what finished looks like (stand-in)', 'Gather what you need (stand-in)', 'Do the first ten minutes (stand-in)', 'Check the result (stand-in)'],
};

/** By the name that the instructions give the language. */
const TRANSLATIONS: Record<string, Wording> = {
  Ukrainian: {
    summary: 'Це замінник ШІ, а не модель; для справжнього підсумку задайте AI_BASE_URL. Найтерміновіші з надісланих завдань:',
    steps: ['Визначити бажаний результат (замінник)', 'Зібрати все потрібне (замінник)', 'Попрацювати перші десять хвилин (замінник)', 'Перевірити результат (замінник)'],
  },
  Russian: {
    summary: 'Это заглушка ИИ, а не модель; для настоящей сводки задайте AI_BASE_URL. Самые срочные из присланных задач:',
    steps: ['Определить нужный результат (заглушка)', 'Собрать всё нужное (заглушка)', 'Поработать первые десять минут (заглушка)', 'Проверить результат (заглушка)'],
  },
};

export function answerTo({ messages: [instructions, input], response_format }: ChatRequest): object {
  const { summary, steps } = Object.entries(TRANSLATIONS).find(([name]) => instructions?.content.includes(name))?.[1] ?? ENGLISH;
  if (response_format.json_schema.name === 'steps')
    return { steps };
  const { tasks } = JSON.parse(input?.content ?? '') as { tasks: { title: string }[] };
  return { text: [summary, ...tasks.slice(0, 3).map(({ title }) => `• ${title}`)].join('\n') };
}

/** A reply of `/v1/chat/completions`. */
export function completion(content: string | null, finishReason = 'stop'): object {
  return { object: 'chat.completion', model: 'stand-in', choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }] };
}
