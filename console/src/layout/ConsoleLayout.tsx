import { carrierAdminRoutes } from "@jackfield/protocol/admin/carriers"
import { useQuery } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { Link, Outlet, ScrollRestoration, useLocation } from "react-router"

import { hasErrorCode } from "../api/apiClient"
import { createQueryOptions } from "../api/useApiData"
import { Banner } from "../components/Banner"
import { DataBoundary } from "../components/DataBoundary"
import { DialogProvider } from "../components/DialogProvider"
import styles from "./ConsoleLayout.module.css"
import { Sidebar } from "./Sidebar"

const OUTAGE_POLL_INTERVAL_MS = 10_000

export function ConsoleLayout(): ReactNode {
  const { pathname } = useLocation()
  return (
    <div className={styles.layout}>
      <a href="#content" className={styles.skipLink}>
        Skip to content
      </a>
      <Sidebar />
      <main id="content" className={styles.content} tabIndex={-1}>
        <OutageBanner isCarriersPage={pathname === "/carriers"} />
        <DialogProvider key={pathname}>
          <DataBoundary>
            <Outlet />
          </DataBoundary>
        </DialogProvider>
      </main>
      {/* Every freshly loaded page has the same `key`. */}
      <ScrollRestoration getKey={(location) => location.key + location.pathname} />
    </div>
  )
}

function OutageBanner({ isCarriersPage }: { isCarriersPage: boolean }): ReactNode {
  const { data, error } = useQuery({
    ...createQueryOptions(carrierAdminRoutes.getCarriers),
    refetchInterval: OUTAGE_POLL_INTERVAL_MS,
  })
  if (hasErrorCode(error, "unavailable")) {
    return (
      <Banner tone="warning">The server can’t be reached. What you see may be out of date.</Banner>
    )
  }

  const isTrunkDown = data?.trunk?.link.status === "down"
  const isSmsDown = data?.smsAccount?.link.status === "down"
  if (isCarriersPage || !(isTrunkDown || isSmsDown)) return null
  return (
    <Banner tone="warning">
      {isTrunkDown && "The SIP trunk is down, so calls may not connect. "}
      {isSmsDown && "The SMS account is down, so texts are not getting through. "}
      <Link to="/carriers">See why</Link>
    </Banner>
  )
}
