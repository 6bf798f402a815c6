/** The part of JSON Schema that the protocol's schemas use. */
export interface JsonSchema {
  type?: string | string[]
  format?: string
  const?: unknown
  enum?: unknown[]
  anyOf?: JsonSchema[]
  oneOf?: JsonSchema[]
  items?: JsonSchema
  properties?: Record<string, JsonSchema>
  required?: string[]
  minimum?: number
}

// Fields whose rules are not expressed by their JSON type and format alone.
const TEXT_BY_FIELD_NAME: Record<string, string> = {
  to: "+447700900555",
  phoneNumber: "+441632960555",
  digits: "1",
}
const TEXT_BY_FORMAT: Record<string, string> = {
  "date": "2026-01-01",
  "date-time": "2026-01-01T00:00:00Z",
}

export function acceptsId(schema: unknown): boolean {
  return JSON.stringify(schema).includes('"format":"uuid"')
}

/** Builds a value that satisfies `schema`, with `id` in every field that takes one. */
export function buildSampleValue(
  schema: JsonSchema,
  id: string,
  textByFieldName: Record<string, string> = {},
  fieldName = "",
): unknown {
  const buildChild = (childSchema: JsonSchema, name = fieldName) =>
    buildSampleValue(childSchema, id, textByFieldName, name)
  const [firstAlternative] = schema.anyOf ?? schema.oneOf ?? []
  if (firstAlternative) return buildChild(firstAlternative)
  if (schema.format === "uuid") return id
  if (schema.enum || "const" in schema) return schema.const ?? schema.enum?.[0]

  switch ([schema.type].flat()[0]) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).filter(
        ([name, fieldSchema]) => schema.required?.includes(name) || acceptsId(fieldSchema),
      )
      return Object.fromEntries(
        fields.map(([name, fieldSchema]) => [name, buildChild(fieldSchema, name)]),
      )
    }
    case "array":
      return acceptsId(schema) ? [buildChild(schema.items!)] : []
    case "integer":
    case "number":
      return Math.max(schema.minimum ?? 1, 1)
    case "boolean":
      return true
    default:
      return (
        TEXT_BY_FORMAT[schema.format ?? ""] ??
        { ...TEXT_BY_FIELD_NAME, ...textByFieldName }[fieldName] ??
        "sample"
      )
  }
}
