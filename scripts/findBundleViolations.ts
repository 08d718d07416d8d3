import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const SAMPLE_SHOP_PATTERN = /sample ?shop/i;

interface Bundle {
  code: string;
  /** The `sources` of the source map: absolute, or relative to `rootDirectory`. */
  sourcePaths: string[];
}

/** Returns one message for each piece of development-only content in a release bundle. */
export function findBundleViolations(bundle: Bundle, rootDirectory: string): string[] {
  const violations = bundle.sourcePaths
    .map((sourcePath) => path.relative(rootDirectory, path.resolve(rootDirectory, sourcePath)))
    .filter((relativePath) =>
      DEVELOPMENT_DIRECTORIES.some((directory) => relativePath.startsWith(directory + path.sep)),
    )
    .map((relativePath) => `contains the module ${relativePath}`);

  const match = SAMPLE_SHOP_PATTERN.exec(bundle.code);
  if (match) violations.push(`contains the text "${match[0]}"`);
  return violations;
}
