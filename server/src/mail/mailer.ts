import { createTransport } from "nodemailer"

import { isLoopbackHost } from "../security/networkAddresses"

/** Plain text only, so a name in the text can never become markup. */
export interface Mail {
  to: string
  subject: string
  text: string
}

export type SendMail = (mail: Mail) => Promise<void>

/** Off loopback STARTTLS is mandatory, unless `smtpUrl` has `?requireTLS=false`. */
export function createMailSender(smtpUrl: string, from: string): SendMail {
  const url = new URL(smtpUrl)
  if (!url.searchParams.has("requireTLS")) {
    // A local relay usually offers STARTTLS with a self-signed certificate, which fails verification.
    url.searchParams.set(isLoopbackHost(url.hostname) ? "ignoreTLS" : "requireTLS", "true")
  }
  const transport = createTransport(url.href)
  return async (mail) => {
    await transport.sendMail({ ...mail, from })
  }
}
