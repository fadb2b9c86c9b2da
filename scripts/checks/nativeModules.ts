import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';
import {PROJECT_ROOT} from '../projectRoot';
import {runCommand} from './runCommand';

interface CliConfig {
  project: Record<string, object | null>;
  dependencies: Record<
    string,
    {platforms: Record<string, object | null>} | undefined
  >;
}

function getPackageDirectory(name: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', name);
}

function listNativePackages(): string[] {
  return Object.keys(packageJson.dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(getPackageDirectory(name)).some(file =>
        file.endsWith('.podspec'),
      ),
  );
}

function getCodegenName(packageName: string): string | undefined {
  const filePath = path.join(getPackageDirectory(packageName), 'package.json');
  const manifest: {
    codegenConfig?: {name: string; includesGeneratedCode?: boolean};
  } = JSON.parse(readFileSync(filePath, 'utf8'));
  const {codegenConfig} = manifest;
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

/** Fails unless every dependency with native code is linked on `platform`. */
export function checkAutolinking(platform: string): string {
  const config: CliConfig = JSON.parse(
    runCommand('npx', ['react-native', 'config', '--platform', platform]),
  );
  assert.ok(config.project[platform], `No ${platform} project was found`);
  const packageNames = listNativePackages();
  for (const name of packageNames) {
    assert.ok(
      config.dependencies[name]?.platforms[platform],
      `${name} is not autolinked on ${platform}`,
    );
  }
  return `${packageNames.length} packages autolinked`;
}

/** Fails unless codegen writes code for every dependency that declares a spec. */
export function checkCodegen(
  platform: string,
  outputDirectory: string,
): string {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const files = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const specNames = listNativePackages().flatMap(
    name => getCodegenName(name) ?? [],
  );
  for (const specName of specNames) {
    assert.ok(
      files.some(file => file.includes(specName)),
      `Codegen wrote nothing for ${specName} on ${platform}`,
    );
  }
  return `${specNames.length} specs generated`;
}
