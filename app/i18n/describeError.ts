import type { TFunction } from "i18next"

import { ApiError } from "@/services/api/apiFailure"

/** Words any thrown value for the agent: what went wrong and what to do next. */
export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t("errors.unexpected")
  const { failure } = error
  return failure.kind === "rejected" ? failure.error.message : t(`errors.failures.${failure.kind}`)
}
