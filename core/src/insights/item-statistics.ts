/** A figure is null where it has no value, as when every pupil has the same score. */
export interface ItemStatistics {
  /** KR-20. */
  reliability: number | null;
  items: {
    /** The share of pupils who were right. */
    difficulty: number;
    /** The correlation between being right here and the score on the other items. */
    discrimination: number | null;
  }[];
}

/** `correct` has a row for each pupil, and a column for each item. */
export function itemStatistics(correct: boolean[][]): ItemStatistics {
  const totals = correct.map((row) => row.filter(Boolean).length);
  const columns = (correct[0] ?? []).map((_mark, item) => correct.map((row) => Number(row[item])));

  return {
    reliability: kr20(columns, totals),
    items: columns.map((marks) => {
      const otherScores = totals.map((total, pupil) => total - (marks[pupil] ?? 0));
      return { difficulty: mean(marks), discrimination: correlation(marks, otherScores) };
    }),
  };
}

function kr20(columns: number[][], totals: number[]): number | null {
  const count = columns.length;
  if (count < 2 || variance(totals) === 0) return null;
  return (count / (count - 1)) * (1 - sum(columns.map(variance)) / variance(totals));
}

function correlation(xs: number[], ys: number[]): number | null {
  const spread = Math.sqrt(variance(xs) * variance(ys));
  return spread === 0 ? null : covariance(xs, ys) / spread;
}

function variance(values: number[]): number {
  return covariance(values, values);
}

function covariance(xs: number[], ys: number[]): number {
  const [meanX, meanY] = [mean(xs), mean(ys)];
  return mean(xs.map((x, index) => (x - meanX) * ((ys[index] ?? 0) - meanY)));
}

function mean(values: number[]): number {
  return sum(values) / values.length;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
