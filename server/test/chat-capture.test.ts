import { settingsOf } from '@pora/core/model/planner';
import { inboxOf } from '@pora/core/tasks/queries';
import { tagsOf } from '@pora/core/tasks/tags';
import { expect, it } from 'vitest';
import { until } from '../../test/support/until';
import { useAssistant } from './use-assistant';
import { useWorld } from './use-world';

const assistant = await useAssistant();
const world = useWorld({ env: assistant.env });
const AUDIO = new Uint8Array([79, 103, 103, 83]);

async function capturingUser(request = {}) {
  const user = await world.signIn(request);
  await user.edit('settings', user.id, { chatCapture: true });
  return user;
}

function answerTo(chat, send) {
  send();
  const { id } = chat.messages.at(-1);
  return until(() => chat.fromBot.find(message => message.replyTo === id));
}

const say = ({ chat }, text, extra?) => answerTo(chat, () => chat.say(text, extra));
const speak = ({ chat }, audio = AUDIO, seconds = 3) => answerTo(chat, () => chat.sendVoice(audio, seconds));
const tasksOf = async user => [...(await user.pull()).task.values()];
const answered = (...presses) => until(() => presses.every(press => press.answer !== null));

it('offers to turn capture on, and adds that message once however often the button is pressed', async () => {
  const user = await world.signIn();
  const offer = await say(user, 'Pay rent #home !2 tomorrow 9:00');
  expect(offer.buttons.flat().map(button => button.text)).toEqual(['Turn on and add this']);
  expect(await tasksOf(user)).toEqual([]);

  await answered(user.chat.press('Turn on and add this'), user.chat.press('Turn on and add this'));
  expect(offer.text).toBe('📥 Added to Inbox\nPay rent\nDue tomorrow at 09:00\nMedium priority\n#home');
  const tasks = await tasksOf(user);
  expect(tasks).toMatchObject([{ title: 'Pay rent', notes: '', priority: 2, dueDate: '2027-03-11', dueTime: '09:00', categoryId: inboxOf(user.planner).id }]);
  expect(tagsOf(user.planner, tasks[0].id)).toMatchObject([{ name: 'home' }]);
  expect(settingsOf(user.planner).chatCapture).toBe(true);
  expect(await world.query('select fire_at from reminders where user_id = $1', [user.id])).toEqual([{ fire_at: new Date('2027-03-11T07:00Z') }]);
});

it('undoes into the trash, for the owner alone, and a repeated message does not bring the task back', async () => {
  const [user, other] = [await capturingUser(), await capturingUser()];
  const reply = await say(user, 'Renew plan_b <5 & more', { date: 1 });
  expect(reply.text).toContain('Renew plan_b <5 & more');
  await answered(other.chat.pressWithData(reply.buttons[0][0].callback_data, other.chat.fromBot[0]), user.chat.pressWithData('capture:undo:1', reply));
  expect(await tasksOf(user)).toMatchObject([{ deletedAt: null }]);

  await answered(user.chat.press('Undo'), user.chat.press('Undo'));
  expect(reply).toMatchObject({ text: 'Renew plan_b <5 & more\nMoved to the trash.', buttons: [] });
  user.chat.say('Renew plan_b <5 & more', { message_id: reply.replyTo, date: 1 });
  await say(user, '/today');
  expect(await tasksOf(user)).toMatchObject([{ removal: 'trash' }]);
});

it('keeps the whole of a long forwarded message in the notes, with its links and sender', async () => {
  const user = await capturingUser();
  const text = `${'😀'.repeat(150)}\n\n${'Read the terms. '.repeat(200)}End`;
  const reply = await say(user, text, {
    forward_origin: { type: 'channel', chat: { id: -1, type: 'channel', title: 'News & views' } },
    entities: [{ type: 'text_link', offset: 302, length: 4, url: 'https://example.com/terms' }],
  });
  const [{ title, notes }] = await tasksOf(user);
  expect([...title]).toHaveLength(200);
  expect(notes).toBe(`${text}\n\nhttps://example.com/terms\n\nForwarded from News & views`);
  expect(reply.text).toContain('notes');
});

