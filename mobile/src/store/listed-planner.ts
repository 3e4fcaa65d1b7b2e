import type { Planner } from '@pora/core/model/planner';
import { useNavigation, useRoute } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { currentPlanner, usePlannerStore } from './planner-store';

const LINGER_MS = 450;

const listed = createStore<{ planner: Planner }>(() => ({ planner: currentPlanner() }));
let lingering: ReturnType<typeof setTimeout> | undefined;
/** The last screen to have had the focus: a task's sheet takes the focus but leaves that screen visible. */
let screenInSight: string | undefined;

function catchUp(): void {
  if (lingering === undefined && listed.getState().planner !== currentPlanner())
    listed.setState({ planner: currentPlanner() });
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
  const navigation = useNavigation();
  const subscribe = useCallback((redraw: () => void) => {
    const noteFocus = (): void => {
      screenInSight = key;
      redraw();
    };
    if (navigation.isFocused())
      noteFocus();
    const subscriptions = [navigation.addListener('focus', noteFocus), listed.subscribe(() => screenInSight === key && redraw())];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [key, navigation]);
  return useSyncExternalStore(subscribe, () => listed.getState().planner);
}
