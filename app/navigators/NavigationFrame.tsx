import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SheetHost } from "@/components/SheetHost"
import { $fill } from "@/theme"

import { OfflineBanner } from "./OfflineBanner"
import { ToastStack } from "./ToastStack"

interface NavigationFrameProps {
  topBar?: ReactNode
  toastEdge: "top" | "bottom"
  children: ReactNode
}

/** What surrounds every screen: the top inset, bars, sheets and toasts. */
export function NavigationFrame({
  topBar,
  toastEdge,
  children,
}: NavigationFrameProps): ReactElement {
  const insets = useSafeAreaInsets()

  return (
    <>
      <SheetHost>
        <View style={[$fill, { paddingTop: insets.top }]}>
          {topBar}
          <OfflineBanner />
          {children}
        </View>
      </SheetHost>
      <ToastStack edge={toastEdge} />
    </>
  )
}
