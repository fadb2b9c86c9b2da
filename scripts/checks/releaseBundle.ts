import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from '../projectRoot';
import {runCommand} from './runCommand';

const FORBIDDEN_SOURCE =
  /^(dev|test|server|bench|scripts)\/|^(src|contract)\/.*__tests__\//;

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function readSourcePaths(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

/** Fails unless the release bundle builds, holds only app code, and compiles. */
export function checkReleaseBundle(
  platform: string,
  outputDirectory: string,
): string {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  assert.ok(
    sourcePaths.includes('index.js'),
    `${sourceMapPath} does not list index.js`,
  );
  const forbiddenPaths = sourcePaths.filter(source =>
    FORBIDDEN_SOURCE.test(source),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  return `${sourcePaths.length} modules compiled to ${sizeMb} MB of bytecode`;
}
