import type { CustomerCommandResult } from "../workbench.types"

const TONE_FREQUENCY_HZ = 440
const TONE_GAIN = 0.2

export interface CustomerAudio {
  callId: string | undefined
  /** The level of the received audio, from 0 to 1. */
  getReceivedLevel: () => number
  close: () => void
}

/** Connects this page's microphone, or a tone, and its speaker to a call on the dev carrier. */
export async function connectCustomerAudio(
  source: "microphone" | "tone",
  negotiate: (sdpOffer: string) => Promise<CustomerCommandResult>,
): Promise<CustomerAudio> {
  const microphone = source === "microphone" ? await openMicrophone() : null
  const audioContext = new AudioContext()
  const localStream = microphone ?? createToneStream(audioContext)
  const analyser = audioContext.createAnalyser()
  const speaker = Object.assign(new Audio(), { autoplay: true })
  const peerConnection = new RTCPeerConnection()

  for (const track of localStream.getTracks()) peerConnection.addTrack(track)
  peerConnection.ontrack = ({ track }) => {
    speaker.srcObject = new MediaStream([track])
    audioContext.createMediaStreamSource(speaker.srcObject).connect(analyser)
  }

  function close(): void {
    peerConnection.close()
    for (const track of localStream.getTracks()) track.stop()
    void audioContext.close()
  }

  function getReceivedLevel(): number {
    const samples = new Float32Array(analyser.fftSize)
    analyser.getFloatTimeDomainData(samples)
    return Math.max(...samples)
  }

  try {
    await peerConnection.setLocalDescription()
    const { callId, sdpAnswer } = await negotiate(peerConnection.localDescription?.sdp ?? "")
    await peerConnection.setRemoteDescription({ type: "answer", sdp: sdpAnswer })
    return { callId, getReceivedLevel, close }
  } catch (error) {
    close()
    throw error
  }
}

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true }).catch((cause: unknown) => {
    throw new Error(
      "The microphone is not available. Allow it in the browser, or play a tone instead.",
      { cause },
    )
  })
}

function createToneStream(audioContext: AudioContext): MediaStream {
  const oscillator = new OscillatorNode(audioContext, { frequency: TONE_FREQUENCY_HZ })
  const destination = audioContext.createMediaStreamDestination()
  oscillator.connect(new GainNode(audioContext, { gain: TONE_GAIN })).connect(destination)
  oscillator.start()
  return destination.stream
}
