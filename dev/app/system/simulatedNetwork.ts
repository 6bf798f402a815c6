import type { PhoneStore } from "./phoneStore"

/** Makes the page's requests and sockets to `serverUrl` obey the network switch. */
export function installSimulatedNetwork(store: PhoneStore, serverUrl: string): void {
  const serverHost = new URL(serverUrl).host
  const isOffline = (): boolean => store.getState().switches.network === "off"
  const isServerUrl = (url: string | URL): boolean =>
    new URL(url, location.href).host === serverHost

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (isOffline()) setTimeout(() => this.dispatchEvent(new ProgressEvent("error")))
      else super.send(body)
    }
  }

  const browserFetch = window.fetch.bind(window)
  window.fetch = (input, init) =>
    isOffline() && isServerUrl(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError("The simulated network is off"))
      : browserFetch(input, init)

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols)
      if (!isServerUrl(url)) return
      if (isOffline()) this.close()
      const unsubscribe = store.subscribe(
        (state) => state.switches.network,
        () => this.close(),
      )
      this.addEventListener("close", unsubscribe)
    }
  }
}
