import type { Totals } from './figures';

/** Returns a function for the logarithm of a binomial coefficient with n up to `maxCount`. Logarithms avoid overflow. */
function createLogChoose(maxCount: number): (total: number, chosen: number) => number {
    let sum = 0;
    const logFactorials = Array.from({ length: maxCount + 1 }, (_, count) => (sum += Math.log(Math.max(count, 1))));
    const getLogFactorial = (count: number) => logFactorials[count] ?? Infinity;
    return (total, chosen) => getLogFactorial(total) - getLogFactorial(chosen) - getLogFactorial(total - chosen);
}

type StrikeCounts = Pick<Totals, 'pitchCount' | 'strikeCount'>;

/** One-sided Fisher exact test: the probability that `lower` has this few strikes if both groups share one strike rate. */
export function getLowerRatePValue(lower: StrikeCounts, higher: StrikeCounts): number {
    const pitchCount = lower.pitchCount + higher.pitchCount;
    const strikeCount = lower.strikeCount + higher.strikeCount;
    const getLogChoose = createLogChoose(pitchCount);
    let pValue = 0;
    for (let count = Math.max(0, strikeCount - higher.pitchCount); count <= lower.strikeCount; count++) {
        const logWays = getLogChoose(lower.pitchCount, count) + getLogChoose(higher.pitchCount, strikeCount - count);
        pValue += Math.exp(logWays - getLogChoose(pitchCount, strikeCount));
    }
    return pValue;
}

/** One-sided binomial test: the probability of `successCount` or more successes. */
export function getBinomialPValue(successCount: number, trialCount: number, successProbability: number): number {
    const getLogChoose = createLogChoose(trialCount);
    let pValue = 0;
    for (let count = successCount; count <= trialCount; count++) {
        const logProbability = count * Math.log(successProbability) + (trialCount - count) * Math.log(1 - successProbability);
        pValue += Math.exp(getLogChoose(trialCount, count) + logProbability);
    }
    return pValue;
}
