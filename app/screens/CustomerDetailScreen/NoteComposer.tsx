import { MAX_NOTE_LENGTH, noteBodySchema } from "@jackfield/protocol/customers"
import { useMutation } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"
import Plus from "lucide-react-native/icons/plus"
import { type ReactElement, useState } from "react"
import { Keyboard } from "react-native"

import { ComposerField } from "@/components/ComposerField"
import { useAgentSession } from "@/hooks/useAgentSession"
import type { CustomerSummary } from "@/models/customers/customerQueries"

/** The character count appears from this length. */
const COUNTER_THRESHOLD = MAX_NOTE_LENGTH - 200

interface NoteComposerProps {
  customer: CustomerSummary
  onAdded: () => void
}

export function NoteComposer({ customer, onAdded }: NoteComposerProps): ReactElement {
  const { customersModel, t } = useAgentSession()
  const { noteQueue, noteDrafts } = customersModel
  const [draft, setDraft] = useState(noteDrafts.get(customer.id) ?? "")
  const [errorMessage, setErrorMessage] = useState<string>()

  const { mutate: queueNote, isPending } = useMutation({
    mutationFn: (body: string) =>
      noteQueue.addNote({
        id: randomUUID(),
        customerId: customer.id,
        customerName: customer.name,
        body,
      }),
    onSuccess() {
      changeDraft("")
      Keyboard.dismiss()
      onAdded()
    },
    onError: () => setErrorMessage(t("customers.notes.storeFailed")),
  })

  function changeDraft(text: string): void {
    noteDrafts.set(customer.id, text)
    setDraft(text)
    setErrorMessage(undefined)
  }

  function submitDraft(): void {
    const result = noteBodySchema.safeParse(draft)
    if (result.success) queueNote(result.data)
    else setErrorMessage(result.error.issues[0]?.message)
  }

  const characterCount = [...draft].length
  const counter = t("customers.notes.length", {
    length: characterCount,
    maxLength: MAX_NOTE_LENGTH,
  })

  return (
    <ComposerField
      label={t("customers.notes.label")}
      placeholder={t("customers.notes.placeholder")}
      value={draft}
      onChangeText={changeDraft}
      hint={characterCount >= COUNTER_THRESHOLD ? counter : undefined}
      error={errorMessage}
      numberOfLines={draft ? undefined : 1}
      submitButton={{
        icon: Plus,
        preset: draft ? "primary" : "plain",
        label: t("customers.notes.add"),
        disabled: isPending,
        onPress: submitDraft,
      }}
    />
  )
}
