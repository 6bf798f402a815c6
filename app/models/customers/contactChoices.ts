import type { TimelineItem } from "@jackfield/protocol/inbox"

/** The phone to call or text: the agent's pick, else the one last in contact, else the first. */
export function choosePhone(
  phones: string[],
  timeline: TimelineItem[],
  pickedPhone?: string,
): string | undefined {
  const candidates = [pickedPhone, ...timeline.map((item) => item.customerE164)]
  return candidates.find((phone) => phone && phones.includes(phone)) ?? phones[0]
}

/** The tenant numbers that the customer dialled, latest first, and then those they texted. */
export function listContactedNumberIds(timeline: TimelineItem[]): string[] {
  const inboundItems = timeline.filter((item) => item.direction === "inbound")
  const calls = inboundItems.filter((item) => item.kind === "call")
  return [...new Set([...calls, ...inboundItems].map((item) => item.numberId))]
}
