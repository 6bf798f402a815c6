import { tz } from "@date-fns/tz"
import { type ReportPeriod, reportPeriodSchema } from "@jackfield/protocol/admin/reports"
import { subDays } from "date-fns/subDays"
import { type ReactNode, useDeferredValue, useMemo } from "react"

import { useAgentOptions, useQueueOptions } from "../../api/useOptions"
import { Banner } from "../../components/Banner"
import { DataBoundary } from "../../components/DataBoundary"
import { Section } from "../../components/Page"
import { Row } from "../../components/Stack"
import { SegmentedControl } from "../../forms/controls"
import { DateRangeFilter, SelectFilter } from "../../forms/filters"
import { useSession } from "../../session/sessionContext"
import { formatInTimeZone } from "../../utils/format"
import { useUrlFilters } from "../../utils/useUrlFilters"
import { Report } from "./Report"
import { useCurrentTime } from "./useCurrentTime"

const PERIOD_OPTIONS = [
  { value: "1", label: "Today" },
  { value: "7", label: "7 days" },
  { value: "30", label: "30 days" },
  { value: "custom", label: "Custom" },
]
const DEFAULT_DAY_COUNT = 7

export function ReportSection(): ReactNode {
  const { timeZone } = useSession().workspace
  const queueOptions = useQueueOptions()
  const agentOptions = useAgentOptions()
  const now = useCurrentTime()
  const [filters, updateFilters] = useUrlFilters()
  const { days = String(DEFAULT_DAY_COUNT), queueId, agentId } = filters
  const { from = "", to = "" } =
    days === "custom" ? filters : getRecentPeriod(now, Number(days) || DEFAULT_DAY_COUNT, timeZone)

  // Deferred, so that the last report stays on screen while the next one loads.
  const query = useDeferredValue(
    useMemo(() => ({ from, to, queueId, agentId }), [from, to, queueId, agentId]),
  )
  const periodError = reportPeriodSchema.safeParse(query).error?.issues[0]?.message

  function choosePeriod(value: string): void {
    const dates = value === "custom" ? { from, to } : { from: undefined, to: undefined }
    updateFilters({ days: value, ...dates })
  }

  return (
    <Section
      title="Performance"
      actions={
        <>
          <SelectFilter label="Queue" anyLabel="All queues" name="queueId" options={queueOptions} />
          <SelectFilter label="Agent" anyLabel="All agents" name="agentId" options={agentOptions} />
          <fieldset aria-label="Period">
            <SegmentedControl options={PERIOD_OPTIONS} value={days} onChange={choosePeriod} />
          </fieldset>
        </>
      }
    >
      {days === "custom" && (
        <Row>
          <DateRangeFilter />
          <small>{timeZone}</small>
        </Row>
      )}
      {periodError ? (
        <Banner tone="danger">{periodError}</Banner>
      ) : (
        <DataBoundary>
          <Report query={query} />
        </DataBoundary>
      )}
    </Section>
  )
}

function getRecentPeriod(now: Date, dayCount: number, timeZone: string): ReportPeriod {
  const formatDay = (daysAgo: number): string =>
    formatInTimeZone(subDays(now, daysAgo, { in: tz(timeZone) }), timeZone, "yyyy-MM-dd")
  return { from: formatDay(dayCount - 1), to: formatDay(0) }
}
