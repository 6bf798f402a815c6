import type { PhoneStore } from "../system/phoneStore"

const TONE_GAIN = 0.25
const FFT_SIZE = 8192
const MIN_TONE_LEVEL_DB = -55
/** A peak this far below the loudest one is distortion, not a tone of its own. */
const TONE_RANGE_DB = 20

export interface Microphone {
  track: MediaStreamTrack
  release(): void
}

export interface BrowserAudio {
  /** The track carries the tone while that switch is set, and the real microphone otherwise. */
  openMicrophone(): Promise<Microphone>
  /** Returns a function that stops the playback. */
  playTrack(track: MediaStreamTrack): () => void
  findReceivedTones(): number[]
}

export function createBrowserAudio(store: PhoneStore): BrowserAudio {
  let sharedContext: AudioContext | undefined
  let currentAnalyser: AnalyserNode | undefined
  const getContext = (): AudioContext => (sharedContext ??= new AudioContext())

  return {
    openMicrophone: () => openMicrophone(getContext(), store),
    playTrack(track) {
      const stream = new MediaStream([track])
      const player = new Audio()
      player.autoplay = true
      player.srcObject = stream
      const analyser = new AnalyserNode(getContext(), {
        fftSize: FFT_SIZE,
        smoothingTimeConstant: 0,
      })
      const source = getContext().createMediaStreamSource(stream)
      source.connect(analyser)
      currentAnalyser = analyser
      return () => {
        player.srcObject = null
        source.disconnect()
        if (currentAnalyser === analyser) currentAnalyser = undefined
      }
    },
    findReceivedTones: () => (currentAnalyser ? findPeakFrequencies(currentAnalyser) : []),
  }
}

async function openMicrophone(context: AudioContext, store: PhoneStore): Promise<Microphone> {
  const output = new MediaStreamAudioDestinationNode(context, { channelCount: 1 })
  const oscillator = new OscillatorNode(context)
  const toneGain = new GainNode(context)
  const voiceGain = new GainNode(context)
  const unsubscribe = store.subscribe(
    (state) => state.switches.microphoneToneHz,
    (toneHz) => {
      oscillator.frequency.value = toneHz ?? 0
      toneGain.gain.value = toneHz === null ? 0 : TONE_GAIN
      voiceGain.gain.value = toneHz === null ? 1 : 0
    },
    { fireImmediately: true },
  )
  oscillator.connect(toneGain).connect(output)
  oscillator.start()

  // A computer with no microphone can still hold a call, with the tone or in silence.
  const voice = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null)
  if (voice) context.createMediaStreamSource(voice).connect(voiceGain).connect(output)

  return {
    track: output.stream.getAudioTracks()[0]!,
    release() {
      unsubscribe()
      oscillator.stop()
      voice?.getTracks().forEach((track) => track.stop())
    },
  }
}

function findPeakFrequencies(analyser: AnalyserNode): number[] {
  const levelsDb = new Float32Array(analyser.frequencyBinCount)
  analyser.getFloatFrequencyData(levelsDb)
  const thresholdDb = Math.max(MIN_TONE_LEVEL_DB, Math.max(...levelsDb) - TONE_RANGE_DB)
  const binWidthHz = analyser.context.sampleRate / FFT_SIZE

  return [...levelsDb].flatMap((levelDb, index) => {
    if (levelDb < thresholdDb) return []
    const neighbourLevelsDb = levelsDb.subarray(Math.max(0, index - 3), index + 4)
    return levelDb === Math.max(...neighbourLevelsDb) ? Math.round(index * binWidthHz) : []
  })
}
