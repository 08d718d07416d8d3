/** @jest-environment node */
import { readdirSync } from 'node:fs';

import { readJson, resolvePath, runReactNativeCli } from './projectFiles';

interface CliConfig {
  dependencies: Record<string, { platforms: { ios: object | null; android: object | null } }>;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(resolvePath('node_modules', packageName)).some((fileName) =>
    fileName.endsWith('.podspec'),
  );
}

const { dependencies } = readJson<{ dependencies: Record<string, string> }>('package.json');
const nativePackageNames = Object.keys(dependencies)
  .filter((packageName) => packageName !== 'react-native')
  .filter(hasNativeCode);

let config: CliConfig;

beforeAll(() => {
  config = JSON.parse(runReactNativeCli(['config']));
});

test.each(nativePackageNames)('links %s on both platforms', (packageName) => {
  expect(config.dependencies[packageName]?.platforms).toMatchObject({
    ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    android: { packageInstance: expect.stringMatching(/^new \w+/) },
  });
});

test('links store-billing on Android with its package class and generated library', () => {
  expect(config.dependencies['store-billing']?.platforms.android).toMatchObject({
    packageImportPath: 'import app.keepby.storebilling.StoreBillingPackage;',
    libraryName: 'StoreBillingSpec',
  });
});
