import { convertMsToSamples, SAMPLE_RATE } from "./pcm"

/** MIDI note numbers, bass first: Cmaj7, Am7, Fmaj7, G6, Em7, Am7, Dm7, G7. */
const CHORDS = [
  [60, 67, 71, 76],
  [57, 64, 67, 72],
  [53, 64, 69, 72],
  [55, 64, 71, 74],
  [52, 62, 67, 71],
  [57, 67, 72, 76],
  [62, 69, 72, 77],
  [55, 65, 71, 74],
]
/** For each step of a bar, the index of the chord's note to play. */
const ARPEGGIO = [0, 1, 2, 3, 2, 1]
const STEP_SAMPLES = convertMsToSamples(380)
const NOTE_SAMPLES = convertMsToSamples(1800)
const ATTACK_SAMPLES = convertMsToSamples(12)
const NOTE_AMPLITUDE = 2600

/** A slow arpeggio on an electric-piano voice. The last notes decay into the first, so it loops. */
export function synthesizeHoldMusic(): Int16Array {
  const melody = CHORDS.flatMap((chord) => ARPEGGIO.flatMap((noteIndex) => chord[noteIndex] ?? []))
  const voices = new Map([...new Set(melody)].map((note) => [note, synthesizeNote(note)]))
  const music = new Int16Array(melody.length * STEP_SAMPLES)
  melody.forEach((note, step) => {
    voices.get(note)?.forEach((sample, offset) => {
      const index = (step * STEP_SAMPLES + offset) % music.length
      music[index] = (music[index] ?? 0) + sample
    })
  })
  return music
}

function synthesizeNote(midiNote: number): Int16Array {
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12)
  return new Int16Array(NOTE_SAMPLES).map((_, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE
    const decay = (1 - index / NOTE_SAMPLES) ** 3
    const attack = Math.min(1, index / ATTACK_SAMPLES)
    // Frequency modulation that fades with the note: bright when struck, then mellow.
    return NOTE_AMPLITUDE * attack * decay * Math.sin(phase + decay * Math.sin(phase))
  })
}
