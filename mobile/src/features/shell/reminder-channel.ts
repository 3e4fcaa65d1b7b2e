import type { BotStatus } from '@pora/core/model/api';
import type { ReminderChannel } from '@/lib/reminder-channel';
import { createContext } from 'react';
import { api } from '@/lib/api';
import { createLiveChannel } from '@/lib/reminder-channel';
import { currentPlanner } from '@/store/planner-store';
import { save } from './save';

/** The live channel, unless a provider hands in another. */
export const ReminderChannelContext = createContext<ReminderChannel>(createLiveChannel({
  planner: currentPlanner,
  commit: save,
  status: async () => (await api.get<BotStatus>('/bot/status')).data,
}));
