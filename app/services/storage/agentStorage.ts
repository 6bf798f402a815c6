import AsyncStorage from "@react-native-async-storage/async-storage"

/** Unencrypted key-value storage for one agent. It outlives the session, so never put tokens in it. */
export interface AgentStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export function createAgentStorage(agentId: string): AgentStorage {
  const prefix = `agent:${agentId}:`
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
  }
}
