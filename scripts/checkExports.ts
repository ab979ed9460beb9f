/** Builds the iOS and Android release bundles, and fails if either holds development code. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from '@/dev/environment';

const OUTPUT_DIRECTORY = 'output/export';
const PLATFORMS = ['ios', 'android'];

/** Paths in a source map are relative to the project root, with a leading slash. */
const ENTRY_POINT = '/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\/|\.(test|spec)\.tsx?$/;

/** A color variable that occurs only in the compiled stylesheet. */
const STYLESHEET_MARKER = '--primarySubtle';

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as T;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_POINT)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_POINT}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}.`);
  }
  const bundle = readFileSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  // nativewind empties its compiled stylesheet whenever another process loads the Metro config.
  if (!bundle.includes(STYLESHEET_MARKER)) {
    throw new Error(`The ${platform} bundle has no stylesheet: ${STYLESHEET_MARKER} is missing.`);
  }
  const sizeMb = bundle.length / 1e6;
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`,
  );
}

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
execSync(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeFlag}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.invalid' },
});

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'metadata.json',
);
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform].bundle));
