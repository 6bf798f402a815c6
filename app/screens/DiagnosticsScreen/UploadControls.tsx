import type { DiagnosticBundle } from "@jackfield/protocol/diagnostics"
import { type MutationState, useMutation, useMutationState } from "@tanstack/react-query"
import Upload from "lucide-react-native/icons/upload"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { describeError } from "@/i18n/describeError"
import {
  BUNDLE_UPLOAD_MUTATION,
  type BundleUpload,
  MAX_UPLOAD_RETRIES,
} from "@/models/diagnostics/bundleUpload"

import { UploadReceipt } from "./UploadReceipt"

interface UploadControlsProps {
  disabled: boolean
  createUpload: () => BundleUpload
  onUploaded: () => void
}

/** Stays enabled offline: an unsteady connection is the usual reason to send diagnostics. */
export function UploadControls({
  disabled,
  createUpload,
  onUploaded,
}: UploadControlsProps): ReactElement {
  const { t } = useTranslation()
  const { mutate } = useMutation({ ...BUNDLE_UPLOAD_MUTATION, onSuccess: onUploaded })
  // Read from the cache, so that the result is still here after the agent leaves and comes back.
  const uploads = useMutationState<MutationState<DiagnosticBundle, Error, BundleUpload>>({
    filters: { mutationKey: BUNDLE_UPLOAD_MUTATION.mutationKey },
  })
  const { status, data: bundle, error, failureCount, variables: upload } = uploads.at(-1) ?? {}

  const progressLabel = failureCount
    ? t("diagnostics.bundle.retrying", {
        retryNumber: failureCount,
        retryCount: MAX_UPLOAD_RETRIES,
      })
    : t("diagnostics.bundle.uploading")

  return (
    <>
      {bundle && <UploadReceipt bundleId={bundle.id} />}
      {error && upload && (
        <Banner
          preset="boxed"
          tone="danger"
          message={t("diagnostics.bundle.failed")}
          detail={describeError(t, error)}
          action={{ label: t("common.retry"), onPress: () => mutate(upload) }}
        />
      )}
      <Button
        preset="primary"
        icon={Upload}
        label={status === "pending" ? progressLabel : t("diagnostics.bundle.send")}
        isLoading={status === "pending"}
        disabled={disabled}
        onPress={() => mutate(createUpload())}
      />
    </>
  )
}
