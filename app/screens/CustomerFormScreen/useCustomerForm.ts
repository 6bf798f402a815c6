import { zodResolver } from "@hookform/resolvers/zod"
import {
  createCustomerFieldsSchema,
  type Customer,
  type CustomerErrorReason,
  type CustomerFields,
  customerRoutes,
  type TypedCustomer,
} from "@jackfield/protocol/customers"
import { formatPhoneNumber } from "@jackfield/protocol/phoneNumbers"
import { randomUUID } from "expo-crypto"
import { useMemo, useState } from "react"
import { type FieldPath, useForm, type UseFormReturn } from "react-hook-form"
import { Keyboard } from "react-native"

import { useAgentSession } from "@/hooks/useAgentSession"
import { describeError } from "@/i18n/describeError"
import { cacheSavedCustomer } from "@/models/customers/customerQueries"
import { getErrorBody } from "@/services/api/apiFailure"

export interface CustomerFormOptions {
  /** Undefined for a new customer. */
  customer: Customer | undefined
  initialPhone: string | undefined
  region: string
}

interface CustomerFormState {
  form: UseFormReturn<TypedCustomer>
  /** Someone else's edit that a save ran into. The next save replaces it. */
  newerCustomer: Customer | undefined
  savedCustomer: Customer | undefined
  submitForm: () => void
  acceptNewerCustomer: () => void
}

export function useCustomerForm({
  customer,
  initialPhone = "",
  region,
}: CustomerFormOptions): CustomerFormState {
  const { api, queryClient, t } = useAgentSession()
  // A new customer's id is made once, so that saving again after a lost response is harmless.
  const [id] = useState(() => customer?.id ?? randomUUID())
  // The version that the agent has seen. A refetch in the background must not advance it.
  const [version, setVersion] = useState(customer?.version)
  const [newerCustomer, setNewerCustomer] = useState<Customer>()
  const [savedCustomer, setSavedCustomer] = useState<Customer>()
  const schema = useMemo(() => createCustomerFieldsSchema(region), [region])
  const form = useForm<TypedCustomer>({
    // The typed values are submitted, so that the server's field paths match the form's.
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: convertToFormValues(
      customer ?? { name: "", email: null, phones: [initialPhone] },
    ),
  })

  async function saveCustomer(values: TypedCustomer): Promise<void> {
    Keyboard.dismiss()
    try {
      const saved = await (version === undefined
        ? api.request(customerRoutes.createCustomer, { body: { ...values, id } })
        : api.request(customerRoutes.updateCustomer, {
            params: { id },
            body: { ...values, version },
          }))
      cacheSavedCustomer(queryClient, saved)
      setSavedCustomer(saved)
    } catch (error) {
      if (getErrorBody(error)?.reason !== ("version_conflict" satisfies CustomerErrorReason))
        throw error
      const newer = await api.request(customerRoutes.getCustomer, { params: { id } })
      setNewerCustomer(newer)
      setVersion(newer.version)
    }
  }

  function showSaveError(error: unknown): void {
    const messageByField = getErrorBody(error)?.fields ?? { root: describeError(t, error) }
    for (const [field, message] of Object.entries(messageByField))
      form.setError(field as FieldPath<TypedCustomer>, { message })
  }

  return {
    form,
    newerCustomer,
    savedCustomer,
    submitForm: () =>
      void form.handleSubmit((values) => saveCustomer(values).catch(showSaveError))(),
    acceptNewerCustomer() {
      form.reset(newerCustomer && convertToFormValues(newerCustomer))
      setNewerCustomer(undefined)
    },
  }
}

function convertToFormValues({ name, email, phones }: CustomerFields): TypedCustomer {
  return {
    name,
    email: email ?? "",
    phones: phones.length > 0 ? phones.map(formatPhoneNumber) : [""],
  }
}
