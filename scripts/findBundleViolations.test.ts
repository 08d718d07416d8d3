/** @jest-environment node */
import path from 'node:path';

import { findBundleViolations } from './findBundleViolations';

const ROOT_DIRECTORY = path.resolve('/keepby');

test.each(['dev/main.tsx', 'test/fakes/fakeBilling.ts'])('reports the module %s', (sourcePath) => {
  const bundle = { code: '', sourcePaths: [path.join(ROOT_DIRECTORY, sourcePath)] };
  expect(findBundleViolations(bundle, ROOT_DIRECTORY)).toEqual([
    `contains the module ${path.normalize(sourcePath)}`,
  ]);
});

test.each(['Sample Shop', 'sampleshop'])('reports the text %s', (text) => {
  const bundle = { code: `var name = "${text}";`, sourcePaths: [] };
  expect(findBundleViolations(bundle, ROOT_DIRECTORY)).toEqual([`contains the text "${text}"`]);
});

test.each(['src/App.tsx', 'node_modules/library/dev/index.js', 'devices/index.ts'])(
  'accepts the module %s',
  (sourcePath) => {
    const bundle = { code: '', sourcePaths: [path.join(ROOT_DIRECTORY, sourcePath)] };
    expect(findBundleViolations(bundle, ROOT_DIRECTORY)).toEqual([]);
  },
);
