// Reads all of a business's records of one kind, oldest first, without ever holding many.
import {recordsSized, selectRecords} from '../db/records.js';
import {leadingWithin, sizeColumns} from '../db/sizes.js';

const ROWS = 200;
const BYTES = 512 * 1024;

export async function* pagesOf(db, businessId, kind) {
  let last;
  for (;;) {
    const next = await selectRecords(db, businessId, kind, [
      ...sizeColumns(kind),
      'createdAt',
    ])
      .$if(!!last, query =>
        query.where(({eb, refTuple, tuple}) =>
          eb(refTuple('createdAt', 'id'), '>', tuple(last.createdAt, last.id)),
        ),
      )
      .orderBy('createdAt')
      .orderBy('id')
      .limit(ROWS)
      .execute();
    if (!next.length) {
      return;
    }
    const sizes = leadingWithin(next, BYTES);
    last = sizes.at(-1);
    yield await recordsSized(db, businessId, kind, sizes);
  }
}
