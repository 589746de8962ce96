import type { SecureStorage } from '@/types/secureStorage';

export interface FakeSecureStorageState {
  items: Record<string, string>;
}

export interface FakeSecureStorage extends SecureStorage {
  state: FakeSecureStorageState;
}

export function createFakeSecureStorage(
  state: FakeSecureStorageState = { items: {} },
): FakeSecureStorage {
  return {
    state,
    getItem: async (key) => state.items[key] ?? null,
    setItem: async (key, value) => {
      state.items[key] = value;
    },
    deleteItem: async (key) => {
      Reflect.deleteProperty(state.items, key);
    },
  };
}
