import { memo, type ReactElement } from "react"
import { Pressable, type TextStyle, View, type ViewStyle } from "react-native"

import { fonts, MIN_TOUCH_SIZE, radii, spacing, useTheme } from "@/theme"
import { playSelectionHaptic } from "@/utils/haptics"

import { Text } from "./Text"

const KEY_ROWS = ["123", "456", "789", "*0#"]
const KEY_LETTERS: Record<string, string> = {
  2: "ABC",
  3: "DEF",
  4: "GHI",
  5: "JKL",
  6: "MNO",
  7: "PQRS",
  8: "TUV",
  9: "WXYZ",
}
const MAX_KEY_HEIGHT = 70
const MAX_FONT_SCALE = 1.2

interface KeypadProps {
  onKeyPress: (key: string) => void
  /** Makes a long press on 0 type "+". */
  hasPlusKey?: boolean
}

export const Keypad = memo(function Keypad({ onKeyPress, hasPlusKey }: KeypadProps): ReactElement {
  return (
    <View style={$keypad}>
      {KEY_ROWS.map((keyRow) => (
        <View key={keyRow} style={$keyRow}>
          {[...keyRow].map((value) => (
            <Key
              key={value}
              value={value}
              longPressValue={hasPlusKey && value === "0" ? "+" : undefined}
              onKeyPress={onKeyPress}
            />
          ))}
        </View>
      ))}
    </View>
  )
})

interface KeyProps extends Pick<KeypadProps, "onKeyPress"> {
  value: string
  longPressValue?: string
}

function Key({ value, longPressValue, onKeyPress }: KeyProps): ReactElement {
  const { colors } = useTheme()

  function pressKey(key: string): void {
    playSelectionHaptic()
    onKeyPress(key)
  }

  return (
    <Pressable
      role="button"
      aria-label={value}
      onPress={() => pressKey(value)}
      onLongPress={longPressValue ? () => pressKey(longPressValue) : undefined}
      style={({ pressed }) => [
        $key,
        {
          backgroundColor: pressed ? colors.surfacePressed : colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={$digit}>
        {value}
      </Text>
      {/\d/.test(value) && (
        <Text tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} style={$letters}>
          {longPressValue ?? KEY_LETTERS[value] ?? " "}
        </Text>
      )}
    </Pressable>
  )
}

const $keypad: ViewStyle = {
  // Takes spare height ahead of its siblings.
  flexGrow: 10,
  maxHeight: KEY_ROWS.length * (MAX_KEY_HEIGHT + spacing.xs),
  gap: spacing.xs,
}
const $keyRow: ViewStyle = {
  flexGrow: 1,
  minHeight: MIN_TOUCH_SIZE,
  flexDirection: "row",
  gap: spacing.xs,
}
const $key: ViewStyle = {
  flex: 1,
  alignItems: "center",
  justifyContent: "center",
  borderWidth: 1,
  borderRadius: radii.md,
}
const $digit: TextStyle = { fontFamily: fonts.medium, fontSize: 24, lineHeight: 28 }
const $letters: TextStyle = { fontSize: 10, lineHeight: 12, letterSpacing: 1 }
