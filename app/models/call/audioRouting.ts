import type { AudioRouteKind, AudioRoutes } from "@/services/callHost/callHost.types"

import type { CallContext } from "./call.types"

export interface AudioRouting {
  selectRoute: (kind: AudioRouteKind) => void
  applyRoutes: (routes: AudioRoutes) => void
}

/** When a headset disconnects, the system may pick the speaker. This moves audio to the earpiece. */
export function createAudioRouting({ store, adapters }: CallContext): AudioRouting {
  // Remembered, because the system may report its new route before the headset's removal.
  let headsetInUse: AudioRouteKind | null = null

  function selectRoute(kind: AudioRouteKind): void {
    headsetInUse = isHeadset(kind) ? kind : null
    adapters.callHost.selectAudioRoute(kind)
  }

  return {
    selectRoute,
    applyRoutes(routes) {
      store.setState({ audioRoutes: routes })
      if (isHeadset(routes.current)) headsetInUse = routes.current
      const availableKinds = routes.available.map(({ kind }) => kind)
      if (!headsetInUse || availableKinds.includes(headsetInUse)) return
      headsetInUse = null
      if (availableKinds.includes("earpiece")) selectRoute("earpiece")
    },
  }
}

function isHeadset(kind: AudioRouteKind | null): boolean {
  return kind === "bluetooth" || kind === "wired"
}
