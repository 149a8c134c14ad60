// Ways to read a list of records.

export const mapById = records =>
  new Map(records.map(record => [record.id, record]));

export const valuesOf = (records, field) =>
  records.map(record => record[field]);

// The words for the first `most` of a list, then how many more it has.
export const firstFew = (items, most, wordsOf) => [
  ...items.slice(0, most).map(item => wordsOf(item)),
  ...(items.length > most ? [`and ${items.length - most} more`] : []),
];
