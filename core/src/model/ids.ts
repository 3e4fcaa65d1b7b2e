import type { Day } from './records';
import { v5 } from 'uuid';

const NAMESPACE = '6f0d3c1e-52b7-4f0a-9a41-7c8e2d5b90aa';

/** Two offline devices that make the same thing give it the same id, so it exists once. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('\n'), NAMESPACE);
}

export const inboxId = (userId: string): string => derivedId('inbox', userId);
export const tagId = (userId: string, name: string): string => derivedId('tag', userId, name);
export const taskTagId = (task: string, tag: string): string => derivedId('taskTag', task, tag);
export const habitCheckId = (habit: string, day: Day): string => derivedId('habitCheck', habit, day);
export const successorId = (task: string): string => derivedId('successor', task);
