import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';

async function openShareCard() {
  const environment = await renderApp({ scenario: 'share-runs' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Runs' }));
  await pressButton(/Tuesday 16 February 2027/);
  await pressButton('Share');
  return environment;
}

async function choosePhoto() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Sticker' }));
  await pressButton('Choose a photo');
}

async function waitForEnabledButton(name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
}

describe('ShareCardScreen', () => {
  it('reports a failed export and shares on the next attempt', async () => {
    const { viewCapture, sharing } = await openShareCard();
    viewCapture.state.isFailing = true;
    await pressButton('Share image');
    expect(await screen.findByText(/^We couldn’t make the image/)).toBeOnTheScreen();

    viewCapture.state.isFailing = false;
    await waitForEnabledButton('Share image');
    await pressButton('Share image');
    await waitFor(() => expect(sharing.sharedUris).toEqual(['file:///cache/capture.png']));
  });

  it('reports that sharing is unavailable', async () => {
    const { sharing } = await openShareCard();
    sharing.state.isAvailable = false;
    await pressButton('Share image');
    expect(await screen.findByText(/^Sharing isn’t available/)).toBeOnTheScreen();
  });

  it('links to Settings when the library is denied', async () => {
    const { photoPicker, links } = await openShareCard();
    photoPicker.state.outcome = 'denied';
    await choosePhoto();
    await screen.findByText('Photo access is off');
    await pressButton('Open Settings');
    expect(links.openedUrls).toEqual(['app-settings:']);
  });

  it('disables sharing until the photo has loaded', async () => {
    await openShareCard();
    await choosePhoto();
    expect(await screen.findByRole('button', { name: 'Share image' })).toBeDisabled();
    fireEvent(screen.UNSAFE_getByType(Image), 'load');
    await waitForEnabledButton('Share image');
  });

  it('keeps the photo when a second pick is cancelled', async () => {
    const { photoPicker } = await openShareCard();
    await choosePhoto();
    await screen.findByRole('button', { name: 'Change photo' });
    fireEvent(screen.UNSAFE_getByType(Image), 'load');
    photoPicker.state.outcome = 'cancelled';
    await pressButton('Change photo');
    await waitForEnabledButton('Share image');
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///cache/photo.jpg' });
  });

  it('asks for another photo when one cannot be decoded', async () => {
    await openShareCard();
    await choosePhoto();
    await screen.findByRole('button', { name: 'Change photo' });
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(await screen.findByText(/^We couldn’t open that photo/)).toBeOnTheScreen();
    await waitForEnabledButton('Choose a photo');
  });
});
