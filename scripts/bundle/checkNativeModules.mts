import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Platform } from './buildBundle.mts';
import { runReactNative } from './runCommand.mts';

type CliConfiguration = {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
};

function listNativeDependencies(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      existsSync(join('node_modules', name, 'android')),
  );
}

/** Returns the number of native libraries, all of which the platform's project links. */
export function checkAutolinking(platform: Platform): number {
  const configuration: CliConfiguration = JSON.parse(
    runReactNative('config', `--platform=${platform}`),
  );
  if (!configuration.project[platform]) {
    throw new Error(`The React Native CLI finds no ${platform} project.`);
  }
  const names = listNativeDependencies();
  const unlinkedNames = names.filter(
    name => !configuration.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}.`,
    );
  }
  return names.length;
}

export function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): void {
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  );
  if (readdirSync(outputDirectory).length === 0) {
    throw new Error(`Codegen wrote nothing to ${outputDirectory}.`);
  }
}
