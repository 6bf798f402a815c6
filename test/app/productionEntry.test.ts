import { deviceRoutes } from "@jackfield/protocol/devices"
import { AppRegistry, Platform } from "react-native"

import { writeStoredSession } from "@/models/session/storedSession"
import { createTokenStorage } from "@/services/tokenStorage/tokenStorage"

import { buildLiveCall, buildOffer } from "./builders"
import { installFakeBackend } from "./fakeBackend"
import { callHostModule, peerConnection, secureStore } from "./nativeMocks"
import { advanceTime } from "./testApp"

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("expo-constants", () => ({
  expoConfig: { version: "0.1.0", extra: { serverUrl: "https://jackfield.test" } },
}))
jest.mock("expo-secure-store", () => jest.requireActual("./nativeMocks").secureStore)
jest.mock("react-native-webrtc", () => jest.requireActual("./nativeMocks").webRtc)
jest.mock("expo", () => {
  const expo = jest.requireActual("expo")
  const requireNativeModule = (name: string) =>
    name === "CallHost"
      ? jest.requireActual("./nativeMocks").callHostModule
      : expo.requireNativeModule(name)
  return { ...expo, requireNativeModule }
})

describe(`the production entry on ${Platform.OS}, started by Answer with no screen`, () => {
  const offer = buildOffer()
  const { agent, server, signIn, socket } = installFakeBackend()
  const { accessToken, refreshToken } = signIn.issueGrant()
  const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask")
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent")

  beforeAll(async () => {
    jest.useFakeTimers()
    await writeStoredSession(createTokenStorage(), {
      agentId: agent.id,
      tokens: { accessToken, refreshToken },
    })
    server.handle(deviceRoutes.getPushConfig, () => ({ vapidPublicKey: "vapid-key" }))
    socket.snapshot = { call: null, offers: [offer] }
    socket.handle("call.answer", () => ({
      call: buildLiveCall({ taskId: offer.taskId }),
      sdpAnswer: "server-sdp",
    }))
    callHostModule.queueEvent({ type: "received", payload: { type: "call.offered", offer } })
    callHostModule.queueEvent({ type: "answered", hostCallId: offer.id, offer })

    jest.requireActual("../../index")
    await advanceTime(1000)
  })

  afterAll(() => jest.clearAllTimers())

  test("answers the offer once, with the peer connection's SDP", () => {
    expect(socket.listCommands("call.answer")).toEqual([
      { offerId: offer.id, sdpOffer: "phone-sdp" },
    ])
  })

  test("connects the audio and tells the system", () => {
    expect(peerConnection.setRemoteDescription).toHaveBeenCalledWith({
      type: "answer",
      sdp: "server-sdp",
    })
    expect(callHostModule.reportConnected).toHaveBeenCalledWith(offer.id)
    expect(callHostModule.endCall).not.toHaveBeenCalled()
  })

  test("finishes both native events, so that the system may suspend the app later", () => {
    expect(callHostModule.finishEvent).toHaveBeenCalledTimes(2)
  })

  test("registers for push", () => {
    expect(callHostModule.registerPush).toHaveBeenCalledWith("vapid-key")
  })

  test("registers the headless task and the root component", () => {
    expect(registerHeadlessTask).toHaveBeenCalledWith("CallHostTask", expect.any(Function))
    expect(registerComponent).toHaveBeenCalledWith("main", expect.any(Function))
  })

  test("keeps only the tokens in the keychain, readable while locked", () => {
    expect(secureStore.setItemAsync.mock.calls).toEqual([
      [
        "tokens",
        JSON.stringify({ accessToken, refreshToken }),
        { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
      ],
    ])
  })
})
