import type { Message } from '../chat';
import type { ChatAction, ChatView } from '../chat-page';

const byId = <Found extends HTMLElement>(id: string): Found => document.getElementById(id) as Found;
const accountPicker = byId<HTMLSelectElement>('account');
const startParameter = (): string | undefined => new URLSearchParams(location.search).get('start') ?? undefined;

let drawn = '';
let awaitedPresses = Infinity;
let recorder: MediaRecorder | undefined;

function element<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, properties: Partial<HTMLElementTagNameMap[Tag]>, children: Node[] = []): HTMLElement {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

async function act(action: ChatAction): Promise<void> {
  await fetch(`/chats/${accountPicker.value}`, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(action) });
  await refresh();
}

function drawMessage(message: Message, chat: ChatView): HTMLElement {
  const press = (label: string): void => {
    awaitedPresses = chat.presses.length;
    void act({ kind: 'press', label, messageId: message.id });
  };
  return element('article', { className: message.from }, [
    element('p', {}, [
      ...message.spans.map(span => element('span', { textContent: span.text, className: span.tags.join(' ') })),
      element('time', { textContent: new Date(message.sentAt).toLocaleTimeString() }),
    ]),
    ...message.buttons.map(row => element('div', {}, row.map(({ text, url }) =>
      element('button', { textContent: text, onclick: () => url ? open(url) : press(text) })))),
  ]);
}

function draw(chat: ChatView): void {
  const needsStart = !chat.started || chat.blocked || startParameter() !== undefined;
  byId('start').hidden = !needsStart;
  byId('composer').hidden = needsStart;
  byId('block').hidden = !chat.started || chat.blocked;

  const answer = chat.presses[awaitedPresses]?.answer;
  if (answer) {
    awaitedPresses = Infinity;
    Object.assign(byId('notice'), { textContent: answer }).animate({ opacity: [1, 1, 1, 0] }, 2500);
  }
  const content = JSON.stringify([chat.account, chat.messages, chat.presses.length]);
  if (content !== drawn) {
    drawn = content;
    byId('messages').replaceChildren(...chat.messages.map(message => drawMessage(message, chat)));
    byId('messages').scrollTop = byId('messages').scrollHeight;
  }
}

async function refresh(): Promise<void> {
  const chats = await (await fetch('/chats')).json() as ChatView[];
  if (accountPicker.length !== chats.length) {
    const chosen = localStorage.getItem('account');
    accountPicker.replaceChildren(...chats.map(({ account }) => new Option(account.first_name, String(account.id), false, String(account.id) === chosen)));
  }
  const chat = chats.find(({ account }) => String(account.id) === accountPicker.value);
  if (chat)
    draw(chat);
}

async function toggleRecording(): Promise<void> {
  if (recorder?.state === 'recording')
    return recorder.stop();
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  const startedAt = Date.now();
  recorder = new MediaRecorder(microphone);
  recorder.ondataavailable = async ({ data }) => {
    microphone.getTracks().forEach(track => track.stop());
    byId('record').textContent = 'Record';
    const base64 = btoa(Array.from(new Uint8Array(await data.arrayBuffer()), byte => String.fromCharCode(byte)).join(''));
    await act({ kind: 'voice', base64, seconds: Math.round((Date.now() - startedAt) / 1000) });
  };
  recorder.start();
  byId('record').textContent = 'Stop';
}

accountPicker.onchange = () => {
  localStorage.setItem('account', accountPicker.value);
  void refresh();
};
byId('start').onclick = () => {
  void act({ kind: 'start', parameter: startParameter() });
  history.replaceState(null, '', location.pathname);
};
byId('block').onclick = () => act({ kind: 'block' });
byId('record').onclick = toggleRecording;
byId('composer').onsubmit = (event) => {
  event.preventDefault();
  void act({ kind: 'say', text: byId<HTMLInputElement>('text').value });
  byId<HTMLFormElement>('composer').reset();
};
setInterval(refresh, 250);
void refresh();
