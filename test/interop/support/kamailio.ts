import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"

import { createTestCertificate } from "../../support/certificate"
import { findFreePort, startPeerProcess, waitUntilListening } from "./peerProcess"

export const PROXY_ADDRESS = "127.0.0.3"
export const GATEWAY_ADDRESS = "127.0.0.2"

/** The documented edge proxy, with TLS on the port above `port`. */
export async function startEdgeProxy(nodes: { sipPort: number }[]) {
  const { certificate, privateKey } = await createTestCertificate()
  const port = await findFreePort(PROXY_ADDRESS)
  const proxy = await startKamailio("../../../docs/kamailio.cfg", port, {
    extraArguments: ["-l", `tls:${PROXY_ADDRESS}:${port + 1}`],
    definitions: {
      NODE_LIST: "nodes.list",
      TLS_CERTIFICATE: "./cert.pem",
      TLS_PRIVATE_KEY: "./key.pem",
    },
    files: {
      "nodes.list": nodes.map((node) => `1 sip:127.0.0.1:${node.sipPort}\n`).join(""),
      "cert.pem": certificate,
      "key.pem": privateKey,
    },
  })
  return { ...proxy, tlsPort: port + 1 }
}

/** A carrier that demands digest authentication, and delivers calls to a registration. */
export async function startRegistrar({ gatewayPort = 5060, maxExpiresSec = 300 } = {}) {
  const password = randomUUID()
  const registrar = await startKamailio("carrierKamailio.cfg", await findFreePort(PROXY_ADDRESS), {
    definitions: {
      PASSWORD: password,
      MAX_EXPIRES: maxExpiresSec,
      GATEWAY_ADDRESS,
      GATEWAY_URI: `sip:${GATEWAY_ADDRESS}:${gatewayPort}`,
    },
  })
  return { ...registrar, password }
}

interface KamailioOptions {
  definitions: Record<string, string | number>
  files?: Record<string, string>
  extraArguments?: string[]
}

async function startKamailio(configPath: string, port: number, options: KamailioOptions) {
  const config = await readFile(new URL(configPath, import.meta.url))
  const peer = await startPeerProcess(
    "kamailio",
    [
      ["-f", "./kamailio.cfg", "-DD", "-E", "-n", 1, "-w", ".", "-Y", "."],
      ["-l", `udp:${PROXY_ADDRESS}:${port}`, "-l", `tcp:${PROXY_ADDRESS}:${port}`],
      ...Object.entries(options.definitions).map(([name, value]) => [
        "-A",
        `${name}=${JSON.stringify(value)}`,
      ]),
      options.extraArguments ?? [],
    ].flat(),
    { "kamailio.cfg": config, ...options.files },
  )
  await waitUntilListening(peer, PROXY_ADDRESS, port)
  return { ...peer, port }
}
