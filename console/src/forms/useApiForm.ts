import { zodResolver } from "@hookform/resolvers/zod"
import { useMutation } from "@tanstack/react-query"
import type { BaseSyntheticEvent } from "react"
import { type FieldValues, get, type Path, useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import { ApiError } from "../api/apiClient"
import { useToast } from "../components/Toast"

interface ApiFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>
  /** When they change, as after a refetch, the fields that have not been edited follow. */
  defaultValues: NoInfer<Input>
  submit: (values: Output) => Promise<Result>
  successMessage?: string
  onSuccess?: (result: Result, values: Output) => unknown
}

/** What `Form`, `FormDialog` and `PageForm` need of a form. */
export interface FormSubmission {
  submitForm: (event: BaseSyntheticEvent) => void
  resetForm: () => void
  isSubmitting: boolean
  isDirty: boolean
  submitCount: number
  /** A refusal that belongs to no field. */
  formError: string | undefined
  errorReason: string | undefined
}

/** A form validated by a protocol schema, which shows the server's refusals at their fields. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  submit,
  successMessage,
  onSuccess,
}: ApiFormOptions<Input, Output, Result>): UseFormReturn<Input, unknown, Output> & FormSubmission {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    values: defaultValues,
    // `Form` does it, in document order and also for a field made of several inputs.
    shouldFocusError: false,
    resetOptions: { keepDirtyValues: true },
  })
  const showToast = useToast()
  const {
    mutate,
    isPending,
    error: submitError,
  } = useMutation({
    mutationFn: submit,
    onError: showError,
    onSuccess(result, values) {
      form.reset(form.getValues(), { keepDirtyValues: false })
      if (successMessage) showToast(successMessage)
      return onSuccess?.(result, values)
    },
  })

  function showError(error: Error): void {
    const messageByField = (error instanceof ApiError && error.body.fields) || {}
    const fieldErrors = Object.entries(messageByField).filter(
      ([field]) => get(form.getValues(), field) !== undefined,
    )
    if (fieldErrors.length === 0) form.setError("root", { message: error.message })
    for (const [field, message] of fieldErrors) {
      form.setError(field as Path<Input>, { message }, { shouldFocus: true })
    }
  }

  return {
    ...form,
    submitForm: (event) => void form.handleSubmit((values) => mutate(values))(event),
    resetForm: () => form.reset(defaultValues, { keepDirtyValues: false }),
    isSubmitting: isPending,
    isDirty: form.formState.isDirty,
    submitCount: form.formState.submitCount,
    formError: form.formState.errors.root?.message,
    errorReason: submitError instanceof ApiError ? submitError.body.reason : undefined,
  }
}
