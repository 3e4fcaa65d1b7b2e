import type { Content } from './content';
import type { Updates } from './updates';
import { randomUUID } from 'node:crypto';
import { readContent } from './content';

export const BOT = { id: 7_000_000_001, is_bot: true, first_name: 'Pora', username: 'pora_dev_bot' };

export type Account = { id: number; first_name: string; language_code?: string };
/** `sentAt` is real time, in milliseconds. */
export type Message = Content & { id: number; from: 'user' | 'bot'; sentAt: number; replyTo?: number };
/** `answer` is the notice that the bot showed: empty if it answered without one, null until it answers. */
export type Press = { id: string; answer: string | null };

/** One person's private chat with the bot. Its methods are what that person can do in Telegram. */
export class Chat {
  readonly messages: Message[] = [];
  readonly presses: Press[] = [];
  started = false;
  blocked = false;
  /** The user's messages by id, in the Bot API's shape. */
  private readonly sent = new Map<number | undefined, object>();

  constructor(readonly account: Account, private readonly updates: Updates, private readonly files: Map<string, Uint8Array>) {}

  get fromBot(): Message[] {
    return this.messages.filter(message => message.from === 'bot');
  }

  start(parameter?: string): void {
    this.setBlocked(false);
    this.started = true;
    this.say(parameter ? `/start ${parameter}` : '/start');
  }

  /** `extra` adds to the Bot API's message, for example `forward_origin`. */
  say(text: string, extra: object = {}): void {
    const command = /^\/\w+/.exec(text)?.[0];
    this.send(text, { text, entities: command && [{ type: 'bot_command', offset: 0, length: command.length }], ...extra });
  }

  sendVoice(audio: Uint8Array, duration: number): void {
    const id = randomUUID();
    this.files.set(id, audio);
    this.send(`Voice message, ${duration} s`, { voice: { file_id: id, file_unique_id: id, duration, mime_type: 'audio/ogg', file_size: audio.length } });
  }

  /** Presses the button with this label, on the latest message that has one unless a message is named. */
  press(label: string, messageId?: number): Press {
    const message = this.messages.findLast(each => (messageId ?? each.id) === each.id && each.buttons.flat().some(button => button.text === label));
    const data = message?.buttons.flat().find(button => button.text === label)?.callback_data;
    if (!message || !data)
      throw new Error(`No message has the button "${label}"`);
    return this.pressWithData(data, message);
  }

  /** A Telegram client may send any data, whether or not a button holds it. */
  pressWithData(data: string, message?: Message): Press {
    const press = { id: randomUUID(), answer: null };
    this.presses.push(press);
    this.updates.add({ callback_query: { id: press.id, from: this.sender, chat_instance: String(this.account.id), data, message: message && this.describe(message) } });
    return press;
  }

  /** With `tellBot` off, the bot finds out only from the 403 that its next message gets. */
  setBlocked(blocked: boolean, tellBot = true): void {
    if (blocked === this.blocked)
      return;
    this.blocked = blocked;
    const member = (kicked: boolean): object => kicked ? { user: BOT, status: 'kicked', until_date: 0 } : { user: BOT, status: 'member' };
    if (tellBot)
      this.updates.add({ my_chat_member: { ...this.envelope(), old_chat_member: member(!blocked), new_chat_member: member(blocked) } });
  }

  append(from: Message['from'], content: Content & Pick<Message, 'replyTo'>): Message {
    const message = { ...content, id: this.messages.length + 1, from, sentAt: Date.now() };
    this.messages.push(message);
    return message;
  }

  /** A message of the bot's in the Bot API's shape. */
  describe(message: Message): object {
    const { id, text, buttons, replyTo } = message;
    return { ...this.envelope(), from: BOT, message_id: id, text, reply_markup: { inline_keyboard: buttons }, reply_to_message: this.sent.get(replyTo) };
  }

  private get sender(): object {
    return { ...this.account, is_bot: false };
  }

  private envelope(): object {
    return { chat: { id: this.account.id, type: 'private', first_name: this.account.first_name }, from: this.sender, date: Math.floor(this.updates.clock().getTime() / 1000) };
  }

  private send(shown: string, content: object): void {
    const { id } = this.append('user', readContent({ text: shown }));
    const message = { ...this.envelope(), message_id: id, ...content };
    this.sent.set(id, message);
    this.updates.add({ message });
  }
}
