import type { CalendarDate } from '@/lib/calendarDate';

const BAR_WIDTHS = [3, 1, 2, 4, 1, 1, 3, 2, 1, 4, 2, 1, 3, 1, 1, 2, 4, 1, 3, 2, 2, 1, 4, 1, 2, 3];

/** Returns a drawn receipt photo and the text that recognition would find on it. */
export function createSampleReceipt(date: CalendarDate): { photoUri: string; text: string } {
  const lines = [
    'SAMPLE SHOP',
    `${date} 14:32`,
    '--------------------',
    'KETTLE 1.2L    29.99',
    'TAX             2.47',
    'TOTAL          32.46',
    '--------------------',
  ];
  const textElements = lines.map((line, index) => {
    const font = index === 0 ? 'font-size="46" font-weight="bold"' : 'font-size="28"';
    return `<text xml:space="preserve" x="400" y="${130 + index * 46}" ${font}>${line}</text>`;
  });
  const bars = BAR_WIDTHS.map(
    (width, index) => `<rect x="${232 + index * 13}" y="430" width="${width * 2.4}" height="64"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="980" height="600" viewBox="-90 0 980 600">
    <rect x="-90" width="980" height="600" fill="#8d8578"/>
    <g transform="rotate(-2 400 300)" font-family="monospace" text-anchor="middle" fill="#2a2a2a">
      <rect x="190" y="56" width="420" height="484" fill="#fff"/>${textElements.join('')}${bars.join('')}
    </g></svg>`;
  return { photoUri: `data:image/svg+xml;base64,${btoa(svg)}`, text: lines.join('\n') };
}
