const MAKER_BY_BRAND = {
  samsung: "samsung",
  xiaomi: "xiaomi",
  redmi: "xiaomi",
  poco: "xiaomi",
  huawei: "huawei",
  honor: "huawei",
  oneplus: "oneplus",
  oppo: "oppo",
  realme: "oppo",
  vivo: "vivo",
  iqoo: "vivo",
  motorola: "motorola",
  google: "google",
} as const

type Maker = (typeof MAKER_BY_BRAND)[keyof typeof MAKER_BY_BRAND] | "other"

/** `manufacturer` is Android's `Build.MANUFACTURER`, whose case and suffix vary. */
export function findMaker(manufacturer: string): Maker {
  const name = manufacturer.toLowerCase()
  return Object.entries(MAKER_BY_BRAND).find(([brand]) => name.includes(brand))?.[1] ?? "other"
}
