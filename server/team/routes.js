// Invites. Listing them, and changing members, are among the records' routes.
import {tokenOnlySchema} from '../../domain/schemas/accounts.js';
import {parseWith, recordOf} from '../../domain/schemas/fields.js';
import {inviteAcceptSchema, inviteSchema} from '../../domain/schemas/team.js';
import {repeatKeyOf} from '../accounts/secrets.js';
import {write} from '../http/write.js';
import {demandKnownFields} from '../records/knownFields.js';
import {recordIdFrom} from '../records/recordId.js';
import {acceptInvite, previewInvite} from './accept.js';
import {invite, inviteAgain, withdrawInvite} from './invites.js';

const NO_FIELDS = recordOf({});

export const teamRoutes = (app, server) => {
  const managerWrite = (config, rule) => ({
    config: {ability: 'manageTeam', ...config},
    handler: async (request, reply) => {
      const [record] = await write(server, request, reply, ({books, run}) => {
        demandKnownFields(
          {kind: 'invites', schema: config.body ?? NO_FIELDS},
          request.body,
        );
        return run(rule(books, request));
      });
      return reply.code(config.status).send(record);
    },
  });
  const idIn = ({params}) => recordIdFrom('invites', params.id);

  app.post(
    '/invites',
    managerWrite(
      {status: 201, summary: 'Invite someone', body: inviteSchema},
      (books, {body}) => invite(books, parseWith(inviteSchema, body)),
    ),
  );

  app.post(
    '/invites/:id/resend',
    managerWrite(
      {status: 200, summary: 'Send an invite again'},
      (books, request) => inviteAgain(books, idIn(request)),
    ),
  );

  app.delete(
    '/invites/:id',
    managerWrite(
      {status: 204, summary: 'Withdraw an invite'},
      (books, request) => withdrawInvite(books, idIn(request)),
    ),
  );

  for (const [url, summary, body, call] of [
    [
      '/invites/preview',
      'What an invite is for',
      tokenOnlySchema,
      previewInvite,
    ],
    ['/invites/accept', 'Accept an invite', inviteAcceptSchema, acceptInvite],
  ]) {
    app.post(url, {config: {access: 'public', summary, body}}, async request =>
      call(server, parseWith(body, request.body), repeatKeyOf(request)),
    );
  }
};
