import { parseServerUrl } from "./serverUrl"

test.each([
  ["https://calls.example.com/", "https://calls.example.com"],
  [" https://Calls.Example.com:8443 ", "https://calls.example.com:8443"],
  ["http://127.0.0.1:3000", "http://127.0.0.1:3000"],
])("accepts %j", (value, expectedOrigin) => {
  expect(parseServerUrl(value)).toBe(expectedOrigin)
})

test.each(["http://calls.example.com", "calls.example.com", "https://example.com/api", undefined])(
  "refuses %j",
  (value) => {
    expect(() => parseServerUrl(value)).toThrow("APP_SERVER_URL must be an https origin")
  },
)
