import type { AudioRecorder, RecordingOptions } from 'expo-audio';
import { useMutation } from '@tanstack/react-query';
import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { showFailure } from '@/components/ui/toast';
import { upload } from '@/lib/api';
import { errorText } from '@/lib/error-text';
import { i18n } from '@/lib/i18n';

export const LONGEST_RECORDING_MS = 60_000;

const SPEECH: RecordingOptions = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000, isMeteringEnabled: true };
const FILE = Platform.OS === 'web' ? { name: 'speech.webm', type: 'audio/webm' } : { name: 'speech.m4a', type: 'audio/mp4' };

export type Voice = {
  state: 'idle' | 'starting' | 'denied' | 'recording' | 'transcribing';
  recorder: AudioRecorder;
  start: () => void;
  /** Stops, and sends the recording to be written down. */
  finish: () => void;
  cancel: () => void;
};

export function useVoice(onHeard: (text: string) => void): Voice {
  const recorder = useAudioRecorder(SPEECH);
  const [state, setState] = useState<Voice['state']>('idle');
  const isClosed = useRef(false);

  async function release(): Promise<void> {
    try {
      await recorder.stop();
    }
    finally {
      await setAudioModeAsync({ allowsRecording: false });
    }
  }

  async function record(): Promise<Voice['state']> {
    if (!(await requestRecordingPermissionsAsync()).granted)
      return 'denied';
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    // Quick Add may have closed while the system was asking for permission.
    if (isClosed.current)
      await release();
    return 'recording';
  }

  const transcription = useMutation({
    async mutationFn() {
      await release();
      return upload<{ text: string }>('/transcribe', { ...FILE, uri: recorder.uri ?? '' }, { timeout: 60_000 });
    },
    onMutate: () => setState('transcribing'),
    onSuccess: ({ text }) => onHeard(text),
    onError: error => showFailure(errorText(error)),
    onSettled: () => setState('idle'),
  });

  const finish = transcription.mutate;
  useEffect(() => {
    const timer = state === 'recording' ? setTimeout(finish, LONGEST_RECORDING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [state, finish]);

  function cancel(): void {
    setState('idle');
    // A phone has already let go of the recorder if Quick Add is closing.
    release().catch(() => {});
  }

  const stopIfRecording = useEffectEvent(() => state === 'recording' && cancel());
  useEffect(() => {
    isClosed.current = false;
    return () => {
      isClosed.current = true;
      stopIfRecording();
    };
  }, []);

  function start(): void {
    setState('starting');
    record().then(setState, () => {
      setState('idle');
      showFailure(i18n.t('voice.cannotRecord'));
    });
  }

  return { state, recorder, start, finish: () => finish(), cancel };
}
