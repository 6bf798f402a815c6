import { leaveInCall, raiseInCall } from "./callRoutes"

const subject = { e164: "+447700900123" }
const tabs = { name: "Tabs" }
const inCall = { name: "InCall" }
const form = { name: "CustomerForm" }
const detail = { name: "CustomerDetail", params: { ...subject } }

test("returning to the call keeps the screens opened during it", () => {
  expect(raiseInCall([tabs, inCall, detail, form])).toEqual([tabs, detail, form, inCall])
})

test("the end of a call replaces In-call with Customer detail", () => {
  expect(leaveInCall([tabs, inCall], subject)).toEqual([tabs, detail])
})

test("a call placed from Customer detail returns to the same screen", () => {
  expect(leaveInCall([tabs, detail, inCall], subject)).toEqual([tabs, detail])
})

test("an agent on another screen stays there", () => {
  expect(leaveInCall([tabs, inCall, detail, form], subject)).toEqual([tabs, detail, form])
})
