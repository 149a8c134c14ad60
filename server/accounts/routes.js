// /auth/*, /me and /account/*.
import {present} from '../../domain/records/permissions.js';
import {
  emailOnlySchema,
  passwordChangeSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
  tokenOnlySchema,
} from '../../domain/schemas/accounts.js';
import {parseWith, recordOf, textField} from '../../domain/schemas/fields.js';
import {businessById, recordById} from '../db/records.js';
import {bearerOf} from '../http/caller.js';
import {inviteAwaiting} from '../team/accept.js';
import {
  changePassword,
  mailResetLink,
  previewReset,
  resetWithLink,
  signIn,
} from './passwords.js';
import {repeatKeyOf} from './secrets.js';
import {closeSession, refreshSession} from './sessions.js';
import {
  confirmEmail,
  resendConfirmation,
  signInWhenConfirmed,
  signUp,
} from './signUp.js';
import {userWith} from './users.js';

const pendingSchema = recordOf({pendingToken: textField()});

const CALLS = [
  ['/auth/signup', 202, 'Sign up', signUpSchema, signUp],
  ['/auth/confirm', 200, 'Confirm an address', tokenOnlySchema, confirmEmail],
  [
    '/auth/resend',
    202,
    'Mail the confirmation again',
    emailOnlySchema,
    resendConfirmation,
  ],
  ['/auth/forgot', 202, 'Mail a reset link', emailOnlySchema, mailResetLink],
  [
    '/auth/reset/preview',
    200,
    'Check a reset link',
    tokenOnlySchema,
    previewReset,
  ],
  [
    '/auth/reset',
    200,
    'Set a new password',
    passwordResetSchema,
    resetWithLink,
  ],
  [
    '/auth/password',
    200,
    'Change the password',
    passwordChangeSchema,
    changePassword,
    'user',
  ],
];

const describeCaller = async (server, {userId, member, isActive}) => {
  const {db, clock} = server;
  const {id, email, name, confirmedAt, deletionRequestedAt} = await userWith(
    db,
    'id',
    userId,
  );
  const user = {id, email, name, confirmedAt, deletionRequestedAt};
  if (!isActive) {
    return {
      user: {...user, invite: await inviteAwaiting(server, email)},
      member: null,
      business: null,
      removed: !!member,
      now: clock.now(),
    };
  }
  const {businessId} = member;
  const own = await recordById(db, businessId, 'members', member.id);
  const business = await businessById(db, businessId);
  return {
    user: {...user, name: own.name},
    member: {...present(member, 'members', own), userId, email},
    business: present(member, 'business', business, clock.now()),
    removed: false,
  };
};

export const accountRoutes = (app, server) => {
  const {db, clock} = server;

  for (const [url, status, summary, body, call, access = 'public'] of CALLS) {
    app.post(
      url,
      {config: {access, status, summary, body}},
      async (request, reply) => {
        const input = parseWith(body, request.body);
        const answer = await call(server, input, {
          ...request.caller,
          key: repeatKeyOf(request),
        });
        return reply.code(status).send(answer ?? {});
      },
    );
  }

  app.post(
    '/auth/signin',
    {
      config: {
        access: 'public',
        summary: 'Sign in with an email and password, or with a pendingToken',
        body: signInSchema.partial().concat(pendingSchema),
      },
    },
    async ({body}) => {
      const {pendingToken} = parseWith(pendingSchema, body);
      return pendingToken
        ? signInWhenConfirmed(server, pendingToken)
        : signIn(server, parseWith(signInSchema, body));
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: {
        access: 'public',
        summary: 'Trade the bearer refresh token for a new pair',
      },
    },
    async request => refreshSession(db, clock.now(), bearerOf(request)),
  );

  app.post(
    '/auth/signout',
    {
      config: {
        access: 'public',
        status: 204,
        summary: "End the bearer refresh token's session",
      },
    },
    async (request, reply) => {
      await closeSession(db, clock.now(), bearerOf(request));
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {config: {access: 'user', summary: 'The caller and their business'}},
    async ({caller}) => describeCaller(server, caller),
  );

  app.post(
    '/account/deletion-request',
    {
      config: {
        access: 'user',
        status: 202,
        summary: 'Ask for the account to be deleted',
      },
    },
    async ({caller}, reply) => {
      await db
        .updateTable('users')
        .set({deletionRequestedAt: clock.now()})
        .where('id', '=', caller.userId)
        .where('deletionRequestedAt', 'is', null)
        .execute();
      return reply.code(202).send({});
    },
  );
};
