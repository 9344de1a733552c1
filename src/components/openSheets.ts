import {useEffect} from 'react';
import {create} from 'zustand';

const useOpenSheetStore = create(() => ({count: 0}));

/** Counts the calling sheet as open while it is mounted. */
export function useRegisterOpenSheet(): void {
  useEffect(() => {
    useOpenSheetStore.setState(({count}) => ({count: count + 1}));
    return () => useOpenSheetStore.setState(({count}) => ({count: count - 1}));
  }, []);
}

export function useIsAnySheetOpen(): boolean {
  return useOpenSheetStore(state => state.count > 0);
}
