const BATCH_INTERVAL_MS = 4

/**
 * Waking this thread costs more CPU than handling a packet does. So after handling audio, the thread
 * sleeps for the rest of a 4 ms interval, and then takes all that arrived in one turn of the event
 * loop. It never sleeps when idle, or when a turn took the whole interval.
 *
 * Returns the function to call for each received packet.
 */
export function createPacketBatcher(): () => void {
  // Nothing notifies this cell, so waiting on it is a sleep that I/O cannot interrupt.
  const sleepCell = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT))
  let isBatchOpen = false

  function closeBatch(openedAtMs: number): void {
    isBatchOpen = false
    Atomics.wait(sleepCell, 0, 0, openedAtMs + BATCH_INTERVAL_MS - performance.now())
  }

  return () => {
    if (isBatchOpen) return
    isBatchOpen = true
    setImmediate(closeBatch, performance.now())
  }
}
