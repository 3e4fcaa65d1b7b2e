import type { Deps } from '../services/deps';
import type { Api } from './api';
import { idSchema } from '@pora/core/model/schemas';
import { z } from 'zod';
import { deleteAccount } from '../services/account/delete-account';
import { listDevices } from '../services/account/devices';
import { endSession } from '../services/auth/sessions';
import { smallCalls } from './limits';

export function accountRoutes(api: Api, deps: Deps): void {
  api.get('/devices', smallCalls(120), request => listDevices(deps, request.caller));

  api.delete('/devices/:id', { ...smallCalls(120), schema: { params: z.object({ id: idSchema }) } }, async ({ caller, params }, reply) => {
    await endSession(deps, { userId: caller.userId, sessionId: params.id });
    return reply.status(204).send();
  });

  api.delete('/account', smallCalls(10), async (request, reply) => {
    await deleteAccount(deps, request.caller.userId);
    return reply.status(204).send();
  });
}
