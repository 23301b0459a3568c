import { formatPitchCount } from '../../domain/format';
import { getPitchName, type PitchLabel, type PitchType } from '../../domain/pitchTypes';
import type { Figure, Split, TypeTable } from '../../domain/statistics/figures';
import { PITCH_COLORS } from '../../styles/palette';
import { markup, type Content, type Markup } from './markup';

export function renderSection(title: string, ...content: Content[]): Markup {
    return markup`<section><h2>${title}</h2>${content}</section>`;
}

export function renderNote(text: string | null): Content {
    return text && markup`<p class="note">${text}</p>`;
}

export function renderFigures(figures: readonly Figure[]): Markup {
    const cells = figures.map(({ label, value }) => markup`<div><b>${value}</b><span class="muted">${label}</span></div>`);
    return markup`<div class="figures">${cells}</div>`;
}

export function renderSplits(splits: readonly Split[]): Markup {
    const cells = splits.map(
        ({ label, strikePercent, pitchCount }) =>
            markup`<div>${label}<b>${strikePercent}</b><span class="muted">${formatPitchCount(pitchCount)}</span></div>`
    );
    return markup`<div class="figures">${cells}</div>`;
}

export function renderTable(columns: string[], rows: Content[][]): Markup {
    return markup`<table>
        <tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr>
        ${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}
    </table>`;
}

export function renderPitchName(type: PitchType, label: PitchLabel): Markup {
    return markup`<svg width="8" height="8"><circle cx="4" cy="4" r="4" fill="${PITCH_COLORS[type]}"/></svg> ${getPitchName(label)}`;
}

export function renderTypeTable({ columns, rows }: TypeTable): Markup {
    return renderTable(
        ['Pitch', ...columns],
        rows.map(({ type, label, values }) => [renderPitchName(type, label), ...values])
    );
}
