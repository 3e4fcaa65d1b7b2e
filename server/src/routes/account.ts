import type { Deps } from '../services/deps';
import type { Api } from './api';

export function accountRoutes(_api: Api, _deps: Deps): void {}
