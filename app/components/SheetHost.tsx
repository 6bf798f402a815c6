import { PortalHost } from "@rn-primitives/portal"
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useReducer,
} from "react"
import { View } from "react-native"

import { $fill } from "@/theme"

const SheetCountContext = createContext<(change: number) => void>(() => {})

/** Draws the open sheets above `children`. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, changeSheetCount] = useReducer((count, change: number) => count + change, 0)

  return (
    <SheetCountContext value={changeSheetCount}>
      <View
        // A sheet's `aria-modal` confines VoiceOver, but not TalkBack.
        importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
        // Otherwise the prop above would unflatten this view, which reattaches every screen.
        collapsable={false}
        style={$fill}
      >
        {children}
      </View>
      <PortalHost />
    </SheetCountContext>
  )
}

/** Hides the host's children from TalkBack while the caller is mounted. */
export function useSheetRegistration(): void {
  const changeSheetCount = useContext(SheetCountContext)
  useEffect(() => {
    changeSheetCount(1)
    return () => changeSheetCount(-1)
  }, [changeSheetCount])
}
