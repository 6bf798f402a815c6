import { LoggerFactory } from "sip.js/lib/core/index.js"

/** sip.js requires a logger factory, and by default prints peers' text to the console. */
export function createSilentLoggerFactory(): LoggerFactory {
  const loggerFactory = new LoggerFactory()
  loggerFactory.builtinEnabled = false
  return loggerFactory
}
