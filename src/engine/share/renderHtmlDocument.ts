import { escape } from 'es-toolkit';

/** Every field is plain text except `bodyHtml` and `css`: the caller escapes any user text inside those. */
export interface HtmlDocument {
  title: string;
  subtitle: string;
  bodyHtml: string;
  /** Rules added after the shared ones. */
  css?: string;
}

/** Dark ink on white with pale fills, so that a page stays legible from a black-and-white printer. */
const SHARED_CSS = `
@page { size: A4; margin: 12mm; }
:root { --ink: #0f0f1a; --muted: #50506a; --line: #d5d8e6; --fill: #f1f2f8; --accent: #1565a8; --warning: #7d5200; }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: var(--ink); font: 10pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
header { display: flex; align-items: flex-end; gap: 6mm; padding-bottom: 3mm; margin-bottom: 4mm; border-bottom: 0.6mm solid var(--ink); }
header > div { flex: 1; min-width: 0; overflow-wrap: anywhere; }
h1 { font-size: 18pt; line-height: 1.15; }
h2 { margin-bottom: 1.5mm; color: var(--muted); font-size: 8pt; letter-spacing: 0.08em; text-transform: uppercase; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 1.2mm 1.5mm; border-bottom: 0.2mm solid var(--line); text-align: left; }
thead th { color: var(--muted); font-size: 8pt; }
.brand { color: var(--accent); font-weight: 700; }
.muted { color: var(--muted); }
.figure { font-variant-numeric: tabular-nums; text-align: right; }
`;

/** Returns a self-contained A4 page: it loads no font, image or script. */
export function renderHtmlDocument({ title, subtitle, bodyHtml, css = '' }: HtmlDocument): string {
  return `<!DOCTYPE html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
<style>${SHARED_CSS}${css}</style>
</head>
<body>
<header><div><h1>${escape(title)}</h1><p class="muted">${escape(subtitle)}</p></div><p class="brand">Evenside</p></header>
${bodyHtml}
</body>
</html>`;
}
