import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

const EMAIL = 'irmak@example.com';

async function submitEmail(text) {
  await pressButton('Continue with e-mail');
  fireEvent.changeText(await screen.findByLabelText('E-mail'), text);
  await pressButton('Send code');
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

describe('EmailSignInScreen', () => {
  it('signs in with spaces and capitals in Turkish', async () => {
    const env = await renderApp();
    await pressButton('Türkçe');
    await pressButton('E-posta ile devam et');
    fireEvent.changeText(await screen.findByLabelText('E-posta'), ' Irmak@Example.com ');
    await pressButton('Kodu gönder');
    const codeField = await screen.findByLabelText('6 haneli kod');
    const code = await env.readSignInCode(EMAIL);
    fireEvent.changeText(codeField, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Önce seni biraz tanıyalım')).toBeOnTheScreen();
    expect(env.fakeApi.requests[0].body).toEqual({ email: EMAIL, locale: 'tr' });
  });

  it('rejects a malformed address without a request', async () => {
    const env = await renderApp();
    await submitEmail('irmak@example');
    expect(await screen.findByText(/doesn’t look like an e-mail address/)).toBeOnTheScreen();
    expect(env.fakeApi.requests).toEqual([]);
  });

  it('keeps the address when the server is unreachable', async () => {
    const env = await renderApp();
    env.fakeApi.state.network = 'offline';
    await submitEmail(EMAIL);
    expect(await screen.findByText(/^Connect to sign in/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it('names the delay of a rate limit', async () => {
    await renderApp({
      prepare: (env) => env.services.api.POST('/auth/email/request', { body: { email: EMAIL } }),
    });
    await submitEmail(EMAIL);
    expect(await screen.findByText('Too many tries. Try again in 1 min.')).toBeOnTheScreen();
  });

  it('keeps a wrong code in the field', async () => {
    await renderApp();
    await submitEmail(EMAIL);
    await enterCode('000 000');
    expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('000 000');
  });

  it('replaces an expired code after the resend delay', async () => {
    const env = await renderApp();
    await submitEmail(EMAIL);
    expect(await screen.findByRole('button', { name: 'New code in 1:00' })).toBeDisabled();
    act(() => env.clock.addMinutes(10));
    await enterCode(await env.readSignInCode(EMAIL));
    await screen.findByText('That code has expired. Send a new one.');

    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way.');
    await enterCode(await env.readSignInCode(EMAIL));
    expect(await screen.findByText('First, a little about you')).toBeOnTheScreen();
  });

  it('returns to the sent code without a second request', async () => {
    const env = await renderApp();
    await submitEmail(EMAIL);
    await screen.findByText('Check your inbox');
    await pressButton('Back');
    await pressButton('Send code');
    await screen.findByText('Check your inbox');
    expect(env.fakeApi.requests).toHaveLength(1);
  });

  it('prefills a returning account on a new device', async () => {
    const env = await renderApp();
    env.fakeApi.seedAccount({ email: EMAIL, weightKg: 61.5, unit: 'mi' });
    await submitEmail(EMAIL);
    await screen.findByText('Check your inbox');
    await enterCode(await env.readSignInCode(EMAIL));
    expect(await screen.findByLabelText('Body weight')).toHaveDisplayValue('61.5');
    expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
  });
});
