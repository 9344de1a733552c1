import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface ClubState {
  clubId: string | null;
}

export const useClubStore = create(
  persist<ClubState>(() => ({clubId: null}), {
    name: 'pennant.club',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectClub(clubId: string): void {
  useClubStore.setState({clubId});
}
