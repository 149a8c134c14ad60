// Reads an export as a spreadsheet would.
import {parse} from 'csv-parse/sync';

export const rowsOfCsv = bytes =>
  parse(Buffer.from(bytes), {bom: true, columns: true});

export const bytesAt = (client, url) =>
  client.get(url, undefined, undefined, {responseType: 'arraybuffer'});

export const exportedRows = async (client, name, query = '') =>
  rowsOfCsv(await bytesAt(client, `/exports/${name}.csv${query}`));
