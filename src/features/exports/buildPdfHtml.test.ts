import { DomUtils, parseDocument } from 'htmlparser2';

import { SAMPLE_IMAGE_URL, SAMPLE_PRODUCT_URL } from '../../../test/fakes/sampleShop';
import { createReturnItem, createReturnItems, TODAY } from '../../../test/helpers/createReturnItem';
import { buildPdfHtml } from './buildPdfHtml';

function listTexts(html: string, tagName: string) {
  return DomUtils.getElementsByTagName(tagName, parseDocument(html)).map(DomUtils.textContent);
}

test('writes one cell per column', () => {
  const html = buildPdfHtml([createReturnItem({ title: 'Kettle' })], TODAY, 'en-US');
  expect(listTexts(html, 'td')).toEqual([
    'Kettle',
    'Sample Shop',
    '20.00',
    'USD',
    'Dec 21, 2026',
    '30',
    'Jan 20, 2027',
    'Open',
  ]);
});

test('shows the Keepby heading and the export date', () => {
  expect(listTexts(buildPdfHtml(createReturnItems(2), TODAY, 'en-US'), 'header')).toEqual([
    'Keepby2 returns · Exported January 10, 2027',
  ]);
});

test('keeps markup in a value as text', () => {
  const markup = '</td><img src="x" onerror="alert(1)">&amp;';
  const html = buildPdfHtml(
    [createReturnItem({ title: markup, storeName: markup })],
    TODAY,
    'en-US',
  );
  expect(listTexts(html, 'td').slice(0, 2)).toEqual([markup, markup]);
});

test('references no remote resource and forbids loading one', () => {
  const html = buildPdfHtml(
    [createReturnItem({ url: SAMPLE_PRODUCT_URL, imageUrl: SAMPLE_IMAGE_URL })],
    TODAY,
    'en-US',
  );
  expect(html).not.toContain('://');
  expect(html).toContain("default-src 'none'");
});
