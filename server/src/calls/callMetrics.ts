import { Gauge } from "prom-client"

import type { CallContext } from "./callContext.types"
import { listCarrierLegs } from "./legs/carrierLegs"
import type { Task } from "./task/task.types"

export function registerCallMetrics({ metrics, tasks, mediaPool }: CallContext): void {
  function addGauge(name: string, help: string, countInTask: (task: Task) => number): void {
    new Gauge({
      name,
      help,
      registers: [metrics],
      collect() {
        this.set([...tasks.values()].reduce((total, task) => total + countInTask(task), 0))
      },
    })
  }

  addGauge("jackfield_live_calls", "Calls that this node owns", (task) => Number(!task.isEnded))
  addGauge("jackfield_waiting_calls", "Calls on this node that are waiting for an agent", (task) =>
    Number(task.unansweredRecord !== null),
  )
  addGauge("jackfield_unstored_calls", "Ended calls whose last writes are pending", (task) =>
    Number(task.isEnded),
  )
  addGauge("jackfield_agent_legs", "Agents on this node's calls", (task) => task.agentLegs.length)
  addGauge(
    "jackfield_carrier_legs",
    "SIP calls on this node",
    (task) => listCarrierLegs(task).length,
  )

  new Gauge({
    name: "jackfield_media_process_up",
    help: "1 for each running media process",
    labelNames: ["pid"],
    registers: [metrics],
    collect() {
      this.reset()
      for (const pid of mediaPool.listProcessIds()) this.set({ pid }, 1)
    },
  })
}
