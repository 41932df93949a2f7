import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildBundle } from './buildBundle.mts';
import { checkAutolinking, checkCodegen } from './checkNativeModules.mts';

const OUTPUT_DIRECTORY = 'build/bundle';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const platform of ['android', 'ios'] as const) {
  const libraryCount = checkAutolinking(platform);
  checkCodegen(platform, join(OUTPUT_DIRECTORY, `${platform}-codegen`));
  const byteCount = buildBundle(platform, join(OUTPUT_DIRECTORY, platform));
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(
      2,
    )} MB of bytecode, ${libraryCount} native libraries linked`,
  );
}
