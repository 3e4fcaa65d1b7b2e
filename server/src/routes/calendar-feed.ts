import type { Deps } from '../services/deps';
import type { Api } from './api';

export function calendarFeedRoutes(_api: Api, _deps: Deps): void {}
