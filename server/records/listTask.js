// Runs a slow search, in a worker.
import {listRecords} from './list.js';

export default ({member, kind, input}, {read}) =>
  read(db => listRecords(db, member, kind, input));
