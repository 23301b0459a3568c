import type { Availability } from '../../domain/armCare/availability';
import { describeRulesSource } from '../../domain/armCare/rules';
import type { DailyWorkload } from '../../domain/armCare/workload';
import { formatDate, formatMonthDay, type IsoDate } from '../../domain/calendar';
import { joinDetails } from '../../domain/format';
import type { Outing } from '../../domain/outing';
import { describePitcher, type Pitcher } from '../../domain/pitcher';
import { getPitchName } from '../../domain/pitchTypes';
import { describeSession } from '../../domain/session';
import { computeTrend, listThrownLabels } from '../../domain/statistics/progress';
import { drawTrend, drawWorkload } from './drawings';
import { renderNote, renderSection, renderTable } from './elements';
import type { Content } from './markup';
import { renderDocument, renderPage } from './page';
import { renderSessionPage } from './sessionReport';

interface PitcherReportData {
    pitcher: Pitcher;
    /** Newest first. */
    history: readonly Outing[];
    today: IsoDate;
    workload: readonly DailyWorkload[];
    availability: Availability | null;
}

function renderProgress(history: readonly Outing[]): Content {
    const trend = computeTrend(history, 'all');
    const sessionRows = trend.map((point) => [
        describeSession(point.session),
        point.pitchCount,
        point.strikeCount,
        point.ballCount,
        point.strikePercent,
    ]);
    const labelRows = listThrownLabels(history).map((label) => [
        getPitchName(label),
        ...computeTrend(history, label).map(({ strikePercent, pitchCount }) =>
            pitchCount > 0 ? `${strikePercent} of ${pitchCount}` : strikePercent
        ),
    ]);
    return [
        renderSection(
            'Stored sessions',
            renderTable(['Session', 'Pitches', 'Strikes', 'Balls', 'Strike %'], sessionRows.reverse())
        ),
        renderSection('Strike % by session', drawTrend(trend)),
        renderSection(
            'Strike % by pitch type',
            renderTable(['Pitch', ...trend.map(({ session }) => formatMonthDay(session.date))], labelRows)
        ),
    ];
}

/** An overview page, then each stored session's own page. */
export function renderPitcherReport({ pitcher, history, today, workload, availability }: PitcherReportData): string {
    const overview = renderPage(pitcher.name, joinDetails('Pitcher report', formatDate(today), describePitcher(pitcher)), [
        renderProgress(history),
        renderSection(
            `Pitches in the last ${workload.length} days`,
            drawWorkload(workload),
            renderNote('Filled bars are games. Hollow bars are bullpens, which do not count toward rest.'),
            renderNote(joinDetails(availability?.text, describeRulesSource(pitcher)))
        ),
    ]);
    return renderDocument(pitcher.name, [overview, ...history.map((outing) => renderSessionPage({ pitcher, outing, history }))]);
}
