import { Buffer } from 'node:buffer';
import { badRequest } from './bot-api-error';

export type Button = { text: string; callback_data?: string; url?: string };
/** A run of text, and the tags that were open around it. */
export type Span = { text: string; tags: string[] };
export type Content = { text: string; spans: Span[]; buttons: Button[][] };
export type SentContent = { text?: string; parse_mode?: string; reply_markup?: { inline_keyboard?: Button[][] } };

const TAGS = ['b', 'strong', 'i', 'em', 'u', 'ins', 's', 'strike', 'del', 'a', 'code', 'pre', 'blockquote', 'tg-spoiler'];
const NAMED_ENTITIES: Record<string, string> = { lt: '<', gt: '>', amp: '&', quot: '"' };

function decodeEntities(text: string): string {
  return text.replace(/&(lt|gt|amp|quot|#\d+|#x[\dA-Fa-f]+);/g, (_, name: string) =>
    NAMED_ENTITIES[name] ?? String.fromCodePoint(Number(name.replace('#', '0'))));
}

function parseHtml(html: string): Span[] {
  const spans: Span[] = [];
  const open: string[] = [];
  for (const piece of html.split(/(<[^<>]*>?)/)) {
    const [, closing, tag = ''] = /^<(\/?)([\w-]+)(?: [^>]*)?>$/.exec(piece) ?? [];
    if (!piece.startsWith('<'))
      spans.push({ text: decodeEntities(piece), tags: [...open] });
    else if (!TAGS.includes(tag))
      throw badRequest(`can't parse entities: Unsupported start tag "${tag}"`);
    else if (!closing)
      open.push(tag);
    else if (open.pop() !== tag)
      throw badRequest(`can't parse entities: Unmatched end tag "${tag}"`);
  }
  if (open.length > 0)
    throw badRequest(`can't parse entities: Can't find end tag corresponding to start tag "${open[0]}"`);
  return spans;
}

function readButtons({ reply_markup }: SentContent): Button[][] {
  const rows = reply_markup?.inline_keyboard ?? [];
  if (rows.flat().some(({ url, callback_data = '' }) => !url && (callback_data === '' || Buffer.byteLength(callback_data) > 64)))
    throw badRequest('BUTTON_DATA_INVALID');
  return rows;
}

/** Reads a message as Telegram does, and refuses what Telegram refuses. */
export function readContent(sent: SentContent): Content {
  const spans = sent.parse_mode === 'HTML' ? parseHtml(sent.text ?? '') : [{ text: sent.text ?? '', tags: [] }];
  const text = spans.map(span => span.text).join('');
  if (text.trim() === '')
    throw badRequest('message text is empty');
  if (text.length > 4096)
    throw badRequest('message is too long');
  return { text, spans, buttons: readButtons(sent) };
}
