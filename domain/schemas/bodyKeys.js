// Walks a body beside its schema.

// Yields each key at any depth as `{path, key, parent, keySchema}`. `parent` is the
// schema of the object that holds it, and `keySchema` is missing for an unknown key.
export function* keysIn(schema, value, prefix = '') {
  if (Array.isArray(value)) {
    for (const [index, item] of schema.innerType ? value.entries() : []) {
      yield* keysIn(schema.innerType, item, `${prefix}[${index}]`);
    }
  } else if (schema.fields && value && typeof value === 'object') {
    for (const key of Object.keys(value)) {
      const path = prefix ? `${prefix}.${key}` : key;
      const keySchema = Object.hasOwn(schema.fields, key) && schema.fields[key];
      yield {path, key, parent: schema, keySchema};
      if (keySchema) {
        yield* keysIn(keySchema, value[key], path);
      }
    }
  }
}
