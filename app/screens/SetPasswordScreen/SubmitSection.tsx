import type { ReactElement } from "react"
import type { FieldValues, FormState } from "react-hook-form"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { useIsOnline } from "@/hooks/useIsOnline"

interface SubmitSectionProps {
  label: string
  formState: FormState<FieldValues>
  onSubmit: () => unknown
}

/** The submit button, under any error that belongs to no single field. */
export function SubmitSection({ label, formState, onSubmit }: SubmitSectionProps): ReactElement {
  const isOnline = useIsOnline()
  const formError = formState.errors.root?.message

  return (
    <>
      {formError && <Banner preset="boxed" tone="danger" message={formError} />}
      <Button
        preset="primary"
        label={label}
        disabled={!isOnline}
        isLoading={formState.isSubmitting}
        onPress={() => void onSubmit()}
      />
    </>
  )
}
