import { PALETTES } from '@/lib/theme/palettes';

import type { Markup } from './markup';

const colors = PALETTES.light;

/** System fonts only, because iOS prints HTML without access to the app's assets. */
export const STYLESHEET: Markup = {
  html: `<style>
@page {
  size: A4;
  margin: 12mm 14mm;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); color: ${colors.muted}; font: 9px sans-serif; }
}
* { box-sizing: border-box; margin: 0; }
body {
  color: ${colors.foreground};
  font: 11px/1.35 -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { font-size: 23px; line-height: 1.15; letter-spacing: -0.4px; margin: 10px 0; }
h2 { font-size: 13px; padding-bottom: 3px; border-bottom: 1.5px solid ${colors.foreground}; }
section { margin-top: 14px; break-inside: avoid; }
svg { display: block; width: 100%; }
strong { color: ${colors.foreground}; }

.page-label { display: flex; justify-content: space-between; color: ${colors.muted}; }
footer { margin-top: 8px; padding-top: 5px; border-top: 1px solid ${colors.border}; font-size: 9.5px; break-before: avoid; }
.page-label strong { color: ${colors.primary}; }
.figures { display: flex; justify-content: space-between; gap: 12px; padding: 9px 14px; border-radius: 8px; background: ${colors.input}; }
.figures dt { color: ${colors.muted}; font-size: 10px; }
.figures dd { font-size: 16px; font-weight: 700; white-space: nowrap; }
.clearance { display: flex; align-items: center; gap: 8px; margin: 8px 0 2px; }
.columns { display: flex; align-items: flex-start; gap: 24px; break-inside: avoid; }
.columns > * { flex: 1; min-width: 0; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 2px 0 2px 10px; border-bottom: 1px solid ${colors.border}; text-align: right; vertical-align: top; }
th { color: ${colors.muted}; font-size: 10px; font-weight: 600; vertical-align: bottom; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
.values td:first-child, .ends td:first-child { color: ${colors.muted}; }
.ends { table-layout: fixed; }
.ends th:first-child { width: 42%; }
.modes, .measurements { font-size: 10px; line-height: 1.2; }
.modes td:first-child { width: 100%; max-width: 0; overflow: hidden; text-overflow: ellipsis; }
.modes:only-child { table-layout: fixed; }
.modes td, .modes th, .measurements td, .measurements th { white-space: nowrap; }
.measurements td { vertical-align: baseline; }
.measurements tr > :nth-child(2) { text-align: left; }
.measurements tr > :last-child { width: 55%; padding-left: 18px; text-align: left; white-space: normal; }

.note { margin-top: 4px; color: ${colors.muted}; font-size: 9.5px; }
.methods { margin-top: 5px; columns: 2; column-gap: 24px; }
.methods p { margin: 0 0 3px; break-inside: avoid; }
.badge { padding: 1px 8px; border: 1px solid; border-radius: 10px; font-weight: 700; white-space: nowrap; }
.site { display: inline-block; flex: none; width: 15px; border-radius: 50%; color: ${colors.onAccent}; font-size: 9px; font-weight: 700; line-height: 15px; text-align: center; }
.siteA { background: ${colors.siteA}; }
.siteB { background: ${colors.siteB}; }
.names { display: flex; gap: 24px; margin-bottom: 10px; font-weight: 600; }
.names p { display: flex; align-items: flex-start; gap: 6px; }
.success { color: ${colors.success}; }
.warning { color: ${colors.warning}; }
.danger { color: ${colors.danger}; }
.muted { color: ${colors.muted}; }
</style>`,
};
