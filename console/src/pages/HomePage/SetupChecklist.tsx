import { agentAdminRoutes } from "@jackfield/protocol/admin/agents"
import { carrierAdminRoutes } from "@jackfield/protocol/admin/carriers"
import { numberAdminRoutes } from "@jackfield/protocol/admin/numbers"
import { ArrowRight, Circle, CircleCheck } from "lucide-react"
import type { ReactNode } from "react"
import { Link } from "react-router"

import { useApiData } from "../../api/useApiData"
import { Section } from "../../components/Page"
import styles from "./SetupChecklist.module.css"

/** Shown until the workspace can take a call. */
export function SetupChecklist(): ReactNode {
  const hasTrunk = useApiData(carrierAdminRoutes.getCarriers).trunk !== null
  const hasNumber = useApiData(numberAdminRoutes.listNumbers).items.length > 0
  const hasTeam = useApiData(agentAdminRoutes.listAgents).items.length > 1
  if (hasTrunk && hasNumber) return null

  const steps = [
    {
      isDone: hasTrunk,
      path: "/carriers",
      title: "Connect your carrier",
      detail: "Enter the SIP trunk that carries your calls.",
    },
    {
      isDone: hasTeam,
      path: "/agents",
      title: "Invite your agents",
      detail: "Each gets an email with a code for the phone app.",
    },
    {
      isDone: hasNumber,
      path: "/numbers",
      title: "Add a number",
      detail: "Have it ring one agent, or a queue of them.",
    },
  ]
  return (
    <Section title="Three steps to your first call">
      <ol className={styles.steps}>
        {steps.map(({ isDone, path, title, detail }) => (
          <li key={path}>
            <Link to={path} data-tone={isDone ? "positive" : "muted"}>
              {isDone ? (
                <CircleCheck size={20} role="img" aria-label="Done" />
              ) : (
                <Circle size={20} />
              )}
              <span>
                <strong>{title}</strong> <small>{detail}</small>
              </span>
              <ArrowRight size={16} />
            </Link>
          </li>
        ))}
      </ol>
    </Section>
  )
}
