import { execFileSync } from 'node:child_process';

/** Returns the command's standard output, and throws if it fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function runReactNative(...commandArguments: string[]): string {
  return runCommand('npx', ['react-native', ...commandArguments]);
}
