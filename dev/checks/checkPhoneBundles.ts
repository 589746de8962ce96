// Usage: tsx checkPhoneBundles.ts EXPORT_DIRECTORY. Fails when a bundle holds a module from dev/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const exportDirectory = process.argv[2];
assert(exportDirectory, 'EXPORT_DIRECTORY is required');

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(mapName, `${bundleDirectory} has no source map`);

  const sourceMap = readFileSync(path.join(bundleDirectory, mapName), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  assert(sources.includes('/App.tsx'), `${mapName} does not list /App.tsx`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains modules from dev/`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
