export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns the probability of at least `successCount` successes. `probability` is above 0. */
export function computeBinomialTail(successCount: number, trialCount: number, probability: number): number {
  if (probability >= 1) return 1;
  // Logarithms keep the first term from underflowing when `trialCount` is large.
  let logTerm = trialCount * Math.log(probability);
  let tailProbability = 0;
  for (let count = trialCount; count >= successCount; count -= 1) {
    tailProbability += Math.exp(logTerm);
    logTerm += Math.log((count * (1 - probability)) / ((trialCount - count + 1) * probability));
  }
  return tailProbability;
}

/** Fisher's z-score of the correlation between `values` and their indexes. It is 0 for constant values. */
export function computeTrendScore(values: readonly number[]): number {
  const meanValue = computeMean(values);
  const meanIndex = (values.length - 1) / 2;
  const valueSquareSum = computeSum(values.map((value) => (value - meanValue) ** 2));
  if (valueSquareSum === 0) return 0;
  const indexSquareSum = computeSum(values.map((_, index) => (index - meanIndex) ** 2));
  const productSum = computeSum(values.map((value, index) => (value - meanValue) * (index - meanIndex)));
  const correlation = productSum / Math.sqrt(valueSquareSum * indexSquareSum);
  // Rounding can put a perfect correlation just outside the domain of `atanh`.
  return Math.atanh(Math.min(1, Math.max(-1, correlation))) * Math.sqrt(values.length - 3);
}

export interface CyclicCluster {
  countsByBin: number[];
  /** Consecutive bins, which may wrap from the last to the first. */
  bins: number[];
  count: number;
  /** The probability of `count` or more values in `bins` under a uniform distribution. */
  pValue: number;
}

/** Finds the run of bins that is least likely by chance. `values` holds at least one bin index. */
export function findCyclicCluster(
  values: readonly number[],
  binCount: number,
  runLengths: readonly number[],
): CyclicCluster {
  const countsByBin = Array.from(
    { length: binCount },
    (_, bin) => values.filter((value) => value === bin).length,
  );
  const occupiedBins = [...new Set(values)];
  const candidates = runLengths.flatMap((runLength) =>
    occupiedBins.map((firstBin) => {
      const bins = Array.from({ length: runLength }, (_, offset) => (firstBin + offset) % binCount);
      const count = computeSum(bins.map((bin) => countsByBin[bin] ?? 0));
      return {
        countsByBin,
        bins,
        count,
        pValue: computeBinomialTail(count, values.length, runLength / binCount),
      };
    }),
  );
  return candidates.reduce((best, candidate) => (candidate.pValue < best.pValue ? candidate : best));
}
