import { convertSamplesToMs } from "../audio/pcm"
import { synthesizeBeep } from "../audio/tones"
import { readWavFile, WavAppender } from "../audio/wavFiles"
import { convertToMediaError } from "../mediaError"
import type { EndpointEventHandler, FileCommands } from "../processMessages.types"
import { PlayerEndpoint } from "./players"
import { RecorderEndpoint } from "./recorderEndpoint"
import type { SessionRegistry } from "./sessionRegistry"

/** Endpoints are added before their files open, so that later commands never wait for the disk. */
export function createFileCommands(
  sessions: SessionRegistry,
  emitEvent: EndpointEventHandler,
): FileCommands {
  return {
    async addPlayer(endpoint, sound) {
      const router = sessions.getRouter(endpoint.sessionId)
      const player = new PlayerEndpoint({
        onAudio: router.createOutput(endpoint.id),
        onFinished() {
          router.removeEndpoint(endpoint.id)
          emitEvent(endpoint, { type: "playerFinished" })
        },
      })
      router.addEndpoint(endpoint.id, player)
      player.sound =
        sound === "beep"
          ? synthesizeBeep()
          : await readWavFile(sound.filePath).catch(throwFileError)
      return { durationMs: convertSamplesToMs(player.sound.length) }
    },

    async addRecorder(endpoint, filePath) {
      const router = sessions.getRouter(endpoint.sessionId)
      // An earlier recorder may still be writing the end of the same file.
      const openingFile = router.removalsFinished.then(() => WavAppender.open(filePath))
      const recorder = new RecorderEndpoint(openingFile, (error) =>
        emitEvent(endpoint, { type: "recorderFailed", reason: String(error) }),
      )
      router.addEndpoint(endpoint.id, recorder)
      await openingFile.catch(throwFileError)
    },

    async closeRecorder({ sessionId, id }) {
      const router = sessions.getRouter(sessionId)
      const recorder = router.getEndpoint(id)
      router.removeEndpoint(id)
      await router.removalsFinished
      return { durationMs: recorder instanceof RecorderEndpoint ? recorder.durationMs : 0 }
    },
  }
}

function throwFileError(error: unknown): never {
  throw convertToMediaError(error, "file_failed")
}
