import { lightColors as colors } from './colors';

/** The style sheet of the PDF export. It uses system fonts, since the page loads no resource. */
export const PRINT_STYLES = `
@page { margin: 14mm 12mm; }
body { margin: 0; color: ${colors.text}; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-print-color-adjust: exact; }
header { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 12pt; padding: 13pt 16pt; border-radius: 12pt; background: ${colors.summary}; color: ${colors.onSummaryMuted}; }
h1 { margin: 0; color: ${colors.onSummary}; font-size: 20pt; letter-spacing: -0.3pt; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 6pt 5pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; white-space: nowrap; }
th { border-bottom: 1pt solid ${colors.primary}; color: ${colors.primary}; font-size: 7pt; letter-spacing: 0.4pt; text-transform: uppercase; }
.title, .store { white-space: normal; word-break: break-word; }
.title { width: 36%; }
.store { width: 16%; }
.price, .windowDays { text-align: right; font-variant-numeric: tabular-nums; }
td.title, td.deadline { font-weight: 600; }
.urgent { background: ${colors.urgentSurface}; }
.urgent .status { color: ${colors.urgentText}; font-weight: 600; }
.missed .status { color: ${colors.danger}; font-weight: 600; }
.done, footer { color: ${colors.textMuted}; }
footer { margin-top: 10pt; font-size: 8pt; }
`;
