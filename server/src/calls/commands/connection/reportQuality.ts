import { calculateMos, roundMos } from "@jackfield/protocol/mos"
import type { CommandPayload } from "@jackfield/protocol/socket"
import { differenceInSeconds } from "date-fns/differenceInSeconds"

import { callQualitySamples } from "../../../db/schema/callRecords"
import { RequestError } from "../../../http/requestError"
import { updateRecord } from "../../records/recordQueries"
import type { AgentCall } from "../../task/taskLookups"

/** Beyond this many, a call gets one sample for each second that it has lasted. */
const SAMPLE_BURST_SIZE = 20

export function reportQuality(
  { task, leg }: AgentCall,
  { sample }: CommandPayload<"call.reportQuality">,
): void {
  const { quality, record } = leg
  const at = new Date()
  if (quality.sampleCount >= SAMPLE_BURST_SIZE + differenceInSeconds(at, record.startedAt)) {
    throw new RequestError("rate_limited", "Report at most one quality sample a second")
  }

  const mos = calculateMos(sample)
  quality.sampleCount += 1
  quality.mosSum += mos
  updateRecord(task, record, { avgMos: roundMos(quality.mosSum / quality.sampleCount) })
  task.writes.addRecordWrite((tx) =>
    tx
      .insert(callQualitySamples)
      .values({ ...sample, callId: leg.id, at, mos })
      .onConflictDoNothing(),
  )
}
