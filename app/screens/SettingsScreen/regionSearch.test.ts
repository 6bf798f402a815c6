import { searchRegions } from "./regionSearch"

const REGIONS = [
  { code: "CI", name: "Côte d’Ivoire", callingCode: "+225" },
  { code: "GB", name: "United Kingdom", callingCode: "+44" },
]

test.each([
  ["", ["CI", "GB"]],
  ["cote", ["CI"]],
  [" King", ["GB"]],
  ["gb", ["GB"]],
  ["+44", ["GB"]],
  ["0044", ["GB"]],
  ["dom", []],
])("%j finds %j", (query, expectedCodes) => {
  expect(searchRegions(REGIONS, query).map(({ code }) => code)).toEqual(expectedCodes)
})
