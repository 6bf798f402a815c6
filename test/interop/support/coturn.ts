import { randomUUID } from "node:crypto"

import { findFreePort, startPeerProcess, waitUntilListening } from "./peerProcess"

/** A TURN server that takes clients over TCP alone, and relays only to 127.0.0.1. */
export async function startCoturn() {
  const port = await findFreePort()
  const secret = randomUUID()
  const peer = await startPeerProcess(
    "turnserver",
    [
      ["-n", "--listening-ip=127.0.0.1", `--listening-port=${port}`, "--relay-ip=127.0.0.1"],
      ["--no-udp", "--no-tls", "--no-dtls", "--no-cli", "--no-rfc5780", "--relay-threads=1"],
      ["--use-auth-secret", `--static-auth-secret=${secret}`, "--realm=jackfield"],
      [
        "--allow-loopback-peers",
        "--allowed-peer-ip=127.0.0.1",
        "--denied-peer-ip=0.0.0.0-255.255.255.255",
      ],
      ["--log-file=stdout", "--pidfile=turnserver.pid", "--db=turn.db"],
    ].flat(),
  )
  await waitUntilListening(peer, "127.0.0.1", port)
  const environment = { TURN_URLS: `turn:127.0.0.1:${port}?transport=tcp`, TURN_SECRET: secret }
  return { environment, stop: peer.stop }
}
