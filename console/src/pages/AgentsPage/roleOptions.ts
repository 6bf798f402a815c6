import type { AgentRole } from "@jackfield/protocol/accounts"
import { ROLE_LABELS } from "@jackfield/protocol/admin/agents"

import type { Option } from "../../forms/controls"

export const ROLE_OPTIONS: Option<AgentRole>[] = [
  { value: "agent", label: ROLE_LABELS.agent, detail: "Takes calls and texts in the phone app." },
  {
    value: "admin",
    label: ROLE_LABELS.admin,
    detail: "Also opens this console, and can hear every recording.",
  },
]
