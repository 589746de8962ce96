import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_DISMISSED_ID_COUNT = 100;

/** The ids of the notices that the runner has closed on Today, oldest first. */
export const useDismissedNoticeStore = create(
  persist(() => ({ dismissedIds: [] as string[] }), {
    name: 'dismissedNotices',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function dismissNotice(id: string): void {
  useDismissedNoticeStore.setState(({ dismissedIds }) => ({
    dismissedIds: [...dismissedIds, id].slice(-MAX_DISMISSED_ID_COUNT),
  }));
}
