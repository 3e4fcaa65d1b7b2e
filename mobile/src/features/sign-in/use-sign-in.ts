import type { LoginCodeReply, LoginCodeRequest, LoginPollReply } from '@pora/core/model/api';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useState } from 'react';
import { api } from '@/lib/api';
import { device, deviceDateOrder, deviceTimeZone } from '@/lib/device';
import { errorText } from '@/lib/error-text';
import { currentLanguage } from '@/lib/i18n';
import { beginSession } from '@/lib/session';
import { values } from '@/lib/storage/values';

const POLL_MS = 2000;

export type SignIn = {
  /** The link that is waiting to be confirmed in Telegram. */
  botUrl: string | undefined;
  requesting: boolean;
  /** Why the last attempt ended. */
  failure: string | undefined;
  /** Asks for a new link, by mail too if an address is given. A failure leaves the earlier link working. */
  requestLink: (email?: string) => Promise<string>;
  cancel: () => void;
};

async function requestCode(email: string | undefined): Promise<LoginCodeReply> {
  const request: LoginCodeRequest = { language: currentLanguage(), timeZone: deviceTimeZone(), dateOrder: deviceDateOrder(), device: device.kind, email };
  return (await api.post<LoginCodeReply>('/auth/code', request)).data;
}

export function useSignIn(): SignIn {
  const [login, showLogin] = useState(() => values.get('login'));
  const [failure, setFailure] = useState<unknown>();
  const request = useMutation({ mutationFn: requestCode, onMutate: () => setFailure(undefined), onSuccess: reply => setLogin(reply), onError: error => setFailure(error) });

  /** Stored too, since a phone may close the app while Telegram is in front. */
  function setLogin(next: LoginCodeReply | undefined): void {
    values.set('login', next);
    showLogin(next);
  }

  async function poll({ code, secret }: LoginCodeReply): Promise<null> {
    try {
      const { data } = await api.get<LoginPollReply>(`/auth/code/${code}`, { headers: { 'X-Login-Secret': secret } });
      if (data.status === 'ok')
        await beginSession(data.userId, data.token);
    }
    catch (error) {
      // Anything but the server's word that the code is dead may be over by the next poll.
      if (!isAxiosError(error) || error.response?.status === 410) {
        setLogin(undefined);
        setFailure(error);
      }
    }
    return null;
  }

  useQuery({ queryKey: ['login', login?.code], queryFn: login ? () => poll(login) : skipToken, refetchInterval: POLL_MS, refetchIntervalInBackground: true });

  return {
    botUrl: login?.botUrl,
    requesting: request.isPending,
    failure: failure === undefined ? undefined : errorText(failure),
    requestLink: async email => (await request.mutateAsync(email)).botUrl,
    cancel: () => setLogin(undefined),
  };
}
