/** The value of a `data-tone` attribute, which sets the `--tone` colour. */
export type Tone = "neutral" | "muted" | "positive" | "warning" | "danger"
