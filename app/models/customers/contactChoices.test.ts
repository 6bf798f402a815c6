import { buildCallItem } from "../../../test/app/activityItems"
import { choosePhone, listContactedNumberIds } from "./contactChoices"

const MOBILE = "+447700900123"
const LANDLINE = "+441632960001"

test("the phone last in contact is chosen over the first", () => {
  expect(choosePhone([MOBILE, LANDLINE], [buildCallItem({ customerE164: LANDLINE })])).toBe(
    LANDLINE,
  )
})

test("the agent's pick is chosen over the phone last in contact", () => {
  expect(choosePhone([MOBILE, LANDLINE], [buildCallItem({ customerE164: LANDLINE })], MOBILE)).toBe(
    MOBILE,
  )
})

test("a phone that the customer no longer has is never chosen", () => {
  expect(choosePhone([MOBILE], [buildCallItem({ customerE164: LANDLINE })], LANDLINE)).toBe(MOBILE)
})

test("only the numbers that the customer dialled are preferred as caller ID", () => {
  const timeline = [
    buildCallItem({ direction: "outbound", numberId: "sales" }),
    buildCallItem({ numberId: "support" }),
    buildCallItem({ numberId: "billing" }),
  ]

  expect(listContactedNumberIds(timeline)).toEqual(["support", "billing"])
})
