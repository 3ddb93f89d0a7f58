import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Unsubscribe } from '@/services/appServices';
import type { AppState } from '@/store/appState';
import type { Regatta } from '@/types';

import { useRuntime } from './useRuntime';

/** Selects from the store. Arrays and objects are compared shallowly, so `selector` may build them. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, useShallow(selector));
}

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Selects a stored value, but does not re-render a screen while another covers it. */
export function useAppStateWhileFocused<Value>(selector: (state: AppState) => Value): Value {
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, () => selector(store.getState()));
}

/** An event is deleted only from the events list, so a screen's event exists for as long as the screen does. */
export function useRegatta(eventId: string): Regatta {
  return useAppStateWhileFocused((state) => state.regattasByEventId[eventId]);
}
