declare module "split-sms" {
  export interface SplitResult {
    characterSet: "GSM" | "Unicode"
    parts: { content: string }[]
    remainingInPart: number
  }

  const splitter: { split: (message: string) => SplitResult }
  export default splitter
}
