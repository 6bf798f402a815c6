import type { AccessTokenSource, ApiClient, HttpClient } from "./api.types"
import { getErrorBody } from "./apiFailure"

/** Adds the bearer token to every request, and repeats a request once after a 401. */
export function createAuthorizedClient(http: HttpClient, tokens: AccessTokenSource): ApiClient {
  return {
    async request(route, input, options) {
      const accessToken = tokens.getAccessToken()
      try {
        return await http.request(route, input, { ...options, accessToken })
      } catch (error) {
        if (getErrorBody(error)?.code !== "unauthorized") throw error
        const refreshedToken = await tokens.refreshAccessToken(accessToken)
        return http.request(route, input, { ...options, accessToken: refreshedToken })
      }
    },
  }
}
