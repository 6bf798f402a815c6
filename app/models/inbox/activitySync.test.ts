import { randomUUID } from "node:crypto"

import { inboxRoutes } from "@jackfield/protocol/inbox"
import { InfiniteQueryObserver } from "@tanstack/react-query"

import { buildCallItem } from "../../../test/app/activityItems"
import { advanceTime, startTestApp } from "../../../test/app/testApp"
import { resumeInboxUpdates } from "./activitySync"
import { createInboxQuery } from "./inboxQueries"

const RESPONSE_DELAY_MS = 50

async function openInbox() {
  const app = await startTestApp()
  let customerName = "Before"
  app.server.handle(inboxRoutes.listInbox, async () => {
    const page = { items: [buildCallItem({ customerName })], nextCursor: randomUUID() }
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS))
    return page
  })
  const observer = new InfiniteQueryObserver(
    app.session.queryClient,
    createInboxQuery(app.session.api, "all"),
  )
  observer.subscribe(() => {})
  await advanceTime()

  return {
    app,
    observer,
    listNames: () => observer.getCurrentResult().data?.map((item) => item.customerName),
    changeActivity(name: string) {
      customerName = name
      app.socket.emit("inbox.changed", { kind: "call", id: randomUUID() })
    },
  }
}

test("a change that arrives during the first load is not lost", async () => {
  const inbox = await openInbox()

  inbox.changeActivity("After")
  await advanceTime(1000)

  expect(inbox.listNames()).toEqual(["After"])
})

test("a burst of changes causes two refetches, and ends on the last change", async () => {
  const inbox = await openInbox()
  await advanceTime(1000)

  for (let index = 1; index <= 20; index++) {
    inbox.changeActivity(`Change ${index}`)
    await advanceTime(10)
  }
  await advanceTime(2000)

  expect(inbox.listNames()).toEqual(["Change 20"])
  expect(inbox.app.server.listRequests(inboxRoutes.listInbox)).toHaveLength(3)
})

test("a deeply scrolled inbox holds still, and catches up back at the top", async () => {
  const inbox = await openInbox()
  for (let pageCount = 1; pageCount < 6; pageCount++) {
    await advanceTime(1000)
    void inbox.observer.fetchNextPage()
  }

  inbox.changeActivity("After")
  await advanceTime(1000)
  expect(inbox.listNames()).toEqual(Array(6).fill("Before"))

  resumeInboxUpdates(inbox.app.session.queryClient)
  await advanceTime(1000)
  expect(inbox.listNames()).toEqual(["After"])
})
