const WINDOW_SIZE = 128

/** Remembers which packet indexes of one SSRC have been accepted (RFC 3711 section 3.3.2). */
export class ReplayWindow {
  private readonly recentIndexes = new Float64Array(WINDOW_SIZE).fill(-1)
  highestIndex = 0

  /** An index older than the window counts as a replay, since that cannot be ruled out. */
  isReplay(index: number): boolean {
    return (
      index <= this.highestIndex - WINDOW_SIZE || this.recentIndexes[index % WINDOW_SIZE] === index
    )
  }

  addIndex(index: number): void {
    this.recentIndexes[index % WINDOW_SIZE] = index
    this.highestIndex = Math.max(this.highestIndex, index)
  }
}
