import type { Deps } from '../services/deps';
import type { Api } from './api';

export function assistantRoutes(_api: Api, _deps: Deps): void {}
