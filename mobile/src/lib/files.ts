import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type LocalFile = { uri: string; name: string; type: string };

export async function shareJson(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** React Native's FormData reads the file from its address as the request is sent. */
export async function formWith(file: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', file as unknown as Blob);
  return form;
}
