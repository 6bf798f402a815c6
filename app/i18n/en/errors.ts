export const errors = {
  loadFailed: "Couldn't load this",
  unexpected: "Something went wrong. Try again.",
  failures: {
    network: "Can't reach the server. Check your connection.",
    timeout: "The server is taking too long. Try again.",
    server: "The server had a problem. Try again in a moment.",
    rate_limited: "Too many attempts. Wait a few minutes, then try again.",
    bad_response: "The server's reply wasn't understood. The app may need an update.",
    unauthorized: "Your session has ended. Sign in again.",
    forbidden: "You don't have access to this.",
    not_found: "This no longer exists.",
  },
  crash: {
    title: "Something went wrong",
    message: "This screen couldn't be shown. Your calls and unsent notes are safe.",
    callIsLive: "Your call is still connected.",
    reload: "Reload",
  },
} as const
