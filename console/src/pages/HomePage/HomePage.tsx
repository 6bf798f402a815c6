import type { ReactNode } from "react"

import { Page } from "../../components/Page"
import { LiveSection } from "./LiveSection"
import { ReportSection } from "./ReportSection"
import { SetupChecklist } from "./SetupChecklist"

export function HomePage(): ReactNode {
  return (
    <Page title="Home">
      <SetupChecklist />
      <LiveSection />
      <ReportSection />
    </Page>
  )
}
