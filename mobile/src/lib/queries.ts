import type { Features } from '@pora/core/model/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { focusManager, onlineManager, QueryClient, useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api } from './api';
import { useOnline } from './connectivity';
import { useSignedInUser } from './session';
import { values } from './storage/values';

/** For what needs the server at that moment. The user's records are in the store instead. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: 1 }, mutations: { networkMode: 'always' } },
});

useOnline.subscribe(online => onlineManager.setOnline(online));
AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
useSignedInUser.subscribe(userId => userId === null && queryClient.clear());

export function useServerValue<Reply>(path: string): UseQueryResult<Reply> {
  return useQuery({ queryKey: [path], queryFn: async () => (await api.get<Reply>(path)).data });
}

/** The optional parts that the server has, as last heard. */
export function useFeatures(): Features {
  const { data } = useQuery({
    queryKey: ['/features'],
    staleTime: 60_000,
    async queryFn() {
      const reply = await api.get<Features>('/features');
      values.set('features', reply.data);
      return reply.data;
    },
  });
  return data ?? values.get('features') ?? { mail: false, ai: false, voice: false };
}
