import type { Deps } from '../services/deps';
import type { Api } from './api';

export function importRoutes(_api: Api, _deps: Deps): void {}
