import { z } from "zod"

// The content security policy forbids eval, which zod probes for when it first builds a schema.
z.config({ jitless: true })
