import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_PATH_PATTERN =
  /(?:node_modules\/react-native-(?:gesture-handler|reanimated|worklets|keyboard-controller)\/.*\.js|\/src\/.*\.tsx?)$/;
const WORKLET_CODE_PATTERN = /worklet|reanimated|gesture-handler/;

/** Applies the worklets Babel plugin, as Metro does. It adds closure metadata and swaps no module. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (!WORKLET_PATH_PATTERN.test(id) || !WORKLET_CODE_PATTERN.test(code)) return null;
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}
