import type { components } from '@/api/schema';
import type { Clock } from '@/types/clock';

type Account = components['schemas']['Account'];
export type AuthSession = components['schemas']['AuthSession'];
type Entitlement = components['schemas']['Entitlement'];
type User = components['schemas']['User'];

type StoredEntitlement = Omit<Entitlement, 'tier'>;

export interface StoredAccount {
  user: User;
  entitlement: StoredEntitlement;
  appleSubject?: string;
}

export interface FakeAccountSeed extends Partial<User> {
  entitlement?: Partial<StoredEntitlement>;
}

export interface AccountStore {
  accounts: Set<StoredAccount>;
  accountsByToken: Map<string, StoredAccount>;
  accountsByReceipt: Map<string, StoredAccount>;
  findAccountByEmail(email: string | null): StoredAccount | undefined;
  isPro(account: StoredAccount): boolean;
  serializeAccount(account: StoredAccount): Account;
  createAccount(seed: FakeAccountSeed): StoredAccount;
  createAuthSession(account: StoredAccount): AuthSession;
  deleteAccount(account: StoredAccount): void;
}

export function createAccountStore(clock: Pick<Clock, 'now'>): AccountStore {
  const accounts = new Set<StoredAccount>();
  const accountsByToken = new Map<string, StoredAccount>();
  const accountsByReceipt = new Map<string, StoredAccount>();
  let createdAccountCount = 0;
  let tokenCount = 0;

  function findAccountByEmail(email: string | null): StoredAccount | undefined {
    return email === null ? undefined : [...accounts].find(({ user }) => user.email === email);
  }

  function isPro({ entitlement }: StoredAccount): boolean {
    return entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) > clock.now();
  }

  function serializeAccount(account: StoredAccount): Account {
    return {
      user: { ...account.user },
      entitlement: { ...account.entitlement, tier: isPro(account) ? 'pro' : 'free' },
      serverTime: new Date(clock.now()).toISOString(),
    };
  }

  function createAccount({ entitlement, ...user }: FakeAccountSeed): StoredAccount {
    createdAccountCount += 1;
    const account: StoredAccount = {
      user: {
        id: `account-${createdAccountCount}`,
        email: 'runner@example.com',
        createdAt: new Date(clock.now()).toISOString(),
        locale: 'en',
        unit: 'km',
        weightKg: null,
        caffeineOk: false,
        ...user,
      },
      entitlement: { source: null, expiresAt: null, trialUsed: false, ...entitlement },
    };
    accounts.add(account);
    return account;
  }

  function createAuthSession(account: StoredAccount): AuthSession {
    tokenCount += 1;
    const token = `token-${tokenCount}`;
    accountsByToken.set(token, account);
    return { token, account: serializeAccount(account) };
  }

  function deleteAccount(account: StoredAccount): void {
    accounts.delete(account);
    for (const index of [accountsByToken, accountsByReceipt]) {
      for (const [key, owner] of index) if (owner === account) index.delete(key);
    }
  }

  return {
    accounts,
    accountsByToken,
    accountsByReceipt,
    findAccountByEmail,
    isPro,
    serializeAccount,
    createAccount,
    createAuthSession,
    deleteAccount,
  };
}
