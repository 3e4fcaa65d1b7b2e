import type { AiAllowance } from '@pora/core/model/api';
import type { UseMutationResult } from '@tanstack/react-query';
import { userOf } from '@pora/core/model/planner';
import { useServerAction } from '@/features/shell/use-server-action';
import { api } from '@/lib/api';
import { queryClient, useFeatures } from '@/lib/queries';
import { syncNow, usePlanner } from '@/store/planner-store';

export const ALLOWANCE = '/ai/allowance';

export function useAiEnabled(): boolean {
  const { ai } = useFeatures();
  return usePlanner(planner => userOf(planner).aiEnabled) && ai;
}

/** The server reads the tasks from its own copy, so unsent changes go first. */
export function useAssistant<Reply>(path: string, body?: object): UseMutationResult<Reply, Error, void> {
  return useServerAction(async () => {
    await syncNow();
    const { data } = await api.post<Reply & AiAllowance>(path, body, { timeout: 60_000 });
    queryClient.setQueryData([ALLOWANCE], data);
    return data;
  });
}
