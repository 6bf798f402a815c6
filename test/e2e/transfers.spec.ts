import { waitForHoldMusic, waitForTones } from "../support/audio/waitForAudio"
import { waitForConversation } from "../support/calls/callAudio"
import { APP_TONE_HZ, expect, expectConversation, test } from "./support/callTest"

test("a warm transfer is private until it completes", async ({ app, customer, center }) => {
  const colleague = await center.addAgent()
  await app.pressButton("Transfer")
  await app.pressButton(/Alex Morgan.*Free/)
  await app.pressButton(/^Warm/)
  await colleague.answerCall()

  await app.phone.waitForTone(colleague.toneHz)
  await waitForTones(colleague, [APP_TONE_HZ])
  await waitForHoldMusic(customer)

  await app.pressButton("Complete transfer")
  await expect(app.getButton("Save as customer")).toBeVisible()
  await waitForConversation(customer, colleague)
})

test("the receiver of a cold transfer sees who sent it", async ({ app, agent, center }) => {
  const { agent: sender, customer } = await center.startCall()
  await sender.sendCommand("call.startTransfer", {
    mode: "cold",
    target: { kind: "agent", agentId: agent.id },
  })
  await app.phone.answerCall()

  await expect(app.getText("Transferred by Alex Morgan")).toBeVisible()
  await expectConversation(app, customer)
})

test("a conference adds a party and removes them", async ({ app, customer, center }) => {
  const colleague = await center.addAgent()
  await app.pressButton("Add party")
  await app.pressButton(/Alex Morgan.*Free/)
  await colleague.answerCall()

  await app.phone.waitForTone(colleague.toneHz)
  await waitForTones(customer, [APP_TONE_HZ, colleague.toneHz])
  await waitForTones(colleague, [APP_TONE_HZ, customer.toneHz])

  await app.pressButton("Remove Alex Morgan")
  await app.phone.waitForNoTone(colleague.toneHz)
  await expectConversation(app, customer)
})
