import type { RecordOf } from '@pora/core/model/records';
import { isLive } from '@pora/core/model/records';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { usePlanner } from '@/store/planner-store';
import { goBack } from './screen';

/** The record that the route's `id` names. Once it is deleted, here or elsewhere, the screen closes. */
export function useRouteRecord<E extends 'category' | 'habit'>(entity: E): RecordOf<E> | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = usePlanner(planner => planner[entity].get(id));
  const exists = record !== undefined && isLive(record);
  useFocusEffect(useCallback(() => exists ? undefined : goBack(), [exists]));
  return exists ? record : undefined;
}
