import {create} from 'zustand';

export const useLiveStore = create(() => ({isLive: false}));
