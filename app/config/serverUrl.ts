const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1"]

/** Returns the origin of the server that the app is built for. Only loopback may use plain HTTP. */
export function parseServerUrl(value: unknown): string {
  const text = String(value)
  const url = URL.canParse(text) ? new URL(text) : null
  const isLoopback = url?.protocol === "http:" && LOOPBACK_HOSTNAMES.includes(url.hostname)
  if (!url || url.pathname !== "/" || !(url.protocol === "https:" || isLoopback)) {
    throw new Error(
      `APP_SERVER_URL must be an https origin, such as https://calls.example.com, not "${text}"`,
    )
  }
  return url.origin
}
