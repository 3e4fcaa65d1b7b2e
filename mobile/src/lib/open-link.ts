import { openURL } from 'expo-linking';

/** Opens an address that may still be on its way from the server. Call it in the tap's own handler. */
export async function openLink(url: string | Promise<string>): Promise<void> {
  await openURL(await url);
}
