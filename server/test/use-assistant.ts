import { afterAll, beforeEach } from 'vitest';
import { AssistantStandIn } from '../../dev/assistant/stand-in';

/** One AI and transcription stand-in for a test file. Each test finds it working, with no requests seen. */
export async function useAssistant() {
  const assistant = await new AssistantStandIn().listen();
  beforeEach(() => {
    assistant.intercept = undefined;
    assistant.chatRequests.length = 0;
    assistant.transcriptionRequests.length = 0;
  });
  afterAll(() => assistant.close());
  return assistant;
}

export function recording(bytes = new Uint8Array([1, 2, 3])) {
  const form = new FormData();
  form.set('file', new File([bytes], 'voice.m4a', { type: 'audio/mp4' }));
  return form;
}
