import { useMutation } from "@tanstack/react-query"

import { useToast } from "../components/Toast"

/** For a change that needs no form: runs `action`, and reports its outcome in a toast. */
export function useAction(
  action: () => Promise<unknown>,
  successMessage: string,
): { runAction: () => void; isPending: boolean } {
  const showToast = useToast()
  const { mutateAsync, isPending } = useMutation({ mutationFn: action })
  return {
    isPending,
    runAction: () =>
      void mutateAsync().then(
        () => showToast(successMessage),
        (error: Error) => showToast(error.message, "danger"),
      ),
  }
}
