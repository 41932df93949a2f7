import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { runCommand, runReactNative } from './runCommand.mts';

export type Platform = 'android' | 'ios';

const MAX_BYTECODE_BYTES = 5_500_000;
const RELEASE_SOURCE_PATTERN =
  /^(src\/|avatar\/|node_modules\/|App\.tsx$|app\.json$|index\.js$|__prelude__$)/;
const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle as the native build does, and returns its bytecode size in bytes. */
export function buildBundle(
  platform: Platform,
  outputDirectory: string,
): number {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  assertOnlyReleaseSources(sourceMapPath);

  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`,
    );
  }
  return byteCount;
}

function assertOnlyReleaseSources(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const unexpectedSources = sourceMap.sources
    .map(source => relative('.', source))
    .filter(source => !RELEASE_SOURCE_PATTERN.test(source));
  if (unexpectedSources.length > 0) {
    throw new Error(
      `The release bundle contains files outside src/ and avatar/: ${unexpectedSources.join(
        ', ',
      )}.`,
    );
  }
}
