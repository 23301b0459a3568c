import { formatPitchCount } from '../../domain/format';
import { getPitchName, type PitchLabel, type PitchType } from '../../domain/pitchTypes';
import type { Figure, Split, TypeTable } from '../../domain/statistics/figures';
import { PITCH_COLORS } from '../../styles/palette';
import { buildMarkup, type Content, type Markup } from './markup';

export function renderSection(title: string, ...content: Content[]): Markup {
    return buildMarkup`<section><h2>${title}</h2>${content}</section>`;
}

export function renderNote(text: string | null): Content {
    return text && buildMarkup`<p class="note">${text}</p>`;
}

export function renderFigures(figures: readonly Figure[]): Markup {
    const cells = figures.map(({ label, value }) => buildMarkup`<div><b>${value}</b><span class="muted">${label}</span></div>`);
    return buildMarkup`<div class="figures">${cells}</div>`;
}

export function renderSplits(splits: readonly Split[]): Markup {
    const cells = splits.map(
        ({ label, strikePercent, pitchCount }) =>
            buildMarkup`<div>${label}<b>${strikePercent}</b><span class="muted">${formatPitchCount(pitchCount)}</span></div>`
    );
    return buildMarkup`<div class="figures">${cells}</div>`;
}

export function renderTable(columns: string[], rows: Content[][]): Markup {
    return buildMarkup`<table>
        <tr>${columns.map((column) => buildMarkup`<th>${column}</th>`)}</tr>
        ${rows.map((cells) => buildMarkup`<tr>${cells.map((cell) => buildMarkup`<td>${cell}</td>`)}</tr>`)}
    </table>`;
}

export function renderPitchName(type: PitchType, label: PitchLabel): Markup {
    return buildMarkup`<svg width="8" height="8"><circle cx="4" cy="4" r="4" fill="${PITCH_COLORS[type]}"/></svg> ${getPitchName(label)}`;
}

export function renderTypeTable({ columns, rows }: TypeTable): Markup {
    return renderTable(
        ['Pitch', ...columns],
        rows.map(({ type, label, values }) => [renderPitchName(type, label), ...values])
    );
}
