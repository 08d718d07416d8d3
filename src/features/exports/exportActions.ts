import { buildDoneSections, buildOpenSections } from '@/features/returns/sections';
import type { ActionContext } from '@/features/storage/actionContext';
import { createTemporaryFile } from '@/features/storage/filePaths';
import { getZonedDate } from '@/lib/timeZone';

import { buildCalendar } from './buildCalendar';
import { buildCsv } from './buildCsv';
import { buildPdfHtml } from './buildPdfHtml';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', ics: 'text/calendar' };

export type ExportFormat = keyof typeof MIME_TYPES;

/** Writes the returns in the list's order and opens the share sheet. */
export async function exportReturns(
  context: ActionContext,
  format: ExportFormat,
): Promise<'shared' | 'empty'> {
  const { repository, clock, localization, files, pdfRenderer, shareSheet } = context;
  const { items: storedItems } = await repository.getData();
  const now = clock.getNow();
  const today = getZonedDate(now, clock.getTimeZone());
  const locale = localization.getLocale();
  const doneSections = format === 'ics' ? [] : buildDoneSections(storedItems);
  const items = [...buildOpenSections(storedItems, today), ...doneSections].flatMap(
    (section) => section.items,
  );
  if (items.length === 0) return 'empty';

  const file = createTemporaryFile(`keepby-returns-${today}.${format}`);
  if (format === 'pdf') await pdfRenderer.renderPdf(buildPdfHtml(items, today, locale), file);
  else
    await files.writeText(
      file,
      format === 'csv' ? buildCsv(items) : buildCalendar(items, now, locale),
    );
  await shareSheet.shareFile(file, MIME_TYPES[format]);
  return 'shared';
}
