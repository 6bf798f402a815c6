import { Pause, Play } from "lucide-react"
import { type ReactNode, useEffect, useRef, useState } from "react"

import { formatDuration } from "../utils/format"
import styles from "./AudioPlayer.module.css"
import { IconButton } from "./Button"
import { useToast } from "./Toast"

interface AudioPlayerProps {
  /** Completes "Play …" for screen readers. */
  label: string
  /** A short-lived link. */
  url: string
}

export function AudioPlayer({ label, url }: AudioPlayerProps): ReactNode {
  // Each refetch renews the link's token. Only a different file restarts the player.
  return <FilePlayer key={url.split("?")[0]} label={label} url={url} />
}

function FilePlayer({ label, url }: AudioPlayerProps): ReactNode {
  const audioRef = useRef<HTMLAudioElement>(null)
  const showToast = useToast()
  const [initialUrl] = useState(url)
  const [isPlaying, setIsPlaying] = useState(false)
  const [positionSec, setPositionSec] = useState(0)
  const [durationSec, setDurationSec] = useState<number | null>(null)

  // Not a prop: React drops the media events of an element whose Suspense boundary has not committed.
  useEffect(() => audioRef.current?.setAttribute("src", initialUrl), [initialUrl])

  function playFrom(startSec: number): void {
    const audio = audioRef.current
    if (!audio) return
    if (audio.getAttribute("src") !== url || audio.error) audio.src = url
    audio.currentTime = startSec
    audio.play().catch(() => {
      if (audio.error) showToast("The audio could not be played", "danger")
    })
  }

  function seekTo(targetSec: number): void {
    setPositionSec(targetSec)
    if (isPlaying) playFrom(targetSec)
  }

  return (
    <div className={styles.player}>
      <audio
        ref={audioRef}
        preload="metadata"
        onLoadedMetadata={(event) => setDurationSec(event.currentTarget.duration)}
        onTimeUpdate={(event) => setPositionSec(event.currentTarget.currentTime)}
        onPlaying={() => setIsPlaying(true)}
        onPause={() => setIsPlaying(false)}
        onEnded={() => setPositionSec(0)}
      />
      <IconButton
        variant={isPlaying ? "primary" : "secondary"}
        icon={isPlaying ? Pause : Play}
        label={`${isPlaying ? "Pause" : "Play"} ${label}`}
        onClick={() => (isPlaying ? audioRef.current?.pause() : playFrom(positionSec))}
      />
      <input
        type="range"
        aria-label={`Position in ${label}`}
        aria-valuetext={formatDuration(positionSec)}
        max={durationSec ?? 0}
        step="any"
        value={positionSec}
        style={{ backgroundSize: `${(100 * positionSec) / (durationSec ?? 1)}% 2px, 100% 2px` }}
        onChange={(event) => seekTo(event.target.valueAsNumber)}
      />
      <small>{formatDuration(positionSec || durationSec)}</small>
    </div>
  )
}
