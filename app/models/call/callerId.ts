import type { TenantNumber } from "@jackfield/protocol/workspace"

/** Returns the first of `preferredIds` that is among `numbers`, or else the first number. */
export function chooseCallerId(
  numbers: TenantNumber[],
  preferredIds: (string | null | undefined)[],
): TenantNumber | undefined {
  const preferredNumbers = preferredIds.flatMap((id) =>
    numbers.filter((number) => number.id === id),
  )
  return preferredNumbers[0] ?? numbers[0]
}
