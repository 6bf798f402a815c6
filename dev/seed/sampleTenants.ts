// Every name and number here is fictional.

export interface SampleCustomer {
  name: string
  email?: string
  phones: [string, ...string[]]
  note?: string
  /** Oldest first. */
  texts?: [direction: "inbound" | "outbound", body: string][]
}

export interface SampleTenant {
  /** Fixed, so that a second run finds the tenant and does not seed it again. */
  id: string
  /** Matches `tenant` in logins.json. */
  name: string
  defaultRegion: string
  timeZone: string
  queueName: string
  queueNumber: string
  outboundNumber: string
  /** An agent with a direct number is also in the queue and has a history. */
  agentsByEmail: Record<string, { displayName: string; directNumber?: string }>
  customers: SampleCustomer[]
}

export const SAMPLE_TENANTS: SampleTenant[] = [
  {
    id: "5f0c7c1e-3b52-4a55-9d0e-6a1b2c3d4e01",
    name: "Larkspur Energy",
    defaultRegion: "GB",
    timeZone: "Europe/London",
    queueName: "Support",
    queueNumber: "+442079460200",
    outboundNumber: "+442079460300",
    agentsByEmail: {
      "amara@larkspur.example": { displayName: "Amara Okoye", directNumber: "+442079460100" },
      "tomasz@larkspur.example": { displayName: "Tomasz Wójcik", directNumber: "+442079460101" },
      "priya@larkspur.example": { displayName: "Priya Raman" },
      "noor@larkspur.example": { displayName: "Noor Haddad" },
      "declan@larkspur.example": { displayName: "Declan Byrne" },
    },
    customers: [
      {
        name: "Imogen Hartley",
        email: "imogen.hartley@example.com",
        phones: ["+447700900810", "+442079460810"],
        note: "Smart meter fitting is booked for Thursday morning. Side gate is unlocked.",
        texts: [
          ["outbound", "Hello Imogen, your engineer is booked for Thursday between 8 and 12."],
          ["inbound", "Thanks. Could they ring when they are ten minutes away?"],
        ],
      },
      {
        name: "Rafael Costa",
        email: "rafael.costa@example.org",
        phones: ["+447700900811"],
        note: "Last bill was an estimate. Refund of £42.10 agreed once he sends a reading.",
        texts: [
          ["outbound", "Please reply with today's meter reading and we will correct the bill."],
          ["inbound", "It says 48211"],
          ["outbound", "Thank you. Your refund will arrive within five working days."],
        ],
      },
      {
        name: "Siobhán O'Connell",
        email: "siobhan@example.net",
        phones: ["+447700900812"],
        note: "Works nights. Call after 2 pm.",
      },
      {
        name: "Harbour Street Bakery",
        email: "accounts@harbourstreet.example",
        phones: ["+442079460813"],
        texts: [
          ["inbound", "Is the outage on Harbour Street still planned for Monday?"],
          ["outbound", "Yes, from 2 to 4 pm. We will text you when the power is back."],
        ],
      },
      { name: "Mei Lin Tan", email: "meilin.tan@example.com", phones: ["+447700900814"] },
      { name: "Owen Pritchard", phones: ["+447700900815"], note: "Moving house on the 28th." },
      { name: "Fatima Al-Rashid", email: "fatima@example.org", phones: ["+447700900816"] },
      {
        name: "George Whitlock",
        phones: ["+442079460817"],
        note: "Hard of hearing. Prefers texts.",
      },
      { name: "Anneliese Vandenberg-Achterberg", phones: ["+447700900818"] },
      { name: "Kwame Mensah", email: "kwame.mensah@example.com", phones: ["+447700900819"] },
      { name: "Élodie Fournier", email: "elodie@example.net", phones: ["+33199001820"] },
    ],
  },
  {
    id: "5f0c7c1e-3b52-4a55-9d0e-6a1b2c3d4e02",
    name: "Bayline Freight",
    defaultRegion: "US",
    timeZone: "America/Los_Angeles",
    queueName: "Dispatch",
    queueNumber: "+14155550110",
    outboundNumber: "+14155550111",
    agentsByEmail: {
      "jordan@bayline.example": { displayName: "Jordan Reyes", directNumber: "+14155550100" },
      "casey@bayline.example": { displayName: "Casey Nguyen" },
    },
    customers: [
      {
        name: "Dolores Whitaker",
        email: "dolores@example.com",
        phones: ["+14155550170"],
        note: "Deliveries go to dock 4.",
        texts: [["inbound", "Has the second pallet left Oakland yet?"]],
      },
      { name: "Marcus Bell", phones: ["+14155550171"] },
      { name: "Sunset Hardware", email: "orders@sunset.example", phones: ["+14155550172"] },
    ],
  },
]

export interface SampleNumber {
  e164: string
  label: string
  binding: "agent" | "queue" | "outbound_only"
  agentEmail?: string
}

export function listSampleNumbers(tenant: SampleTenant): SampleNumber[] {
  const directNumbers = Object.entries(tenant.agentsByEmail).flatMap(
    ([agentEmail, { displayName, directNumber }]): SampleNumber[] =>
      directNumber
        ? [
            {
              e164: directNumber,
              label: `${displayName.split(" ")[0]} direct`,
              binding: "agent",
              agentEmail,
            },
          ]
        : [],
  )
  return [
    ...directNumbers,
    { e164: tenant.queueNumber, label: `${tenant.queueName} line`, binding: "queue" },
    { e164: tenant.outboundNumber, label: "Callbacks", binding: "outbound_only" },
  ]
}
