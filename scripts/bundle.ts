/** Builds both release bundles into build/, checks their content and compiles them with hermesc. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleViolations } from './findBundleViolations';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

function buildBundle(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function checkBundle(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const bundle = { code: readFileSync(bundlePath, 'utf8'), sourcePaths: sourceMap.sources };
  const violations = findBundleViolations(bundle, ROOT_DIRECTORY);
  if (violations.length > 0) throw new Error(`${bundlePath} ${violations.join(', ')}`);
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for platform ${process.platform}`);
  runCommand(path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', hermescPath), [
    '-emit-binary',
    '-O',
    // Suppresses the warnings about globals that React Native defines at run time.
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  checkBundle(bundlePath);
  compileBundle(bundlePath, bytecodePath);
  console.log(
    `${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${statSync(bytecodePath).size} bytes`,
  );
}
