// The CSV exports, the sales tax summary, and the ZIP of everything.
import contentDisposition from 'content-disposition';
import {dayOf} from '../../domain/calendar/calendar.js';
import {safeFileName} from '../../domain/documents/fileNames.js';
import {exportFileName, EXPORTS} from '../../domain/exports/catalogue.js';
import {demand} from '../../domain/records/permissions.js';
import {Refusal} from '../../domain/refusals.js';
import {parseWith, recordOf, textField} from '../../domain/schemas/fields.js';
import {periodSchema} from '../../domain/schemas/reports.js';
import {holderOf, issueTicket} from '../accounts/tickets.js';
import {businessById, recordById} from '../db/records.js';
import {workerTask} from '../workers/pool.js';
import {zipOfEverything} from './everything.js';

const makeCsv = workerTask(new URL('csvTask.js', import.meta.url));
const makeTaxSummary = workerTask(new URL('taxTask.js', import.meta.url));

// Each holds its list of files until it ends.
const ZIPS_AT_ONCE = 2;

const linkQuery = recordOf({token: textField().required('Give the token.')});

const asFile = (reply, type, name) =>
  reply
    .type(type)
    .header(
      'Content-Disposition',
      contentDisposition(name, {fallback: name.replace(/[^ -~]/g, '_')}),
    );

const csvRoutes = (app, server) => {
  for (const [name, {title, undated}] of Object.entries(EXPORTS)) {
    const config = {
      summary: `Export as CSV: ${title}`,
      ability: 'reports',
      query: undated ? undefined : periodSchema.partial(),
    };
    app.get(
      `/exports/${name}.csv`,
      {config},
      async ({caller, query}, reply) => {
        const period =
          !undated && (query.from || query.to)
            ? parseWith(periodSchema, query)
            : undefined;
        const csv = await makeCsv(server, caller.member.businessId, {
          name,
          period,
        });
        return asFile(
          reply,
          'text/csv; charset=utf-8',
          exportFileName(name, period),
        ).send(csv);
      },
    );
  }
};

// A link stands for its user only while they are still the owner.
const ownerOfLink = async ({db, clock}, query) => {
  const {token} = parseWith(linkQuery, query);
  const user = await holderOf(db, clock.now(), token, 'download');
  const member =
    user?.memberId &&
    (await recordById(db, user.businessId, 'members', user.memberId));
  if (member?.status !== 'active') {
    throw new Refusal(
      'not_found',
      'This link has run out. Choose Download everything in the app again.',
    );
  }
  demand(member, 'downloadEverything');
  return member;
};

const zipRoutes = (app, server) => {
  const {db, clock, log} = server;
  const underWay = new Set();

  const demandTurn = ({businessId}) => {
    const own = [...underWay].filter(each => each.businessId === businessId);
    if (own.length >= ZIPS_AT_ONCE) {
      throw new Refusal(
        'rate_limited',
        'Everything is being downloaded already. Let that finish, or cancel it.',
        {retryAfter: 60},
      );
    }
  };

  const sendZip = async (owner, request, reply) => {
    const {name, timeZone} = await businessById(db, owner.businessId);
    demandTurn(owner);
    const day = dayOf(clock.now(), timeZone);
    asFile(reply, 'application/zip', safeFileName(`${day} ${name}.zip`));
    // Fastify would make the whole ZIP for a HEAD, and throw it away.
    if (request.method === 'HEAD' || reply.raw.destroyed) {
      return reply.send();
    }
    const download = {businessId: owner.businessId};
    underWay.add(download);
    reply.raw.once('close', () => underWay.delete(download));
    // The connection is then cut, so a part is never taken for the whole.
    const zip = zipOfEverything(server, owner).on('error', error => {
      if (underWay.has(download)) {
        log.error(`The ZIP of ${owner.businessId} failed: ${error.stack}`);
      }
    });
    return reply.send(zip);
  };

  const ability = 'downloadEverything';
  app.get(
    '/exports/everything.zip',
    {config: {summary: 'Download every record and file', ability}},
    (request, reply) => sendZip(request.caller.member, request, reply),
  );

  // A browser's own downloader writes to disk and shows progress, but cannot sign its request.
  app.post(
    '/exports/link',
    {config: {summary: 'Get a short-lived link to everything.zip', ability}},
    async ({caller}) => {
      demandTurn(caller.member);
      const token = await issueTicket(
        db,
        clock.now(),
        caller.userId,
        'download',
      );
      return {path: `/exports/download?token=${token}`};
    },
  );
  app.get(
    '/exports/download',
    {config: {summary: 'Follow that link', access: 'public', query: linkQuery}},
    async (request, reply) =>
      sendZip(await ownerOfLink(server, request.query), request, reply),
  );
};

export const exportRoutes = (app, server) => {
  csvRoutes(app, server);
  zipRoutes(app, server);
  app.get(
    '/reports/tax',
    {
      config: {
        summary:
          "Get a period's sales tax by rate, as invoiced and as received",
        ability: 'reports',
        query: periodSchema,
      },
    },
    async ({caller, query}) =>
      makeTaxSummary(
        server,
        caller.member.businessId,
        parseWith(periodSchema, query),
      ),
  );
};
