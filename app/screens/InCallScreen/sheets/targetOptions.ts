import type { AgentPresence, callRoutes } from "@jackfield/protocol/calls"
import type { RouteResponse } from "@jackfield/protocol/route"
import type { TFunction } from "i18next"

import type { Tone } from "@/theme"
import { foldText } from "@/utils/foldText"

export type TargetDirectory = RouteResponse<typeof callRoutes.listTransferTargets>

export interface TargetOption<Target> {
  key: string
  name: string
  target: Target
  status?: { label: string; tone: Tone }
  isEnabled: boolean
}

export interface TargetSection<Target> {
  title: string
  data: TargetOption<Target>[]
}

const PRESENCE_TONES: Record<AgentPresence, Tone> = {
  free: "positive",
  busy: "warning",
  away: "muted",
  signed_out: "muted",
}

/** Lists free agents first. */
export function buildAgentSection(
  t: TFunction,
  { agents }: TargetDirectory,
  searchText: string,
): TargetSection<{ kind: "agent"; agentId: string }> {
  const options = agents.map(({ id, displayName, presence }) => ({
    key: id,
    name: displayName,
    target: { kind: "agent" as const, agentId: id },
    status: { label: t(`calls.targets.presence.${presence}`), tone: PRESENCE_TONES[presence] },
    isEnabled: presence === "free",
  }))
  options.sort((first, second) => Number(second.isEnabled) - Number(first.isEnabled))
  return { title: t("calls.targets.agents"), data: filterByName(options, searchText) }
}

export function buildQueueSection(
  t: TFunction,
  { queues }: TargetDirectory,
  searchText: string,
): TargetSection<{ kind: "queue"; queueId: string }> {
  const options = queues.map(({ id, name, freeAgentCount }) => ({
    key: id,
    name,
    target: { kind: "queue" as const, queueId: id },
    status: {
      label: t("calls.targets.freeAgents", { count: freeAgentCount }),
      tone: PRESENCE_TONES[freeAgentCount > 0 ? "free" : "busy"],
    },
    // A transfer to a busy queue waits for whoever comes free.
    isEnabled: true,
  }))
  return { title: t("calls.targets.queues"), data: filterByName(options, searchText) }
}

function filterByName<Option extends { name: string }>(
  options: Option[],
  searchText: string,
): Option[] {
  const searchTerm = foldText(searchText.trim())
  return options.filter(({ name }) => foldText(name).includes(searchTerm))
}
