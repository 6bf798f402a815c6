import { randomUUID } from "node:crypto"

import PQueue from "p-queue"

import type { CallContext } from "../callContext.types"
import { createDrainingError } from "../callErrors"
import { endTask } from "./endTask"
import { MEDIA_FAILED } from "./outcomes"
import type { Task, TaskDetails } from "./task.types"
import { handleTaskEvent } from "./updateTask"
import { createWriteQueue } from "./writeQueue"

/** Makes this node the owner of a new call. From here on, only `endTask` releases it. */
export function createTask(context: CallContext, details: TaskDetails): Task {
  if (context.drainSignal.aborted) throw createDrainingError()
  const task: Task = {
    ...details,
    id: randomUUID(),
    context,
    media: context.mediaPool.createSession({
      onFailure: () => handleTaskEvent(task, () => endTask(task, MEDIA_FAILED)),
    }),
    commands: new PQueue({ concurrency: 1 }),
    writes: createWriteQueue(context, details.tenant.id),
    revision: 0,
    isEnded: false,
    customerLeg: null,
    externalLegs: [],
    agentLegs: [],
    endedAgentLegs: [],
    invitations: [],
    unansweredRecord: null,
    transfer: null,
    script: null,
    recorder: null,
    recordingFileKey: null,
    voicemail: null,
  }
  context.tasks.set(task.id, task)
  return task
}
