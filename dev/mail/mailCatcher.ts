import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { buffer } from "node:stream/consumers"

import PostalMime from "postal-mime"
import { SMTPServer, type SMTPServerOptions } from "smtp-server"

import type { Mail } from "../../server/src/mail/mailer"

export interface MailCatcher {
  smtpUrl: string
  /** Oldest first. */
  receivedMails: Mail[]
  stop: () => Promise<void>
}

/** An SMTP server on loopback that keeps every message in memory and delivers none. */
export async function startMailCatcher(options?: SMTPServerOptions): Promise<MailCatcher> {
  const receivedMails: Mail[] = []
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1000,
    ...options,
    onData(stream, { envelope }, acknowledge) {
      buffer(stream)
        .then((content) => PostalMime.parse(content))
        .then(({ subject = "", text = "" }) => {
          for (const { address } of envelope.rcptTo)
            receivedMails.push({ to: address, subject, text })
          acknowledge()
        }, acknowledge)
    },
  })
  await once(smtpServer.listen(0, "127.0.0.1"), "listening")

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    receivedMails,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  }
}
