import { describe, expect, it } from 'vitest';

import { createFakeApi } from '@dev/api-fake';

import { createApiClient } from './client';

function createClientWithFakeApi(timeoutMs?: number) {
  const fakeApi = createFakeApi({ clock: { now: () => Date.parse('2027-01-11T08:00:00Z') } });
  const client = createApiClient({ baseUrl: 'http://api.test', fetch: fakeApi.fetch, timeoutMs });
  return { fakeApi, client };
}

describe('createApiClient', () => {
  it('resolves with the response body', async () => {
    const { fakeApi, client } = createClientWithFakeApi();
    const email = 'irmak@example.com';
    await client.POST('/auth/email/request', { body: { email } });
    const code = fakeApi.getLastCode(email) ?? '';

    const { data } = await client.POST('/auth/email/verify', { body: { email, code } });

    expect(data?.account.user.email).toBe('irmak@example.com');
  });

  it('resolves with the error code of a refused request', async () => {
    const { client } = createClientWithFakeApi();

    expect((await client.GET('/me')).error?.error.code).toBe('unauthorized');
  });

  it('rejects when the server is unreachable', async () => {
    const { fakeApi, client } = createClientWithFakeApi();
    fakeApi.state.network = 'offline';

    await expect(client.GET('/me')).rejects.toThrow('Network request failed');
  });

  it('aborts a request after timeoutMs', async () => {
    const { fakeApi, client } = createClientWithFakeApi(20);
    fakeApi.state.network = 'hang';

    await expect(client.GET('/me')).rejects.toThrow('Request aborted');
  });
});
