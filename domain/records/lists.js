// Ways to read a list of records.

export const mapById = records =>
  new Map(records.map(record => [record.id, record]));

export const valuesOf = (records, field) =>
  records.map(record => record[field]);
