import type { Deps } from '../services/deps';
import type { PrivateChats } from './private-chats';
import { handleSignIn } from './sign-in';

/** Everything that a person can say to the bot. */
export function handleConversation(chats: PrivateChats, deps: Deps): void {
  handleSignIn(chats, deps);
}
