import type { MailCatcher } from "../../dev/mail/mailCatcher"
import { waitUntil } from "./waitUntil"

/** Resolves to the code in the latest invitation or reset mail to `email`. */
export function waitForAccountCode(mailCatcher: MailCatcher, email: string): Promise<string> {
  return waitUntil(`a code is mailed to ${email}`, () => {
    const mail = mailCatcher.receivedMails.findLast(({ to }) => to === email)
    return mail?.text.match(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/)?.[0]
  })
}
