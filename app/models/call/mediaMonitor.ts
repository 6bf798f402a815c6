import { MEDIA_LOSS_TIMEOUT_MS, type QualitySample } from "@jackfield/protocol/calls"

import { waitForDelay } from "@/utils/backoff"

import type { Connectivity } from "../connectivity/connectivity"
import type { MediaLink } from "./mediaLink"

const READING_INTERVAL_MS = 1000
// In silence only ICE responses arrive, about 2.5 s apart.
const STALL_THRESHOLD_MS = 4000

interface MediaMonitorOptions {
  media: MediaLink
  connectivity: Connectivity
  replaceMedia: () => Promise<void>
  onInterruptionChange: (isInterrupted: boolean) => void
  onQualitySample: (sample: QualitySample) => void
  onLost: () => void
}

/** Replaces a peer connection that has stopped receiving, until `media` closes or is lost. */
export async function monitorMedia(options: MediaMonitorOptions): Promise<void> {
  const { media, connectivity } = options
  let lastPacketAt = performance.now()
  let isReplacedSinceLastPacket = false
  let isInterrupted = false
  let isReplacementDue = false
  let isReplacing = false

  function setInterrupted(interrupted: boolean): void {
    if (interrupted !== isInterrupted) options.onInterruptionChange(interrupted)
    isInterrupted = interrupted
  }

  function requestReplacement(): void {
    isReplacementDue = true
    setInterrupted(true)
    // Deferred, so that a change of network and the failure it causes share one replacement.
    queueMicrotask(() => void replaceIfDue())
  }

  async function replaceIfDue(): Promise<void> {
    const hasNetwork = connectivity.store.getState().network?.isOnline !== false
    if (!isReplacementDue || isReplacing || !hasNetwork || media.signal.aborted) return
    isReplacementDue = false
    isReplacing = isReplacedSinceLastPacket = true
    await options.replaceMedia().catch(() => (isReplacementDue = isInterrupted))
    isReplacing = false
  }

  async function checkMedia(): Promise<void> {
    const { hasReceivedPackets, quality } = await media.takeReading()
    if (media.signal.aborted) return
    const now = performance.now()
    if (hasReceivedPackets) {
      lastPacketAt = now
      isReplacedSinceLastPacket = false
      setInterrupted(false)
      if (quality) options.onQualitySample(quality)
    }

    // A new connection keeps probing, so a stall needs only one: it connects when the path returns.
    const stalledMs = now - lastPacketAt
    if (stalledMs >= MEDIA_LOSS_TIMEOUT_MS) options.onLost()
    else if (stalledMs >= STALL_THRESHOLD_MS && !isReplacedSinceLastPacket) requestReplacement()
    else void replaceIfDue()
  }

  const unsubscribeFromNetwork = connectivity.subscribeToNetworkChanges(requestReplacement)
  media.subscribeToState((state) => {
    // On a network that keeps dropping, every reading can fall in a gap.
    if (state === "connected") lastPacketAt = performance.now()
    if (state === "failed") requestReplacement()
    else if (state !== "connecting") setInterrupted(state === "disconnected")
  })
  while (!media.signal.aborted) {
    await waitForDelay(READING_INTERVAL_MS, media.signal)
    await checkMedia()
  }
  unsubscribeFromNetwork()
}
