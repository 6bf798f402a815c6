import { readFile } from "node:fs/promises"

import type { MediaPool } from "../media/media.types"
import { startMediaPool } from "../media/mediaPool"
import { isPermittedDestination } from "../security/networkAddresses"
import type { ServerContext } from "../serverContext.types"
import type { Settings } from "../settings/settings"
import type { SipEndpoint, SipEndpointOptions } from "../sip/sip.types"
import { startSipEndpoint } from "../sip/sipEndpoint"

export function startConfiguredMediaPool({ settings, logger }: ServerContext): Promise<MediaPool> {
  return startMediaPool({
    logger,
    processCount: settings.MEDIA_PROCESS_COUNT,
    host: settings.MEDIA_HOST,
    announcedAddress: settings.MEDIA_PUBLIC_ADDRESS,
    portRange: settings.MEDIA_PORT_RANGE,
    allowedPrivateNetworks: settings.ALLOWED_PRIVATE_NETWORKS,
    mediaTimeoutMs: settings.MEDIA_TIMEOUT_MS,
  })
}

export async function startConfiguredSipEndpoint(
  { settings, logger }: ServerContext,
  onIncomingCall: SipEndpointOptions["onIncomingCall"],
): Promise<SipEndpoint> {
  return startSipEndpoint({
    logger,
    host: settings.SIP_HOST,
    port: settings.SIP_PORT,
    tls: await readTlsOptions(settings),
    publicHost: settings.SIP_PUBLIC_HOST,
    trustedProxies: settings.SIP_TRUSTED_PROXIES,
    isPermittedDestination: (address) =>
      isPermittedDestination(address, settings.ALLOWED_PRIVATE_NETWORKS),
    onIncomingCall,
  })
}

async function readTlsOptions(settings: Settings): Promise<SipEndpointOptions["tls"]> {
  const { SIP_TLS_PORT, SIP_TLS_CERT_FILE, SIP_TLS_KEY_FILE } = settings
  if (!SIP_TLS_CERT_FILE || !SIP_TLS_KEY_FILE) return undefined
  return {
    port: SIP_TLS_PORT,
    certificate: await readFile(SIP_TLS_CERT_FILE, "utf8"),
    privateKey: await readFile(SIP_TLS_KEY_FILE, "utf8"),
  }
}
