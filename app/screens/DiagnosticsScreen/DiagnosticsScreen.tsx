import { bundleNoteSchema } from "@jackfield/protocol/diagnostics"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import { SectionLabel } from "@/components/SectionLabel"
import { TextField } from "@/components/TextField"
import { useAgentSession } from "@/hooks/useAgentSession"
import { createBundleUpload } from "@/models/diagnostics/bundleUpload"
import type { StackScreenProps } from "@/navigators/navigation.types"
import { spacing } from "@/theme"

import { NetworkSection } from "./NetworkSection"
import { QualitySection } from "./QualitySection"
import { UploadControls } from "./UploadControls"
import { useMediaPath } from "./useMediaPath"

export function DiagnosticsScreen({ navigation }: StackScreenProps<"Diagnostics">): ReactElement {
  const { t, i18n } = useTranslation()
  const agentSession = useAgentSession()
  const { mediaPath, isProbing } = useMediaPath()
  const [note, setNote] = useState("")
  const noteError = bundleNoteSchema.safeParse(note).error?.issues[0]?.message

  return (
    <Screen
      preset="scroll"
      header={<Header title={t("diagnostics.title")} onBack={() => navigation.goBack()} />}
      footer={
        <UploadControls
          disabled={noteError !== undefined}
          createUpload={() =>
            createBundleUpload(agentSession, { note, mediaPath, locale: i18n.language })
          }
          onUploaded={() => setNote("")}
        />
      }
    >
      <NetworkSection mediaPath={mediaPath} isProbing={isProbing} />
      <QualitySection />
      <SectionLabel title={t("diagnostics.bundle.title")} />
      <View style={$noteField}>
        <TextField
          label={t("diagnostics.bundle.noteLabel")}
          isLabelHidden
          placeholder={t("diagnostics.bundle.notePlaceholder")}
          hint={t("diagnostics.bundle.contents")}
          error={noteError}
          multiline
          value={note}
          onChangeText={setNote}
          style={$noteInput}
        />
      </View>
    </Screen>
  )
}

const $noteField: ViewStyle = { paddingHorizontal: spacing.md, paddingBottom: spacing.md }
const $noteInput: TextStyle = { minHeight: 68, maxHeight: 134 }
