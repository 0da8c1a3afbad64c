// Fails when a production bundle in dist/ holds development code, by the bundles' source maps.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/_expo/static/js';
const PLATFORMS = ['ios', 'android', 'web'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|tools)\/|\.test\.tsx?$/;

function listBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as {
        sources: string[];
      };
      return sourceMap.sources;
    });
}

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/index.tsx')) {
    throw new Error(
      `The ${platform} source maps do not list /index.tsx, so their paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
