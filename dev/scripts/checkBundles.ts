// Fails when an exported phone bundle contains a module from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLES_DIRECTORY = path.join(__dirname, '../../dist/_expo/static/js');

for (const platform of ['android', 'ios']) {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  const sourcePaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
  if (!sourcePaths.includes('/src/App.tsx'))
    throw new Error(`the source map in ${directory} does not list /src/App.tsx`);

  const developmentPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));
  if (developmentPaths.length > 0) throw new Error(`the ${platform} bundle contains ${developmentPaths.join(', ')}`);
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
