// Exports, which only the server can make: a device holds just the recent records.
import {jsonOf} from './accountApi';
import {noAnswer} from './http';

// The server may first have to wait its turn, and then work for half a minute.
const PATIENCE_MS = 120000;

export const createExportsApi = (http, memberId) => ({
  csv: async (name, params) => {
    const {data, headers} = await http.asMember(memberId, {
      url: `/exports/${name}.csv`,
      params,
      timeout: PATIENCE_MS,
    });
    if (!headers['content-type']?.startsWith('text/csv')) {
      throw noAnswer();
    }
    // Reading it as text may drop the mark that tells a spreadsheet its encoding.
    return new TextEncoder().encode(data.replace(/^\uFEFF?/, '\uFEFF'));
  },

  salesTax: (params, signal) =>
    http.asMember(memberId, {url: '/reports/tax', params, signal}).then(jsonOf),

  linkToEverything: async () => {
    const request = {method: 'POST', url: '/exports/link'};
    return http.baseUrl + jsonOf(await http.asMember(memberId, request)).path;
  },
});
