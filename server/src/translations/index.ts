import enChat from './en/chat.json' with { type: 'json' };
import enImport from './en/import.json' with { type: 'json' };
import enMessages from './en/messages.json' with { type: 'json' };
import enSignIn from './en/sign-in.json' with { type: 'json' };
import ruChat from './ru/chat.json' with { type: 'json' };
import ruImport from './ru/import.json' with { type: 'json' };
import ruMessages from './ru/messages.json' with { type: 'json' };
import ruSignIn from './ru/sign-in.json' with { type: 'json' };
import ukChat from './uk/chat.json' with { type: 'json' };
import ukImport from './uk/import.json' with { type: 'json' };
import ukMessages from './uk/messages.json' with { type: 'json' };
import ukSignIn from './uk/sign-in.json' with { type: 'json' };

export const resources = {
  en: { translation: { signIn: enSignIn, messages: enMessages, chat: enChat, import: enImport } },
  uk: { translation: { signIn: ukSignIn, messages: ukMessages, chat: ukChat, import: ukImport } },
  ru: { translation: { signIn: ruSignIn, messages: ruMessages, chat: ruChat, import: ruImport } },
};
