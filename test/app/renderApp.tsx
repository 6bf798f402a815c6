import { act, configure, fireEvent, render, screen } from "@testing-library/react-native"

import { App } from "@/app"

import { advanceTime, type TestApp } from "./testApp"

configure({ asyncUtilTimeout: 5000 })

/** Mounts the screens of a started `app`. A signed-in agent begins on the Inbox. */
export async function renderApp(app: TestApp, { isOnboarded = true } = {}) {
  const isSignedIn = app.runtime.session.store.getState().status === "signedIn"
  if (isSignedIn && isOnboarded) app.session.deviceModel.finishOnboarding()
  render(<App runtime={app.runtime} />)
  await actAndSettle()
}

/** Runs `action`, such as emitting an event, then lets `durationMs` pass and React catch up. */
export async function actAndSettle(action: () => unknown = () => {}, durationMs = 1) {
  await act(async () => {
    action()
    await advanceTime()
  })
  await act(() => advanceTime(durationMs))
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }))
  await actAndSettle()
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await actAndSettle()
}
