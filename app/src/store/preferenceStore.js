import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of the device, not of a member. `appearance` is 'system', 'light' or 'dark'. */
export const usePreferenceStore = create(
  persist(() => ({ appearance: 'system', companyCode: '', dismissedResetId: null }), {
    name: 'intray/preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
