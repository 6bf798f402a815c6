import type { QualitySample } from "@jackfield/protocol/calls"
import { calculateMos } from "@jackfield/protocol/mos"

import type { CallContext } from "./call.types"
import { updateCall } from "./callStore"

const WINDOW_SIZE = 5

/** Returns a function that takes each sample. It shows a moving average, and reports each window. */
export function createQualityTracker(
  { store, socket }: CallContext,
  callId: string,
): (sample: QualitySample) => void {
  let recentSamples: QualitySample[] = []
  let sampleCount = 0

  return (newSample) => {
    recentSamples = [...recentSamples, newSample].slice(-WINDOW_SIZE)
    const sample = averageSamples(recentSamples)
    updateCall(store, { quality: { ...sample, mos: calculateMos(sample) } })

    // The first sample is reported alone, so that a short call gets a score too.
    if (sampleCount++ % WINDOW_SIZE === 0 && socket.isConnected())
      socket.sendCommand("call.reportQuality", { callId, sample }).catch(() => null)
  }
}

function averageSamples(samples: QualitySample[]): QualitySample {
  const getMean = (field: keyof QualitySample): number =>
    samples.reduce((sum, sample) => sum + sample[field], 0) / samples.length
  return {
    roundTripMs: getMean("roundTripMs"),
    jitterMs: getMean("jitterMs"),
    lossRatio: getMean("lossRatio"),
  }
}
