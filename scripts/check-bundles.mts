// Checks the exported iOS and Android bundles: their size, and that no module comes from dev/ or test/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const NON_PRODUCTION_SOURCE =
  /apps\/mobile\/(dev|test)\/|shared\/src\/testing\/|^\/(dev|test)\/|\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const directory = path.join('apps/mobile/dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`No Hermes bundle in ${directory}`);

  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  if (nonProductionSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${nonProductionSources.join(', ')}`);
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle is ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
}
