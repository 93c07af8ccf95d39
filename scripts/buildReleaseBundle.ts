import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenModules } from './findForbiddenModules';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** A reserved name (RFC 2606), for bundles that are checked but never installed. */
export const EXAMPLE_API_BASE_URL = 'https://arribo.example';

const PROJECT_ROOT = path.resolve(__dirname, '..');

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(platform: Platform, apiBaseUrl: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Metro's cache outlives a change to babel.config.js.
      '--reset-cache',
      // Gradle and Xcode also leave minification to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, API_BASE_URL: apiBaseUrl },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function assertNoForbiddenModules(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as IndexSourceMap;
  const modulePaths = sourceMap.sections.flatMap((section) => section.map.sources);
  const forbiddenModules = findForbiddenModules(modulePaths, PROJECT_ROOT);
  if (forbiddenModules.length > 0) {
    throw new Error(`${bundlePath} contains development modules:\n${forbiddenModules.join('\n')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (!hermesc) throw new Error(`hermesc has no binary for the host ${process.platform}`);
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', hermesc),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

/** Writes the platform's release bundle and its Hermes bytecode under build/. */
export function buildReleaseBundle(
  platform: Platform,
  apiBaseUrl: string,
): { bytecodePath: string; sizeBytes: number } {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, apiBaseUrl, bundlePath);
  assertNoForbiddenModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  return { bytecodePath, sizeBytes: statSync(bytecodePath).size };
}
