import { type Message, messagingRoutes } from "@jackfield/protocol/messaging"
import { randomUUID } from "expo-crypto"

import { CUSTOMER_E164 } from "../../../test/app/builders"
import { advanceTime, startTestApp, type TestApp } from "../../../test/app/testApp"
import { listPagedItems } from "../queryCache/pagedQuery"
import { createMessagesQuery, messagingKeys } from "./messagingQueries"
import { setDraft } from "./messagingStore"

const CONVERSATION_ID = randomUUID()
const THREAD = { numberId: randomUUID(), customerE164: CUSTOMER_E164 }

const buildMessage = (overrides: Partial<Message> = {}): Message => ({
  id: randomUUID(),
  conversationId: CONVERSATION_ID,
  direction: "outbound",
  authorAgentId: null,
  authorName: null,
  body: "Hello",
  status: "queued",
  failureReason: null,
  providerId: null,
  revision: 1,
  createdAt: new Date().toISOString(),
  ...overrides,
})

const getState = (app: TestApp) => app.session.messagingModel.store.getState()
const listCachedMessages = (app: TestApp) =>
  listPagedItems(app.session.queryClient.getQueryData([...messagingKeys.messages, CONVERSATION_ID]))

function loadMessages(app: TestApp, page: unknown) {
  app.server.handle(messagingRoutes.listMessages, () => page)
  return app.session.queryClient.fetchInfiniteQuery(
    createMessagesQuery(app.session.api, CONVERSATION_ID),
  )
}

test("keeps the newest revision when events arrive out of order", async () => {
  const app = await startTestApp()
  await loadMessages(app, { items: [], nextCursor: null })
  const message = buildMessage()

  app.socket.emit("message.updated", { ...message, status: "delivered", revision: 3 })
  app.socket.emit("message.created", message)

  expect(listCachedMessages(app)).toMatchObject([{ status: "delivered" }])
})

test("keeps a message that arrives while the list is loading", async () => {
  const app = await startTestApp()
  const slowPage = new Promise((resolve) =>
    setTimeout(resolve, 100, { items: [], nextCursor: null }),
  )
  void loadMessages(app, slowPage)
  const message = buildMessage()

  app.socket.emit("message.created", message)
  await advanceTime(100)

  expect(listCachedMessages(app)).toEqual([message])
})

test("ignores an update to a message on a page that is not loaded", async () => {
  const app = await startTestApp()
  const message = buildMessage()
  await loadMessages(app, { items: [message], nextCursor: "older" })

  app.socket.emit("message.updated", buildMessage({ createdAt: "2020-01-01T00:00:00.000Z" }))

  expect(listCachedMessages(app)).toEqual([message])
})

test("repeats an unanswered send under the same id, even after a restart", async () => {
  const app = await startTestApp()
  app.server.fail(messagingRoutes.sendMessage, "timeout")
  await app.session.messagingModel.sendMessage(THREAD, "Hello")

  await app.restart()
  await loadMessages(app, { items: [], nextCursor: null })
  app.server.handle(messagingRoutes.sendMessage, ({ body }) => buildMessage({ id: body.id }))
  await app.session.messagingModel.sendPendingMessage(getState(app).pendingMessages[0]!)

  const [firstRequest, secondRequest] = app.server.listRequests(messagingRoutes.sendMessage)
  expect(secondRequest!.body).toEqual(firstRequest!.body)
  expect(getState(app).pendingMessages).toEqual([])
  expect(listCachedMessages(app)).toHaveLength(1)
})

test("returns a refused message to the composer, and says why", async () => {
  const app = await startTestApp()
  app.server.fail(messagingRoutes.sendMessage, { code: "forbidden", reason: "opted_out" })

  await app.session.messagingModel.sendMessage(THREAD, "Hello")

  expect(getState(app)).toMatchObject({
    draftsByAddress: { [CUSTOMER_E164]: "Hello" },
    pendingMessages: [],
  })
  expect(app.listToasts()).toMatchObject([{ detail: expect.stringContaining("STOP") }])
})

test("deletes drafts at sign-out", async () => {
  const app = await startTestApp()
  setDraft(app.session.messagingModel.store, CUSTOMER_E164, "Hello")

  void app.runtime.session.signOut()
  await advanceTime()
  await app.start()

  expect(getState(app).draftsByAddress).toEqual({})
})
