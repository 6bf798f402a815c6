import { isIP } from "node:net"

import { generate } from "selfsigned"

const DNS_NAME_TYPE = 2
const IP_ADDRESS_TYPE = 7

/** Both values are PEM. The certificate is self-signed, so it is also its own authority. */
export interface TestCertificate {
  certificate: string
  privateKey: string
}

export async function createTestCertificate(
  hosts = ["127.0.0.1", "localhost"],
): Promise<TestCertificate> {
  const { cert, private: privateKey } = await generate([{ name: "commonName", value: hosts[0] }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [
      { name: "basicConstraints", cA: true },
      {
        name: "subjectAltName",
        altNames: hosts.map((host) =>
          isIP(host) ? { type: IP_ADDRESS_TYPE, ip: host } : { type: DNS_NAME_TYPE, value: host },
        ),
      },
    ],
  })
  return { certificate: cert, privateKey }
}
