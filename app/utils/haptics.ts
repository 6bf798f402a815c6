import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics"

export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium)
}

export function playSelectionHaptic(): void {
  void selectionAsync()
}
