import { synthesizeHoldMusic } from "../audio/holdMusic"
import { synthesizeRingback } from "../audio/tones"
import { HOLD_MUSIC_ID, RINGBACK_ID } from "../media.types"
import { MediaError } from "../mediaError"
import { AudioRouter } from "./audioRouter"
import { startFrameClock } from "./frameClock"
import { LoopEndpoint } from "./players"

/** The sessions of one media process, and the clock that runs while there are any. */
export class SessionRegistry {
  private readonly routers = new Map<number, AudioRouter>()
  private readonly loopSounds = new Map([
    [HOLD_MUSIC_ID, synthesizeHoldMusic()],
    [RINGBACK_ID, synthesizeRingback()],
  ])
  private stopClock: (() => void) | undefined

  openSession(sessionId: number): void {
    const router = new AudioRouter()
    for (const [id, sound] of this.loopSounds) {
      router.addEndpoint(id, new LoopEndpoint(sound, router.createOutput(id)))
    }
    if (this.routers.size === 0) {
      this.stopClock = startFrameClock(() => this.routers.forEach((each) => each.tick()))
    }
    this.routers.set(sessionId, router)
  }

  getRouter(sessionId: number): AudioRouter {
    const router = this.routers.get(sessionId)
    if (!router) throw new MediaError("closed", `Media session ${sessionId} is closed`)
    return router
  }

  closeSession(sessionId: number): Promise<void> {
    const router = this.getRouter(sessionId)
    this.routers.delete(sessionId)
    if (this.routers.size === 0) this.stopClock?.()
    return router.close()
  }

  async closeAllSessions(): Promise<void> {
    await Promise.all([...this.routers.keys()].map((sessionId) => this.closeSession(sessionId)))
  }
}
