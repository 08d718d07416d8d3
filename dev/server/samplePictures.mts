import { readFile } from 'node:fs/promises';

import type { Connect, Plugin } from 'vite';

/** Fluent Emoji, by Microsoft, under the MIT licence. */
const ICON_SET_PATH = 'node_modules/@iconify-json/fluent-emoji/icons.json';

interface IconSet {
  icons: Record<string, { body: string } | undefined>;
}

/** Serves `/sample-pictures/<name>`. The icon set is too large to send to the browser. */
export function createSamplePicturesPlugin(): Plugin {
  let iconSet: Promise<IconSet> | undefined;
  function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use('/sample-pictures/', async (request, response, next) => {
      iconSet ??= readFile(ICON_SET_PATH, 'utf8').then((json) => JSON.parse(json));
      const icon = (await iconSet).icons[request.url?.slice(1) ?? ''];
      if (!icon) return next();
      response.setHeader('Content-Type', 'image/svg+xml');
      response.end(
        `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="-3 -3 38 38">${icon.body}</svg>`,
      );
    });
  }
  return { name: 'sample-pictures', configureServer: addRoute, configurePreviewServer: addRoute };
}
