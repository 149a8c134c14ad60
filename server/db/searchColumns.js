// The folded text that each kind is searched by.
import {byKind, KINDS} from '../../domain/records/kinds.js';
import {isOffice, present} from '../../domain/records/permissions.js';
import {isSearchable, makeSearchText} from '../../domain/search/search.js';

// A technician must not find a record by what they may not read.
const needsTechnicianText = kind => {
  const {technician, searchedFields} = KINDS[kind];
  return (
    !!technician &&
    searchedFields.some(field => !technician.fields.includes(field))
  );
};

const technicianTextOf = (kind, record) =>
  makeSearchText(kind, present({role: 'technician'}, kind, record));

// By kind, a list of `[column, textOf(kind, record)]`.
export const SEARCH_COLUMNS = byKind(kind => [
  ...(isSearchable(kind) ? [['searchText', makeSearchText]] : []),
  ...(needsTechnicianText(kind) ? [['technicianText', technicianTextOf]] : []),
]);

export const searchColumnFor = (member, kind) =>
  !isOffice(member) && needsTechnicianText(kind)
    ? 'technicianText'
    : 'searchText';
