import type { Topic } from "../realtime/changeFeed"

/** Published whenever a call record or conversation changes in a way that an inbox shows. */
export const activityTopic: Topic<{ tenantId: string; kind: "call" | "conversation"; id: string }> =
  { name: "activity" }
