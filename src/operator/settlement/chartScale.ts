const minAxisCents = 1000;
/** Half of each is a round number too, for the middle grid line. */
const axisFactors = [1, 1.2, 1.6, 2, 3, 4, 6, 8];

/** Returns the round amount at the top of a chart that must hold `maxCents`. */
export function calculateAxisMaximum(maxCents: number): number {
  const cents = Math.max(maxCents, minAxisCents);
  const magnitude = 10 ** Math.floor(Math.log10(cents));
  return (
    magnitude * (axisFactors.find(factor => factor * magnitude >= cents) ?? 10)
  );
}

/** Returns the index of the bar under a touch, or of the nearest bar for a touch beside the plot. */
export function findBarIndex(
  offset: number,
  plotWidth: number,
  barCount: number,
): number {
  const index = Math.floor((offset / plotWidth) * barCount);
  return Math.min(Math.max(index, 0), barCount - 1);
}
