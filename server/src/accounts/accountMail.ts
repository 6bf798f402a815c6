import { add } from "date-fns/add"
import { formatDuration } from "date-fns/formatDuration"

import { getOnlyRow, runAsTenant } from "../db/database"
import { tenants } from "../db/schema/workspace"
import type { JobType } from "../jobs/jobQueue"
import { createMailSender, type Mail } from "../mail/mailer"
import type { ServerContext } from "../serverContext.types"
import { issueAccountCode } from "./accountCodes"
import { type AgentKey, getAgent } from "./agentQueries"
import type { AgentRow } from "./signIn"

const CODE_LIFETIMES = { invitation: { days: 7 }, password_reset: { minutes: 30 } }
type MailPurpose = keyof typeof CODE_LIFETIMES

/** The job generates the code, so that the code is never stored in a job's payload. */
export const accountMailJob: JobType<AgentKey & { purpose: MailPurpose }> = {
  name: "send_account_mail",
  maxAttempts: 10,
}

export function registerAccountMailJob({ jobs, database, settings }: ServerContext): void {
  const sendMail = createMailSender(settings.SMTP_URL, settings.MAIL_FROM)

  jobs.addHandler(accountMailJob, async ({ purpose, ...agentKey }) => {
    const mail = await runAsTenant(database, agentKey.tenantId, async (tx) => {
      const agent = await getAgent(tx, agentKey)
      if (agent.status !== "active") return null
      const tenant = getOnlyRow(await tx.select().from(tenants))
      const code = await issueAccountCode(
        tx,
        settings.SECRET_KEY,
        agent.id,
        add(new Date(), CODE_LIFETIMES[purpose]),
      )
      return composeMail({
        purpose,
        agent,
        code,
        tenantName: tenant.name,
        publicUrl: settings.PUBLIC_URL,
      })
    })
    if (mail) await sendMail(mail)
  })
}

interface MailContent {
  purpose: MailPurpose
  agent: AgentRow
  code: string
  tenantName: string
  publicUrl: string
}

function composeMail({ purpose, agent, code, tenantName, publicUrl }: MailContent): Mail {
  const isInvitation = purpose === "invitation"
  const paragraphs = [
    `Hello ${agent.displayName},`,
    isInvitation
      ? `You have been invited to join ${tenantName} on Jackfield. Your code is:`
      : `Here is the code to reset your Jackfield password for ${tenantName}:`,
    `    ${code}`,
    'In the Jackfield app, tap "I have a code" and choose your password.',
  ]
  if (agent.role === "admin") {
    paragraphs.push(
      `Or enter it in the console: ${new URL("/console/set-password", publicUrl).href}`,
    )
  }
  paragraphs.push(
    `The code works once and expires in ${formatDuration(CODE_LIFETIMES[purpose])}. If you did not expect it, you can ignore this email.`,
  )
  return {
    to: agent.email,
    subject: isInvitation ? `Join ${tenantName} on Jackfield` : "Reset your Jackfield password",
    text: paragraphs.join("\n\n"),
  }
}
