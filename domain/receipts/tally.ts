/** Evidence for rival readings of one field. */
export class Tally<T> {
  private readonly weights = new Map<T, number>();

  add(value: T, weight: number): void {
    this.weights.set(value, (this.weights.get(value) ?? 0) + weight);
  }

  values(): T[] {
    return [...this.weights.keys()];
  }

  /** The best value, if it weighs `least` or more and leads the next by `lead`. */
  winner(least: number, lead: number): T | null {
    const [first, second] = [...this.weights].sort((a, b) => b[1] - a[1]);
    const rival = Math.max(second?.[1] ?? 0, 0);
    return first && first[1] >= least && first[1] - rival >= lead
      ? first[0]
      : null;
  }
}
