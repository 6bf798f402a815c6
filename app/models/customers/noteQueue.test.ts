import { randomUUID } from "node:crypto"

import { accountRoutes } from "@jackfield/protocol/accounts"
import { customerRoutes } from "@jackfield/protocol/customers"
import AsyncStorage from "@react-native-async-storage/async-storage"
import * as Clipboard from "expo-clipboard"

import { ServerFault } from "../../../test/app/inMemoryServer"
import { advanceTime, startTestApp, type TestApp } from "../../../test/app/testApp"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))

const customerId = randomUUID()
let app: TestApp
let savedBodies: string[]

beforeEach(async () => {
  app = await startTestApp()
  savedBodies = []
  acceptNotes()
})

function acceptNotes(faultByBody: Record<string, ServerFault["fault"]> = {}) {
  app.server.handle(customerRoutes.createNote, ({ body: note }) => {
    const fault = faultByBody[note.body]
    if (fault) throw new ServerFault(fault)
    savedBodies.push(note.body)
    return {
      ...note,
      customerId,
      authorAgentId: app.agent.id,
      authorName: "Alex",
      createdAt: new Date(),
    }
  })
}

const getQueue = () => app.session.customersModel.noteQueue
const listQueuedBodies = () =>
  getQueue()
    .store.getState()
    .notes.map((note) => note.body)

async function addNotes(...bodies: string[]) {
  const notes = bodies.map((body) => ({
    id: randomUUID(),
    customerId,
    customerName: "Priya Shah",
    body,
  }))
  await Promise.all(notes.map(getQueue().addNote))
  await advanceTime()
}

test("notes made offline survive a restart, and are sent in order on reconnect", async () => {
  app.setOnline(false)
  await addNotes("First", "Second")
  await app.restart()
  // Unlike a phone, the fake device does not report its network again at launch.
  app.setOnline(false)
  await addNotes("Third")
  expect(listQueuedBodies()).toEqual(["First", "Second", "Third"])

  app.setOnline(true)
  await advanceTime(100)

  expect(savedBodies).toEqual(["First", "Second", "Third"])
  expect(listQueuedBodies()).toEqual([])
})

test.each<ServerFault["fault"]>([
  "timeout",
  { code: "internal" },
  { code: "rate_limited" },
  { status: 404 },
])("%j holds the queue in place until the server recovers", async (fault) => {
  acceptNotes({ First: fault })
  await addNotes("First", "Second")
  await advanceTime(10_000)
  expect(listQueuedBodies()).toEqual(["First", "Second"])

  acceptNotes()
  await advanceTime(60_000)

  expect(savedBodies).toEqual(["First", "Second"])
})

test.each<ServerFault["fault"]>(["timeout", { code: "internal" }])(
  "retries after %j back off and reuse the note's id",
  async (fault) => {
    acceptNotes({ First: fault })
    await addNotes("First")

    await advanceTime(60_000)

    const ids = app.server.listRequests(customerRoutes.createNote).map(({ body }) => body.id)
    expect(ids.length).toBeGreaterThanOrEqual(4)
    expect(ids.length).toBeLessThanOrEqual(7)
    expect(new Set(ids).size).toBe(1)
  },
)

test.each(["forbidden", "not_found"] as const)(
  "a %s note is dropped, and the next is sent",
  async (code) => {
    acceptNotes({ First: { code } })

    await addNotes("First", "Second")

    expect(savedBodies).toEqual(["Second"])
    expect(listQueuedBodies()).toEqual([])
  },
)

test("a dropped note's text stays on screen, and can be copied", async () => {
  acceptNotes({ "Gate code 4821": { code: "not_found" } })

  await addNotes("Gate code 4821")
  app.listToasts()[0]?.action?.onPress()

  expect(app.listToasts()).toMatchObject([{ detail: "Gate code 4821", isPersistent: true }])
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("Gate code 4821")
})

test("a dropped note's text returns after a restart, until it is dismissed", async () => {
  acceptNotes({ "Gate code 4821": { code: "not_found" } })
  await addNotes("Gate code 4821")

  await app.restart()
  expect(app.listToasts()).toMatchObject([{ detail: "Gate code 4821" }])

  for (const { id } of app.listToasts()) app.runtime.toasts.dismiss(id)
  await advanceTime()
  await app.restart()
  expect(app.listToasts()).toEqual([])
})

test("after a forced sign-out, notes wait for the same agent", async () => {
  const credentials = { email: app.agent.email, password: randomUUID() }
  const authorId = app.agent.id
  acceptNotes({ First: { code: "unauthorized" } })
  app.server.fail(accountRoutes.refreshSession, { code: "unauthorized" })
  await addNotes("First")
  expect(app.runtime.session.store.getState().status).toBe("signedOut")
  acceptNotes()

  for (const [id, expectedBodies] of [
    [randomUUID(), []],
    [authorId, ["First"]],
  ] as const) {
    app.agent.id = id
    await app.runtime.session.signIn(credentials)
    await advanceTime()
    expect(savedBodies).toEqual(expectedBodies)
  }
})

test("a note that the phone cannot store is reported and not sent", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"))

  await expect(addNotes("First")).rejects.toThrow("Disk full")
  await addNotes("Second")

  expect(savedBodies).toEqual(["Second"])
})

test("a queue stored in format version 1 is sent", async () => {
  const note = { id: randomUUID(), customerId, customerName: "Priya Shah", body: "Stored" }
  await app.session.storage.setItem("noteQueue", JSON.stringify({ version: 1, notes: [note] }))

  await app.restart()

  expect(savedBodies).toEqual(["Stored"])
})

test("a queue in an unknown format is set aside, not overwritten", async () => {
  await app.session.storage.setItem("noteQueue", '{"version":2}')

  await addNotes("First")

  expect(savedBodies).toEqual(["First"])
  expect(await app.session.storage.getItem("noteQueue.unreadable")).toBe('{"version":2}')
})
