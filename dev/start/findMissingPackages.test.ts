import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { findMissingPackages } from './findMissingPackages';

it.each([
  { installedNames: [], expected: ['hono', '@types/pg'] },
  { installedNames: ['hono'], expected: ['@types/pg'] },
  { installedNames: ['hono', '@types/pg'], expected: [] },
])('returns $expected when $installedNames are installed', ({ installedNames, expected }) => {
  const directory = mkdtempSync(join(tmpdir(), 'pacelight-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const manifest = { dependencies: { hono: '4' }, devDependencies: { '@types/pg': '8' } };
  writeFileSync(join(directory, 'package.json'), JSON.stringify(manifest));
  for (const name of installedNames) {
    mkdirSync(join(directory, 'node_modules', name), { recursive: true });
  }

  expect(findMissingPackages(directory)).toEqual(expected);
});
