import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import { expect, test, type Page } from '@playwright/test';

import { openScenario, openTab, pressButton } from './app';

const PNG_SIGNATURE_LENGTH = 8;
const CHUNK_OVERHEAD_LENGTH = 12;
const LOCATION_MARKER = 'GPS 41.0082N 28.9784E';

test.use({ deviceScaleFactor: 2 });

function listChunkTypes(png: Buffer): string[] {
  const types = new Set<string>();
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset < png.length) {
    types.add(png.toString('ascii', offset + 4, offset + 8));
    offset += png.readUInt32BE(offset) + CHUNK_OVERHEAD_LENGTH;
  }
  return [...types];
}

function readSize(png: Buffer) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

/** Returns `png` with an EXIF chunk, whose image description is `LOCATION_MARKER`, after IHDR. */
function addExifChunk(png: Buffer): Buffer {
  const description = Buffer.from(`${LOCATION_MARKER}\0`);
  const tiff = Buffer.from('4d4d002a000000080001010e0002000000000000001a00000000', 'hex');
  tiff.writeUInt32BE(description.length, 14);
  const body = Buffer.concat([Buffer.from('eXIf'), tiff, description]);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(chunk.length - CHUNK_OVERHEAD_LENGTH, 0);
  chunk.writeUInt32BE(crc32(body), chunk.length - 4);
  const headerEnd = PNG_SIGNATURE_LENGTH + png.readUInt32BE(8) + CHUNK_OVERHEAD_LENGTH;
  return Buffer.concat([png.subarray(0, headerEnd), chunk, png.subarray(headerEnd)]);
}

async function exportPng(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  return readFile(await (await download).path());
}

async function choosePhoto(page: Page, buffer: Buffer) {
  await page.getByRole('radio', { name: 'Sticker' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Share image' })).toBeEnabled();
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'share-runs', { api: 'memory' });
  await openTab(page, 'Runs');
  await pressButton(page, /Tuesday 16 February 2027/);
  await pressButton(page, /^Share$/);
});

test('each card exports as a 1080 px PNG without metadata', async ({ page }) => {
  const neonPng = await exportPng(page);
  await page.getByRole('radio', { name: 'Classic' }).click();
  const classicPng = await exportPng(page);
  const photo = addExifChunk(await page.screenshot());
  expect(listChunkTypes(photo)).toContain('eXIf');
  await choosePhoto(page, photo);
  const stickerPng = await exportPng(page);

  for (const png of [neonPng, classicPng, stickerPng]) {
    expect(readSize(png)).toEqual({ width: 1080, height: 1440 });
    expect(listChunkTypes(png).filter((type) => /eXIf|.[ET]Xt/.test(type))).toEqual([]);
    expect(png.includes(LOCATION_MARKER)).toBe(false);
  }
});

test('a sticker dragged past the corner stays inside the photo', async ({ page }) => {
  await choosePhoto(page, await page.screenshot());
  await page.mouse.move(100, 520);
  await page.mouse.down();
  await page.mouse.move(385, 60, { steps: 10 });
  await page.mouse.up();

  const preview = page.getByRole('img', { name: /KILOMETRES 10.04/ });
  const measureMargins = async () => {
    const photo = await preview.boundingBox();
    const sticker = await page.getByTestId('sticker').boundingBox();
    if (!photo || !sticker) return null;
    return {
      top: Math.round(sticker.y - photo.y),
      right: Math.round(photo.x + photo.width - sticker.x - sticker.width),
    };
  };
  await expect.poll(measureMargins).toEqual({ top: 6, right: 6 });
});
