import { buildCustomerIdSql, buildCustomerPhoneSql } from "./generatedCustomers"

export const HISTORY_DAYS = 180
const MESSAGES_PER_CONVERSATION = 5
/** Customer 0 has this many calls, messages and notes, at every size. */
const FREQUENT_CUSTOMER_ROW_COUNT = 200

export interface HistoryPlan {
  customerCount: number
  /** Half are calls, and half are messages. */
  activityCount: number
  agentIds: string[]
  numberIds: string[]
  /** Places a call in every 50, and has no other activity. */
  outboundAgentId: string
}

/** Each statement writes rows in order of time, as a real installation does. */
export function listHistoryStatements(plan: HistoryPlan): string[] {
  return [
    insertCalls(plan),
    insertCallEvents(plan),
    insertConversations(plan),
    insertMessages(),
    insertNotes(plan),
  ]
}

const pickId = (ids: string[]) => `('{${ids}}'::uuid[])[1 + floor(random() * ${ids.length})]`

const spreadOverHistory = (rowCount: number) =>
  `now() - interval '1 hour' - interval '${HISTORY_DAYS * 24} hours' * (1 - n / ${rowCount}::float8)`

const pickCustomerIndex = (rowCount: number, indexCount: number) =>
  `case when n % ${rowCount / FREQUENT_CUSTOMER_ROW_COUNT} = 0 then 0 else floor(random() * ${indexCount})::int end`

/** A tenth of the indexes in use are beyond the last customer: those numbers are unknown. */
const selectKnownCustomerId = (customerCount: number) =>
  `case when customer_index < ${customerCount} then ${buildCustomerIdSql("customer_index")} end`

function insertCalls(plan: HistoryPlan): string {
  const rowCount = plan.activityCount / 2
  const phone = buildCustomerPhoneSql("customer_index")
  return `
    insert into call_records (
      id, task_id, direction, from_e164, to_e164, number_id, queue_id, customer_id, agent_id, state,
      started_at, answered_at, ended_at, last_activity_at, duration_sec, recorded, avg_mos,
      end_reason, follow_up_call_id
    )
    select md5('call' || n)::uuid, md5('task' || n)::uuid,
      case when is_inbound then 'inbound' else 'outbound' end,
      case when is_inbound then ${phone} else number.e164 end,
      case when is_inbound then number.e164 else ${phone} end,
      number.id, case when is_inbound then number.queue_id end,
      ${selectKnownCustomerId(plan.customerCount)},
      case when n % 50 = 1 then '${plan.outboundAgentId}'
        else coalesce(number.bound_agent_id, case when not is_missed then agent_id end) end,
      case when is_missed then 'missed' else 'ended' end,
      started_at, case when not is_missed then started_at + wait end, ended_at, ended_at,
      duration_sec, not is_missed and n % 8 = 0, case when not is_missed then 3.4 + random() end,
      case when is_missed then 'no_answer' else 'customer_hung_up' end,
      case when is_missed and n % 2 = 0 and n < ${rowCount} then md5('call' || n + 1)::uuid end
    from (
      select n, ${spreadOverHistory(rowCount)} as started_at, random() as outcome,
        random() * interval '30 seconds' as wait, floor(random() * 600)::int as talk_sec,
        ${pickId(plan.agentIds)} as agent_id, ${pickId(plan.numberIds)} as number_id,
        ${pickCustomerIndex(rowCount, plan.customerCount * 1.1)} as customer_index
      from generate_series(1, ${rowCount}) n
    ) sample
    join tenant_numbers number on number.id = number_id,
    lateral (select outcome < 0.7 and binding <> 'outbound_only' and n % 50 <> 1 as is_inbound) direction,
    lateral (select is_inbound and outcome < 0.07 as is_missed) result,
    lateral (select case when is_missed then 0 else talk_sec end as duration_sec) duration,
    lateral (select started_at + wait + duration_sec * interval '1 second' as ended_at) ending`
}

/** Only the first agent's calls get events, which keeps generation quick. */
function insertCallEvents(plan: HistoryPlan): string {
  return `
    insert into call_events (call_id, task_id, sequence, from_state, to_state, at)
    select id, task_id, event.* from call_records, lateral (
      values (1, null, 'ringing', started_at), (2, 'ringing', 'active', answered_at),
        (3, 'active', 'ended', ended_at)
    ) event
    where agent_id = '${plan.agentIds[0]}' and state = 'ended'`
}

function insertConversations(plan: HistoryPlan): string {
  const rowCount = plan.activityCount / 2 / MESSAGES_PER_CONVERSATION
  return `
    insert into conversations (
      customer_id, customer_e164, number_id, last_author_agent_id, last_activity_at, unread_count
    )
    select ${selectKnownCustomerId(plan.customerCount)}, ${buildCustomerPhoneSql("customer_index")},
      case when customer_index = 0 then '${plan.numberIds[0]}' else ${pickId(plan.numberIds)} end,
      ${pickId(plan.agentIds)}, ${spreadOverHistory(rowCount)},
      (n > ${rowCount} - 200 and n % 4 = 0)::int
    from generate_series(1, ${rowCount}) n,
      lateral (select (${rowCount} - n) * 7919 % ${Math.round(plan.customerCount * 1.1)} as customer_index) customer`
}

function insertMessages(): string {
  return `
    insert into messages (conversation_id, direction, author_agent_id, body, status, created_at)
    select id, case when is_inbound then 'inbound' else 'outbound' end,
      case when not is_inbound then last_author_agent_id end,
      'About order ' || floor(random() * 1000000) || ': is Friday morning still possible for the delivery?',
      case when is_inbound then 'received' else 'delivered' end,
      last_activity_at - age * interval '7 minutes'
    from conversations,
      generate_series(
        case when customer_id = ${buildCustomerIdSql("0")}
          then ${FREQUENT_CUSTOMER_ROW_COUNT} else ${MESSAGES_PER_CONVERSATION} end - 1,
        0, -1
      ) age,
      lateral (select age % 2 = 0 as is_inbound) direction`
}

function insertNotes(plan: HistoryPlan): string {
  const rowCount = plan.activityCount / 10
  return `
    insert into notes (customer_id, author_agent_id, body, created_at)
    select ${buildCustomerIdSql(pickCustomerIndex(rowCount, plan.customerCount))},
      ${pickId(plan.agentIds)}, 'Prefers a call in the afternoon. Reference ' || n,
      ${spreadOverHistory(rowCount)}
    from generate_series(1, ${rowCount}) n`
}
