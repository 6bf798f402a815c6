import type { RingTest } from "@jackfield/protocol/devices"
import type { TFunction } from "i18next"

export const RING_TEST_STAGES = ["waiting", "sending", "ringing"] as const
type RingTestStage = (typeof RING_TEST_STAGES)[number]

type StageState = "done" | "active" | "failed" | "upcoming"

export function getStageStates(ringTest: RingTest | undefined): Record<RingTestStage, StageState> {
  switch (ringTest?.status) {
    case undefined:
      return { waiting: "upcoming", sending: "upcoming", ringing: "upcoming" }
    case "scheduled":
      return { waiting: "active", sending: "upcoming", ringing: "upcoming" }
    case "sent":
      return { waiting: "done", sending: "done", ringing: "active" }
    case "rang":
      return { waiting: "done", sending: "done", ringing: "done" }
    case "failed":
      return ringTest.failure === "not_delivered" || ringTest.failure === "ringing_blocked"
        ? { waiting: "done", sending: "done", ringing: "failed" }
        : { waiting: "done", sending: "failed", ringing: "upcoming" }
  }
}

export function summarizeRingTest(t: TFunction, { status, timeToRingMs }: RingTest): string {
  // Rounded up, so that a fast ring never reads as 0.0 s.
  const seconds = (Math.ceil((timeToRingMs ?? 0) / 100) / 10).toFixed(1)
  return t(`onboarding.ringTest.summaries.${status}`, { seconds })
}
