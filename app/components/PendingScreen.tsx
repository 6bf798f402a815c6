import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"

import { ErrorState } from "./ErrorState"
import { Header } from "./Header"
import { LoadingState } from "./LoadingState"
import { Screen } from "./Screen"

interface PendingScreenProps {
  title: string
  error: Error | null
  onRetry: () => unknown
}

/** Stands in for a screen whose data is loading, or failed to load. */
export function PendingScreen({ title, error, onRetry }: PendingScreenProps): ReactElement {
  const navigation = useNavigation()

  return (
    <Screen header={<Header title={title} onBack={() => navigation.goBack()} />}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />}
    </Screen>
  )
}
