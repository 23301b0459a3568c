import type { PaperSize } from '../../domain/settings';
import { LOGO_CELLS } from '../../styles/logo';
import { LIGHT_COLORS, SCOREBOARD } from '../../styles/palette';
import { buildMarkup, type Content, type Markup } from './markup';

// In points.
export const PAGE_MARGIN = 32;
export const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
    Letter: { width: 612, height: 792 },
    A4: { width: 595, height: 842 },
};

// System fonts only, and no CSS backgrounds: a phone's print view gets no app fonts and may drop backgrounds.
const STYLES = buildMarkup`
    @page { margin: ${PAGE_MARGIN}pt }
    * { margin: 0; box-sizing: border-box }
    body { font: 11px/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${LIGHT_COLORS.text}; overflow-wrap: anywhere }
    .page + .page { break-before: page; page-break-before: always }
    header { display: flex; gap: 8px; align-items: center; padding-bottom: 6px; border-bottom: 3px solid ${SCOREBOARD.amber} }
    header div { flex: 1 }
    header strong { font-size: 16px; color: ${SCOREBOARD.navy} }
    h1 { font-size: 21px; color: ${SCOREBOARD.navy} }
    h2 { margin-bottom: 5px; font-size: 12px; color: ${LIGHT_COLORS.primary}; border-bottom: 1px solid ${LIGHT_COLORS.zoneLine} }
    section { margin-top: 8px; break-inside: avoid }
    .note { margin-top: 6px }
    .muted { color: ${LIGHT_COLORS.mutedText} }
    .columns { display: flex; gap: 16px }
    .columns > * { flex: 1; min-width: 0 }
    .columns > .wide { flex: 2.2 }
    .figures { display: flex; flex-wrap: wrap; text-align: center }
    .figures div { flex: 1 0 54px }
    .figures b { display: block; font-size: 14px }
    .totals b { font-size: 24px; color: ${SCOREBOARD.navy} }
    table { width: 100%; border-collapse: collapse }
    th, td { padding: 1px 0; text-align: right }
    th { font-weight: normal; color: ${LIGHT_COLORS.mutedText} }
    td { border-top: 1px solid ${LIGHT_COLORS.divider} }
    th:first-child, td:first-child { text-align: left }
    figure { text-align: center }
`;

const LOGO = buildMarkup`<svg width="26" height="26" viewBox="0 0 100 100">${LOGO_CELLS.map(
    ({ isBall, rect: { x, y, width, height, rx, opacity } }) =>
        buildMarkup`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" opacity="${opacity}"
            fill="${isBall ? SCOREBOARD.amber : SCOREBOARD.navy}"/>`
)}</svg>`;

export function renderPage(title: string, subtitle: string, content: Content): Markup {
    return buildMarkup`<div class="page">
        <header><div><h1>${title}</h1><p class="muted">${subtitle}</p></div>${LOGO}<strong>Mittmark</strong></header>
        ${content}
    </div>`;
}

export function renderDocument(title: string, pages: Markup[]): string {
    return buildMarkup`<!doctype html>
        <html lang="en">
            <head><meta charset="utf-8"><title>${title}</title><style>${STYLES}</style></head>
            <body>${pages}</body>
        </html>`.html;
}
