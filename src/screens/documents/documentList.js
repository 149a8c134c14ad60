// Filters documents, and lays them out as the rows of a list.
import {addDays, dayOf, formatDay} from '~domain/calendar/calendar';
import {momentOf} from '~domain/documents/takenAt';
import {
  matchesQuery,
  readQuery,
  searchableText,
  searchTextOf,
} from '~domain/search/search';

const FILTERS = {
  photo: 'Photos',
  receipt: 'Receipts',
  file: 'Files',
  note: 'Notes',
  before: 'Before',
  after: 'After',
};

const passes = (document, filter) =>
  document.kind === filter || document.label === filter;

export const filterOptions = (documents, chosen) => [
  {value: 'all', label: 'All', count: documents.length},
  ...Object.entries(FILTERS)
    .map(([value, label]) => ({
      value,
      label,
      count: documents.filter(each => passes(each, value)).length,
    }))
    .filter(({value, count}) => count || value === chosen),
];

// `moreOf(document)` lists the words on its card that are not its own.
export const narrowed = (documents, filter = 'all', query = '', moreOf) => {
  const readings = query.trim() && readQuery(query);
  const textOf = document =>
    `${searchTextOf('documents', document)}\n${searchableText(moreOf(document))}`;
  return documents.filter(
    document =>
      (filter === 'all' || passes(document, filter)) &&
      (!readings || matchesQuery(readings, textOf(document))),
  );
};

const dayName = (day, today) =>
  ({[today]: 'Today', [addDays(today, -1)]: 'Yesterday'})[day] ??
  formatDay(day, 'ddd, MMM D, YYYY');

// Each day has a heading, its photos in rows of tiles, and then its other documents.
export const rowsByDay = (documents, {columns, timeZone, today}) => {
  const days = new Map();
  for (const document of documents) {
    const day = dayOf(momentOf(document), timeZone);
    const group = days.get(day) ?? {photos: [], others: []};
    group[document.kind === 'photo' ? 'photos' : 'others'].push(document);
    days.set(day, group);
  }
  return [...days].flatMap(([day, {photos, others}]) => [
    {id: day, type: 'day', title: dayName(day, today)},
    ...Array.from({length: Math.ceil(photos.length / columns)}, (_, row) => ({
      id: `${day}/${row}`,
      type: 'tiles',
      documents: photos.slice(row * columns, (row + 1) * columns),
    })),
    ...others.map(document => ({id: document.id, type: 'card', document})),
  ]);
};
