import { create } from 'zustand';

/** The ids of the open sheets, with the topmost last. */
export const useOpenSheetsStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Returns a function that unregisters the sheet. */
export function registerOpenSheet(sheetId: string): () => void {
  useOpenSheetsStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useOpenSheetsStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}
