// List and get, for every kind of record.
import {KINDS, kindsWhere} from '../../domain/records/kinds.js';
import {present} from '../../domain/records/permissions.js';
import {LIST_QUERIES} from './listFilters.js';
import {listInTime} from './listInTime.js';
import {pageShape, recordShape} from './shapes.js';
import {needVisible} from './visibility.js';

export const LISTED_KINDS = kindsWhere(({single}) => !single);

// Any member may ask. What they get is cut to their role, kind by kind.
export const readRoutes = (app, server) => {
  const {db} = server;
  for (const kind of LISTED_KINDS) {
    const {path, noun} = KINDS[kind];

    app.get(
      path,
      {
        config: {
          summary: `List each ${noun}`,
          ability: 'work',
          query: LIST_QUERIES[kind],
          answer: pageShape(kind),
        },
      },
      async ({caller: {member}, query}, reply) => {
        const {json, nextCursor} = await listInTime(
          server,
          member,
          kind,
          query,
        );
        reply.type('application/json; charset=utf-8');
        return `{"items":${json},"nextCursor":${JSON.stringify(nextCursor)}}`;
      },
    );

    app.get(
      `${path}/:id`,
      {
        config: {
          summary: `Get one ${noun}`,
          ability: 'work',
          answer: recordShape(kind),
        },
      },
      async ({caller: {member}, params}) =>
        present(member, kind, await needVisible(db, member, kind, params.id)),
    );
  }
};