it.each([
  ['tomorrow 9:00', { title: 'tomorrow 9:00', dueDate: null }],
  [`Read #${'long'.repeat(8)} tomorrow`, { title: `Read #${'long'.repeat(8)}`, dueDate: '2027-03-11' }],
  ['/etc/hosts needs a cleanup', { title: '/etc/hosts needs a cleanup' }],
  [`Sort ${Array.from({ length: 690 }, (_, index) => `#t${index}`).join(' ')}`, { title: 'Sort' }],
])('makes a valid task of awkward text %#', async (text, expected) => {
  const user = await capturingUser();
  await say(user, text);
  expect(await tasksOf(user)).toMatchObject([expected]);
});

it('reuses a tag that was made under another id', async () => {
  const user = await capturingUser();
  const tag = await user.add('tag', { name: 'home' });
  await say(user, 'Sweep #Home');
  expect([...(await user.pull()).taskTag.values()]).toMatchObject([{ tagId: tag.id }]);
});

it.each([
  ['en', 'Gym every Monday and Wednesday', 'Repeats every week · Mon, Wed'],
  ['en', 'Budget every last Friday of the month', 'Repeats every month · the last Fri'],
  ['en', 'Lock up today 23:30', 'Quiet hours will hold the reminder until tomorrow at 07:00.'],
  ['uk', 'Полити квіти кожні 5 днів', 'Повторюється раз на 5 днів'],
  ['ru', 'Оплатить аренду каждое 15 число', 'Повторяется ежемесячно · 15-го числа'],
])('says in %s what it understood from "%s"', async (language, text, line) => {
  expect((await say(await capturingUser({ language }), text)).text.split('\n')).toContain(line);
});

it('adds a voice message, transcribing it once and only after capture is on', async () => {
  const user = await world.signIn({ language: 'uk' });
  assistant.transcript = 'Сплатити оренду завтра о 9:00';
  const offer = await speak(user);
  expect(assistant.transcriptionRequests).toEqual([]);
  user.chat.press('Увімкнути й додати');
  await until(() => offer.text.includes('Додано'));
  await answered(user.chat.pressWithData('capture:on', offer));

  expect(await tasksOf(user)).toMatchObject([{ title: 'Сплатити оренду', dueDate: '2027-03-11', dueTime: '09:00' }]);
  expect(assistant.transcriptionRequests.map(form => [form.get('language'), form.get('file').name])).toEqual([['uk', 'voice.ogg']]);
  expect(new Uint8Array(await assistant.transcriptionRequests[0].get('file').arrayBuffer())).toEqual(AUDIO);
});

it('goes on answering while a transcription is slow', async () => {
  const user = await capturingUser();
  let finish;
  assistant.intercept = () => new Promise(resolve => finish = resolve);
  user.chat.sendVoice(AUDIO, 3);
  await say(user, 'Typed');
  (await until(() => finish))({ body: { text: 'Spoken' } });
  await until(() => user.chat.fromBot.at(-1).text.includes('Spoken'));
  expect(await tasksOf(user)).toMatchObject([{ title: 'Typed' }, { title: 'Spoken' }]);
});

it('says why a message was not added', async () => {
  const user = await capturingUser();
  expect((await speak(user, AUDIO, 61)).text).toContain('too long');
  expect((await speak(user, new Uint8Array(2 ** 21 + 1))).text).toContain('too long');
  assistant.transcript = '';
  expect((await speak(user)).text).toContain('No words');
  assistant.intercept = () => ({ status: 500, body: {} });
  expect((await speak(user)).text).toContain('could not be transcribed');
  expect((await say(user, 'A photo', { text: undefined, photo: [{ file_id: 'photo' }] })).text).toContain('To add a task');
  expect((await say(user, 'A place', { text: undefined, location: { latitude: 50, longitude: 30 } })).text).toContain('To add a task');
  expect((await say(user, '/help')).text).toContain('/today');
  await world.query('update users set task_count = 100000 where id = $1', [user.id]);
  expect((await say(user, 'One more')).text).toContain('full');
  expect(await tasksOf(user)).toEqual([]);
});

it('lists the day on /today, with capture off too', async () => {
  const user = await world.signIn();
  await user.add('task', { title: 'Dentist', dueDate: '2027-03-10', dueTime: '16:30' });
  await user.add('task', { title: 'Eye test', dueDate: '2027-03-11' });
  const { text } = await say(user, '/today');
  expect(text).toContain('Dentist');
  expect(text).not.toContain('Eye test');
});

it('points someone with no account to the app', async () => {
  const chat = Object.assign(world.newChat(), { started: true });
  expect((await say({ chat }, 'Pay rent')).text).toContain('Sign in with Telegram');
});
