import { expect, test } from "vitest"

import { emailSchema } from "./common"

test("an email loses the invisible marks that were pasted with it", () => {
  expect(emailSchema.parse("\u202a Zoe@example.com\u202c")).toBe("zoe@example.com")
})
