import type { Planner } from '@pora/core/model/planner';
import { useIsFocused, useRoute } from 'expo-router';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { currentPlanner, usePlannerStore } from './planner-store';

const LINGER_MS = 450;

const useListed = create<{ planner: Planner }>(() => ({ planner: currentPlanner() }));
let lingering: ReturnType<typeof setTimeout> | undefined;
/** The last screen to have had the focus: a task's sheet takes the focus but leaves that screen visible. */
let screenInSight: string | undefined;

function catchUp(): void {
  if (lingering === undefined && useListed.getState().planner !== currentPlanner())
    useListed.setState({ planner: currentPlanner() });
}

usePlannerStore.subscribe(catchUp);

/** Keeps every list as it is for a moment, so that a task is seen ticked before it leaves. */
export function lingerLists(): void {
  clearTimeout(lingering);
  lingering = setTimeout(() => {
    lingering = undefined;
    catchUp();
  }, LINGER_MS);
}

/**
 * The planner from which a screen decides what to list. Each row follows its own record at once; this one
 * waits while lists linger, and while the screen is out of sight.
 */
export function useListedPlanner(): Planner {
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const shown = useRef(useListed.getState().planner);
  useEffect(() => {
    if (isFocused)
      screenInSight = key;
  }, [isFocused, key]);
  return useListed(({ planner }) => isFocused || screenInSight === key ? (shown.current = planner) : shown.current);
}
