import { render, screen } from "@testing-library/react-native"
import { I18nextProvider } from "react-i18next"

import { createI18n } from "@/i18n/createI18n"

import { Sheet } from "./Sheet"
import { SheetHost } from "./SheetHost"

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }))
jest.useFakeTimers()

const i18n = createI18n()

function HostedSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SheetHost>
        <Sheet isOpen={isOpen} title="Ringtone" onClose={() => {}}>
          {null}
        </Sheet>
      </SheetHost>
    </I18nextProvider>
  )
}

test("the screen is hidden from TalkBack only while a sheet is open", () => {
  render(<HostedSheet isOpen />)
  expect(screen.root).toHaveProp("importantForAccessibility", "no-hide-descendants")

  screen.rerender(<HostedSheet isOpen={false} />)
  expect(screen.root).toHaveProp("importantForAccessibility", "auto")
})
