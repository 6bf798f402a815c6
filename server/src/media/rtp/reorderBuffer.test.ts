import fc from "fast-check"
import { beforeEach, expect, test, vi } from "vitest"

import { GAP_TIMEOUT_MS, ReorderBuffer } from "./reorderBuffer"

beforeEach(() => {
  vi.useFakeTimers()
  return () => vi.useRealTimers()
})

function createBuffer() {
  const released = []
  const releasedAfterLoss = []
  const buffer = new ReorderBuffer(({ sequenceNumber }, followsLoss) => {
    released.push(sequenceNumber)
    if (followsLoss) releasedAfterLoss.push(sequenceNumber)
  })
  const addPackets = (...sequenceNumbers) =>
    sequenceNumbers.forEach((sequenceNumber) => buffer.addPacket({ sequenceNumber }))
  return { addPackets, released, releasedAfterLoss }
}

test("releases packets that are in order without waiting", () => {
  const { addPackets, released } = createBuffer()

  addPackets(65534, 65535, 0, 1)

  expect(released).toEqual([65534, 65535, 0, 1])
})

test("restores the order as soon as a late packet arrives", () => {
  const { addPackets, released, releasedAfterLoss } = createBuffer()

  addPackets(1, 3, 4, 2)

  expect(released).toEqual([1, 2, 3, 4])
  expect(releasedAfterLoss).toEqual([])
})

test("reports a loss when the gap times out", () => {
  const { addPackets, released, releasedAfterLoss } = createBuffer()
  addPackets(1, 3, 4)
  expect(released).toEqual([1])

  vi.advanceTimersByTime(GAP_TIMEOUT_MS)

  expect(released).toEqual([1, 3, 4])
  expect(releasedAfterLoss).toEqual([3])
})

test("follows a sender that restarts its sequence", () => {
  const { addPackets, released } = createBuffer()

  addPackets(5000, 5001, 7, 8)

  expect(released).toEqual([5000, 5001, 7, 8])
})

test("releases any arrival order in sequence, once each, and ends on the newest packet", () => {
  const arrivals = fc.array(fc.record({ offset: fc.nat(40), pauseMs: fc.nat(50) }), {
    minLength: 1,
  })
  fc.assert(
    fc.property(fc.integer({ min: 65480, max: 65535 }), arrivals, (base, packets) => {
      const { addPackets, released } = createBuffer()

      for (const { offset, pauseMs } of packets) {
        addPackets((base + offset) & 0xffff)
        vi.advanceTimersByTime(pauseMs)
      }
      vi.advanceTimersByTime(GAP_TIMEOUT_MS)

      const offsets = released.map((sequenceNumber) => (sequenceNumber - base) & 0xffff)
      expect(offsets).toEqual([...new Set(offsets)].sort((left, right) => left - right))
      expect(offsets.at(-1)).toBe(Math.max(...packets.map(({ offset }) => offset)))
      expect(vi.getTimerCount()).toBe(0)
    }),
    { seed: 3, numRuns: 500 },
  )
})
