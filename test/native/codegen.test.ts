/** @jest-environment node */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findMatches, readText, runReactNativeCli } from './projectFiles';

const IOS_OUTPUT = 'build/generated/ios/ReactCodegen';
const JAVA_OUTPUT = 'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';

const objectiveCModule = readText('modules/store-billing/ios/StoreBillingModule.mm');
const swiftClient = readText('modules/store-billing/ios/StoreKitClient.swift');
const kotlinModule = readText(
  'modules/store-billing/android/src/main/java/app/keepby/storebilling/StoreBillingModule.kt',
);

let outputDirectory: string;

function readOutput(filePath: string): string {
  return readText(path.join(outputDirectory, filePath));
}

function listObjectiveCSignatures(source: string): string[] {
  return findMatches(source, /^- (\(void\)[^;{]+)/gm).map((signature) =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'keepby-codegen-'));
  runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
});

test('the Objective-C module implements every method of the generated protocol', () => {
  const header = readOutput(`${IOS_OUTPUT}/StoreBillingSpec/StoreBillingSpec.h`);
  const [protocol] = findMatches(header, /@protocol NativeStoreBillingSpec(.+?)@end/gs);
  const expectedSignatures = listObjectiveCSignatures(protocol!);

  expect(expectedSignatures).not.toEqual([]);
  expect(listObjectiveCSignatures(objectiveCModule)).toEqual(
    expect.arrayContaining(expectedSignatures),
  );
});

test('the generated provider maps StoreBilling to the Objective-C class', () => {
  const [className] = findMatches(objectiveCModule, /@implementation (\w+)/g);
  expect(readOutput(`${IOS_OUTPUT}/RCTModuleProviders.mm`)).toContain(
    `@"StoreBilling": @"${className}"`,
  );
});

test('the Objective-C module calls the methods that the Swift client exports', () => {
  const calledNames = findMatches(objectiveCModule, /\[_client (\w+)/g);
  expect(calledNames.sort()).toEqual(findMatches(swiftClient, /public func (\w+)/g).sort());
});

test('the Kotlin module overrides every method of the generated class', () => {
  const javaSpec = readOutput(`${JAVA_OUTPUT}/NativeStoreBillingSpec.java`);
  const expectedSignatures = findMatches(javaSpec, /abstract void (.+);/g).map((signature) =>
    signature.replace(/(\w+) (\w+)/g, '$2: $1'),
  );

  expect(expectedSignatures).not.toEqual([]);
  expect(findMatches(kotlinModule, /override fun (.+\))/g)).toEqual(
    expect.arrayContaining(expectedSignatures),
  );
});

test('Swift and Kotlin together return exactly the statuses that the spec declares', () => {
  const spec = readText('modules/store-billing/src/NativeStoreBilling.ts');
  const [statusUnion] = findMatches(spec, /^ {2}status:([^;]+);/gm);
  const nativeStatuses = [
    ...findMatches(swiftClient, /"status": "(\w+)"/g),
    ...findMatches(kotlinModule, /createResult\("(\w+)"/g),
  ];
  expect(new Set(nativeStatuses)).toEqual(new Set(findMatches(statusUnion!, /'(\w+)'/g)));
});
