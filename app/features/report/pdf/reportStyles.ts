import { colorsByScheme } from '@/app/theme/colors';

export const PRINT_COLORS = colorsByScheme.light;

const { text, textMuted, border, primary, primaryTint, warning, warningTint } = PRINT_COLORS;

export const REPORT_STYLES = `
  @page {
    size: A4;
    margin: 16mm 18mm;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${textMuted}; }
  }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${text}; font: 9.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
  article + article { break-before: page; }
  section, tr, svg { break-inside: avoid; }
  header { border-bottom: 2px solid ${primary}; padding-bottom: 6pt; margin-bottom: 10pt; }
  h1 { font-size: 17pt; margin: 0; }
  h2 { font-size: 11pt; color: ${primary}; margin: 12pt 0 4pt; break-after: avoid; }
  p { margin: 4pt 0; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 2.5pt 0 2.5pt 8pt; border-bottom: 1px solid ${border}; text-align: right; vertical-align: baseline; }
  th { font-weight: 400; color: ${textMuted}; }
  tr > :first-child { padding-left: 0; text-align: left; }
  svg { display: block; width: 100%; font-size: 10px; }
  .muted { color: ${textMuted}; }
  .columns { display: flex; gap: 18pt; }
  .columns > * { flex: 1; min-width: 0; }
  .headline { align-items: center; padding: 8pt 12pt; border-radius: 8pt; background: ${primaryTint}; }
  .headline > :last-child { flex: 1.3; }
  .headline th, .headline td { border: 0; padding-block: 1pt; }
  .headline b { font-size: 24pt; line-height: 1.15; }
  .notice { padding: 5pt 8pt; border-radius: 5pt; color: ${warning}; background: ${warningTint}; }
  .notes { white-space: pre-wrap; }
  sub { line-height: 0; }
  footer { margin-top: 12pt; font-size: 8pt; }
  .working td { text-align: left; }
  .working th { width: 34%; }
  .working b { white-space: nowrap; }
  .bar-track { display: inline-block; width: 110pt; }
  .bar { height: 6pt; min-width: 1pt; border-radius: 3pt; background: ${primary}; }
`;
