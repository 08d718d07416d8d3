import { generatePDF } from 'react-native-html-to-pdf';

import { getRegion } from '@/lib/locale';
import { createSerialQueue } from '@/lib/serialQueue';
import type { Localization } from '@/services/device';
import type { PdfRenderer } from '@/services/files';

import { awaitWithTimeout } from './awaitWithTimeout';
import { moveTemporaryFile } from './fileSystem';

// Sizes are in points, and integers because Android reads them with `getInt`.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
/** Only iOS reads this margin; Android uses the document's `@page` rule. */
const PAGE_MARGIN = 36;

// eslint-disable-next-line no-restricted-syntax -- The paper is white in every theme.
const PAPER_COLOR = '#FFFFFF';

/** The regions whose CLDR paper size is US Letter. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** iOS never settles after a load failure. Android rejects by itself at 30 s. */
const RENDER_TIMEOUT_MS = 35_000;

function getPageSize(locale: string): { width: number; height: number } {
  return LETTER_REGIONS.has(getRegion(locale)) ? LETTER_SIZE : A4_SIZE;
}

export function createPdfRenderer(localization: Localization): PdfRenderer {
  // Android rejects a concurrent call, and iOS drops the promise of the earlier one.
  const enqueue = createSerialQueue();
  return {
    renderPdf: (html, destination) =>
      enqueue(async () => {
        const conversion = generatePDF({
          html,
          ...getPageSize(localization.getLocale()),
          padding: PAGE_MARGIN,
          bgColor: PAPER_COLOR,
        });
        const { filePath } = await awaitWithTimeout(conversion, RENDER_TIMEOUT_MS);
        await moveTemporaryFile(filePath, destination);
      }),
  };
}
