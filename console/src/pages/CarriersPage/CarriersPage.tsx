import { carrierAdminRoutes, type SmsAccount, type Trunk } from "@jackfield/protocol/admin/carriers"
import { MessageSquare, Phone } from "lucide-react"
import type { ReactNode } from "react"

import { callApi } from "../../api/apiClient"
import { useLiveApiData } from "../../api/useApiData"
import { Page } from "../../components/Page"
import { Status } from "../../components/Status"
import { CarrierSection } from "./CarrierSection"
import { SmsAccountDialog } from "./SmsAccountDialog"
import { TrunkDialog } from "./TrunkDialog"

const POLL_INTERVAL_MS = 2000

export function CarriersPage(): ReactNode {
  return (
    <Page
      title="Carriers"
      description="How calls and texts reach the phone network. Changes apply at once."
    >
      <CarrierSections />
    </Page>
  )
}

function CarrierSections(): ReactNode {
  const { trunk, smsAccount } = useLiveApiData(carrierAdminRoutes.getCarriers, POLL_INTERVAL_MS)
  return (
    <>
      <CarrierSection
        title="SIP trunk"
        description="Carries every call. Any carrier that offers SIP trunking will do."
        icon={Phone}
        absenceMessage="Without a trunk, agents can neither take nor place calls."
        connection={trunk && { link: trunk.link, details: describeTrunk(trunk) }}
        dialog={<TrunkDialog trunk={trunk} />}
        onRemove={() => callApi(carrierAdminRoutes.removeTrunk)}
      />
      <CarrierSection
        title="SMS account"
        description="Carries every text. Any provider that offers SMPP 3.4 will do."
        icon={MessageSquare}
        absenceMessage="Without an account, agents can neither send nor receive texts."
        connection={
          smsAccount && { link: smsAccount.link, details: describeSmsAccount(smsAccount) }
        }
        dialog={<SmsAccountDialog account={smsAccount} />}
        onRemove={() => callApi(carrierAdminRoutes.removeSmsAccount)}
      />
    </>
  )
}

function describeTrunk(trunk: Trunk): Record<string, ReactNode> {
  return {
    "Host": formatAddress(trunk.host, trunk.port),
    "Failover": trunk.secondaryHost && formatAddress(trunk.secondaryHost, trunk.secondaryPort),
    "Signalling": describeProtocol(trunk.transport),
    "Audio": describeProtocol(trunk.mediaEncryption === "srtp" ? "srtp" : "rtp"),
    "Accepts calls from": trunk.inboundAddresses.join(", ") || "The addresses of its hosts",
    "Username": trunk.username,
    "Registration": trunk.registrationEnabled ? "On" : "Off",
  }
}

function describeSmsAccount(account: SmsAccount): Record<string, ReactNode> {
  return {
    "Host": formatAddress(account.host, account.port),
    "Connection": describeProtocol(account.transport),
    "System ID": account.systemId,
    "Segments a second": account.maxSegmentsPerSecond,
  }
}

function formatAddress(host: string, port: number | null): string {
  return port === null ? host : `${host}, port ${port}`
}

function describeProtocol(protocol: Trunk["transport"] | "srtp" | "rtp"): ReactNode {
  const name = protocol.toUpperCase()
  const isEncrypted = protocol === "tls" || protocol === "srtp"
  return isEncrypted ? (
    `${name}, encrypted`
  ) : (
    <Status tone="warning" label={`${name}, not encrypted`} />
  )
}
