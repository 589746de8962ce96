import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

interface PackageManifest {
  dependencies?: Record<string, string>;
  devDependencies?: Record<string, string>;
}

/** Names the dependencies of `packageDirectory` that are absent from its own node_modules. */
export function findMissingPackages(packageDirectory: string): string[] {
  const manifest: PackageManifest = JSON.parse(
    readFileSync(join(packageDirectory, 'package.json'), 'utf8'),
  );
  return Object.keys({ ...manifest.dependencies, ...manifest.devDependencies }).filter(
    (name) => !existsSync(join(packageDirectory, 'node_modules', name)),
  );
}
