// A record with only the named fields.
export const pick = (record, names) =>
  Object.fromEntries(names.map(name => [name, record[name]]));
