import { defineConfig } from "vitest/config"

// Timeouts only stop a hung test. They are generous so that a loaded machine fails nothing.
const createProject = (name, include, timeout, options = {}) => ({
  test: {
    name,
    include,
    testTimeout: timeout,
    hookTimeout: timeout,
    expect: { poll: { timeout: 30_000, interval: 25 } },
    ...options,
  },
})

export default defineConfig({
  test: {
    projects: [
      createProject(
        "unit",
        ["{protocol,server,console,dev,test/integration}/**/*.test.ts"],
        90_000,
        // Without isolation a worker loads the server once, not for each file. Tests mostly wait
        // for audio, so three workers suit even two cores.
        { isolate: false, restoreMocks: true, maxWorkers: 3 },
      ),
      createProject("interop", ["test/interop/**/*.test.ts"], 180_000, {
        maxWorkers: 2,
        sequence: { groupOrder: 1 },
      }),
      createProject("slow", ["test/slow/**/*.test.ts"], 900_000, {
        maxWorkers: 2,
        sequence: { groupOrder: 2 },
      }),
    ],
  },
})
