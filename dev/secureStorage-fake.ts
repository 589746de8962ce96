import type { SecureStorage } from '@/types/secureStorage';

export interface FakeSecureStorage extends SecureStorage {
  state: { items: Record<string, string>; isFailing: boolean };
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const state: FakeSecureStorage['state'] = { items: {}, isFailing: false };

  function requireItems(): Record<string, string> {
    if (state.isFailing) throw new Error('Secure storage access failed: isFailing is true');
    return state.items;
  }

  return {
    state,
    getItem: async (key) => requireItems()[key] ?? null,
    setItem: async (key, value) => {
      requireItems()[key] = value;
    },
    deleteItem: async (key) => {
      Reflect.deleteProperty(requireItems(), key);
    },
  };
}
