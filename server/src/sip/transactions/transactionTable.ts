import { TRANSACTION_TIMEOUT_MS } from "./retransmittingTransport"

export interface TransactionTable<Entry> {
  getEntry: (key: string) => Entry | undefined
  addEntry: (key: string, entry: Entry) => void
  /**
   * Removes the entry once its peer can no longer be retransmitting. This replaces timers D, I, J
   * and K of RFC 3261, which sip.js sets to zero.
   */
  scheduleRemoval: (key: string) => void
  countEntries: () => number
  close: () => void
}

export function createTransactionTable<
  Entry extends { dispose: () => void },
>(): TransactionTable<Entry> {
  const entries = new Map<string, Entry>()
  const removalTimers = new Map<string, NodeJS.Timeout>()

  function removeEntry(key: string): void {
    clearTimeout(removalTimers.get(key))
    removalTimers.delete(key)
    entries.get(key)?.dispose()
    entries.delete(key)
  }

  return {
    getEntry: (key) => entries.get(key),
    addEntry: (key, entry) => entries.set(key, entry),
    scheduleRemoval(key) {
      if (!entries.has(key) || removalTimers.has(key)) return
      removalTimers.set(key, setTimeout(removeEntry, TRANSACTION_TIMEOUT_MS, key))
    },
    countEntries: () => entries.size,
    close: () => [...entries.keys()].forEach(removeEntry),
  }
}
