import { joinDetails } from '../../domain/format';
import { describeOtherCounts, type Outing, type OutingReview } from '../../domain/outing';
import { describePitcher } from '../../domain/pitcher';
import { describeSession, hasTargets } from '../../domain/session';
import { listAccuracyFigures, listMissFigures } from '../../domain/statistics/accuracy';
import { computeConsistency } from '../../domain/statistics/consistency';
import { computeFindings } from '../../domain/statistics/findings';
import { computeGameStatistics } from '../../domain/statistics/game';
import { splitIntoBlocks } from '../../domain/statistics/progress';
import { buildSpeedTable } from '../../domain/statistics/speeds';
import { buildTypeTable, groupByType, listTotalFigures } from '../../domain/statistics/totals';
import { drawHeatGrid } from './drawings';
import { renderFigures, renderNote, renderPitchName, renderSection, renderSplits, renderTypeTable } from './elements';
import { buildMarkup, type Content, type Markup } from './markup';
import { renderDocument, renderPage } from './page';

function renderLocations(outing: Outing): Markup {
    const speedTable = buildSpeedTable(outing);
    const overallGrid = buildMarkup`<figure>${drawHeatGrid(outing.pitches, 'large')}<p class="muted">Catcher’s view. Darker is more.</p></figure>`;
    const typeGrids = groupByType(outing).map(
        ({ type, label, pitches }) =>
            buildMarkup`<figure>${drawHeatGrid(pitches, 'small')}<p>${renderPitchName(type, label)}</p></figure>`
    );
    return buildMarkup`
        <div class="columns">
            ${renderSection('All pitches', overallGrid)}
            <div class="wide">
                ${renderSection('By pitch type', renderTypeTable(buildTypeTable(outing)))}
                ${speedTable && renderSection('Speed', renderTypeTable(speedTable))}
            </div>
        </div>
        <section class="columns">${typeGrids}</section>`;
}

function renderAccuracy({ pitcher, outing: { session, pitches } }: OutingReview): Markup {
    const figures = [...listAccuracyFigures(pitches, hasTargets(session)), computeConsistency(pitches)];
    return buildMarkup`<div class="columns">
        ${renderSection('Accuracy, and consistency out of 100', renderFigures(figures))}
        ${renderSection('Where the balls missed', renderFigures(listMissFigures(pitches, pitcher.throws)))}
    </div>`;
}

function renderGame(outing: Outing): Content {
    const game = computeGameStatistics(outing);
    return (
        game && [
            renderSection('Against batters', renderFigures([...game.counts, ...game.rates])),
            renderSection('Strike % by inning', renderSplits(game.innings)),
        ]
    );
}

function renderFindings(review: OutingReview): Markup {
    const { findings, emptyText } = computeFindings(review);
    const paragraphs = findings.map(({ headline, evidence }) => buildMarkup`<p><b>${headline}.</b> ${evidence}</p>`);
    return renderSection('What stands out', findings.length > 0 ? paragraphs : emptyText);
}

export function renderSessionPage(review: OutingReview): Markup {
    const { pitcher, outing } = review;
    const { session, pitches } = outing;
    const subtitle = joinDetails(
        describeSession(session),
        describePitcher(pitcher),
        session.plan && `Plan: ${session.plan.name}`,
        describeOtherCounts(review)
    );
    return renderPage(pitcher.name, subtitle, [
        renderNote(session.comment),
        buildMarkup`<section class="totals">${renderFigures(listTotalFigures(pitches))}</section>`,
        renderLocations(outing),
        renderAccuracy(review),
        renderGame(outing),
        renderSection('Strike % through the session', renderSplits(splitIntoBlocks(pitches))),
        renderFindings(review),
    ]);
}

export function renderSessionReport(review: OutingReview): string {
    return renderDocument(joinDetails(review.pitcher.name, describeSession(review.outing.session)), [renderSessionPage(review)]);
}
