import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import accessibility from 'eslint-plugin-react-native-a11y';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A feature may import only the features before it, so features form no cycle. */
const FEATURE_ORDER = [
  'stores',
  'productPage',
  'storage',
  'returns',
  'billing',
  'reminders',
  'receipts',
  'exports',
  'backup',
  'settings',
];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  'react-native-bootsplash',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'store-billing',
  '@/services/native/*',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const ABOVE_FEATURES = ['@/screens/*', '@/navigation/*', '@/App'];
const ABOVE_COMPONENTS = [...ABOVE_FEATURES, '@/features/*'];

function restrictImports(files, upperLayers, { allowsNativePackages = false } = {}) {
  const patterns = [
    { group: ['**/dev/**', '**/test/**', 'node:*'], message: 'src/ runs on the phone only.' },
    { regex: '^\\.\\./\\.\\./(?!.*\\.json$)', message: 'Use the @/ alias across directories.' },
  ];
  if (upperLayers.length > 0) {
    patterns.push({ group: upperLayers, message: 'Imports point from upper to lower layers.' });
  }
  if (!allowsNativePackages) {
    patterns.push({ group: NATIVE_ONLY_PACKAGES, message: 'Use a service interface.' });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement this API on both platforms.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'crypto', 'Temporal', 'Buffer', 'window', 'document'].map(
      (name) => ({ name, message: MISSING_IN_HERMES }),
    ),
    ...['URL', 'URLSearchParams'].map((name) => ({
      name,
      message: "React Native's class misparses URLs; import it from whatwg-url-minimum.",
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
      property,
      message: MISSING_IN_HERMES,
    })),
    ...[
      'PluralRules',
      'RelativeTimeFormat',
      'Locale',
      'DisplayNames',
      'ListFormat',
      'Segmenter',
      'supportedValuesOf',
    ].map((property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES })),
    { object: 'z', property: 'url', message: 'z.url() calls the global URL class.' },
  ],
};

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage'] },
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': accessibility },
    rules: {
      ...hermesRules,
      ...accessibility.configs.basic.rules,
      // A hint is needed only where the label leaves the result unclear.
      'react-native-a11y/has-accessibility-hint': 'off',
      'no-console': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Color literals belong in src/theme/.',
        },
        {
          selector: "Property[key.name='fontSize'][value.type='Literal']",
          message: 'Font size literals belong in src/theme/.',
        },
      ],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/components/**'], ABOVE_COMPONENTS),
  restrictImports(['src/{theme,lib,services}/**'], [...ABOVE_COMPONENTS, '@/components/*']),
  restrictImports(['src/services/native/**'], [...ABOVE_COMPONENTS, '@/components/*'], {
    allowsNativePackages: true,
  }),
  FEATURE_ORDER.map((feature, index) =>
    restrictImports(
      [`src/features/${feature}/**`],
      [...ABOVE_FEATURES, ...FEATURE_ORDER.slice(index + 1).map((name) => `@/features/${name}/*`)],
    ),
  ),
);
