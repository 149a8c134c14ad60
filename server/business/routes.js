// Setting up a business, and reading it. Changing it is a domain operation.
import {randomUUID} from 'node:crypto';
import {Books} from '../../domain/records/books.js';
import {
  businessSetupSchema,
  newBusiness,
} from '../../domain/records/business/operations.js';
import {present} from '../../domain/records/permissions.js';
import {Refusal} from '../../domain/refusals.js';
import {parseWith} from '../../domain/schemas/fields.js';
import {joinBusiness, userWith} from '../accounts/users.js';
import {logWrite} from '../changes/writeLog.js';
import {businessById, toRow} from '../db/records.js';
import {repeatOf} from '../http/caller.js';
import {write} from '../http/write.js';
import {demandKnownFields} from '../records/knownFields.js';
import {usualWeekStart} from './weekStart.js';

const alreadyMember = () =>
  new Refusal('invalid', 'You already belong to a business.');

const setUp = async ({db, clock}, request) => {
  demandKnownFields(
    {kind: 'business', schema: businessSetupSchema},
    request.body,
  );
  const details = parseWith(businessSetupSchema, request.body);
  const user = await userWith(db, 'id', request.caller.userId);
  const now = clock.now();
  const {confirmedAt} = user;
  const business = newBusiness(
    {id: randomUUID(), details, confirmedAt, now},
    usualWeekStart,
  );
  const owner = new Books({business, now}).add('members', {
    id: randomUUID(),
    userId: user.id,
    name: user.name ?? user.email.split('@')[0],
    email: user.email,
    role: 'owner',
    status: 'active',
    invitedAt: now,
  });
  await db.transaction().execute(async tx => {
    if (!(await joinBusiness(tx, user, owner))) {
      throw alreadyMember();
    }
    await tx
      .insertInto('business')
      .values({...toRow('business', business), counter: 0})
      .execute();
    await tx.insertInto('members').values(toRow('members', owner)).execute();
    const {key, request: line} = repeatOf(request);
    await logWrite(tx, {
      businessId: business.id,
      counter: 0,
      memberId: owner.id,
      key: key?.slice(0, 200) ?? null,
      request: line,
      results: JSON.stringify([{kind: 'business', id: business.id}]),
      touched: '{}',
      at: now,
    });
  });
  return present(owner, 'business', business, now);
};

export const businessRoutes = (app, server) => {
  app.post(
    '/business',
    {
      config: {
        access: 'user',
        ability: 'work',
        status: 201,
        summary: 'Set up a business and start its trial',
        body: businessSetupSchema,
      },
    },
    async (request, reply) => {
      // For a member, only a repeat of the call that set it up can succeed.
      const [business] = request.caller.isActive
        ? await write(server, request, reply, () =>
            Promise.reject(alreadyMember()),
          )
        : [await setUp(server, request)];
      return reply.code(201).send(business);
    },
  );

  app.get(
    '/business',
    {config: {summary: "The caller's business", ability: 'work'}},
    async ({caller: {member}}) => {
      const business = await businessById(server.db, member.businessId);
      return present(member, 'business', business, server.clock.now());
    },
  );
};
