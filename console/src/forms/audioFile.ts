import {
  AUDIO_UPLOAD,
  MAX_AUDIO_MEGABYTES,
  MAX_AUDIO_MINUTES,
} from "@jackfield/protocol/admin/audio"
import { z } from "zod"

export const audioFileSchema = z
  .file()
  .nullable()
  .pipe(
    z
      .file("Choose a file")
      .max(AUDIO_UPLOAD.maxBodyBytes, `The file is larger than ${MAX_AUDIO_MEGABYTES} MB`),
  )

export const AUDIO_FILE_FIELD_PROPS = {
  label: "Audio file",
  accept: ".wav,.mp3,audio/wav,audio/mpeg",
  hint: `WAV or MP3, up to ${MAX_AUDIO_MINUTES} minutes and ${MAX_AUDIO_MEGABYTES} MB.`,
}
