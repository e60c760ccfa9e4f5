import { LINE_HEIGHT_PX } from './pagination'

/** Half an inch. iOS needs it as expo-print's `margins`; Android reads it from `@page`. */
export const PAGE_MARGIN_POINTS = 36

// Black on white with no fills, so that a photocopy reads the same. Sizes are in px, the unit
// of the height estimates that the blocks carry.
export const STYLESHEET = `
@page { size: letter; margin: ${String(PAGE_MARGIN_POINTS)}pt; }
html { -webkit-text-size-adjust: none; }
body { margin: 0; color: #000; font: 11px/${String(LINE_HEIGHT_PX)}px Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
h1 { margin: 0 0 10px; font: bold 22px/28px Georgia, 'Times New Roman', serif; }
h2 { margin: 16px 0 6px; font-size: 12px; line-height: 16px; }
p { margin: 6px 0 0; }
.page { padding-right: 1px; }
.page + .page { page-break-before: always; }
.running-head { display: flex; justify-content: space-between; margin-bottom: 10px; padding-bottom: 4px; border-bottom: 2px solid #000; font-size: 10px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tbody, .certification { page-break-inside: avoid; }
th, td { padding: 3px 4px; border: 1px solid #777; text-align: left; vertical-align: top; }
thead th { border-color: #000; border-bottom-width: 2px; font-size: 10px; vertical-align: bottom; }
.numeric { text-align: right; }
.detail { border-top-style: hidden; padding-top: 0; font-size: 10px; font-style: italic; }
.facts th, .facts td { padding: 2px 0; border: 0; }
.facts th { width: 20%; }
.totals td { font-weight: bold; }
.signatures { display: flex; margin-top: 44px; }
.signatures div { flex: 4; padding-top: 3px; border-top: 1px solid #000; font-size: 10px; }
.signatures div + div { margin-left: 20px; }
.signatures div:last-child { flex: 2; }
`
