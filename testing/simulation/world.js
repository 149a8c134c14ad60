// A business with six devices, and the trouble that comes to them while they work.
import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS, MINUTE_MS} from '~domain/calendar/calendar';
import {selectUnsentUploads} from '~sync/files/uploadList';
import {deleteStep} from '~utils/steps';
import {newMember, newOwner} from '../api';
import {queueOn, synced} from '../device';
import {seededRandom} from '../random';
import {waitFor} from '../waitFor';
import {byWeight, favouriteOf} from './choosing';
import {startHistory} from './history';
import {Phone, SETTLE_MS} from './phone';

const CREW = ['manager', 'manager', 'technician', 'technician', 'technician'];
const TROUBLE_ODDS = 0.145;

const TROUBLES = {
  offlineSpell: (_world, {hardware}) => hardware.setOnline(false),
  reconnection: (_world, {hardware}) => hardware.setOnline(true),
  appKill: (_world, phone) => phone.kill(),
  clockChange: (_world, phone) => phone.skewClock(),
  fileStall: (_world, phone) => {
    phone.filesStall = !phone.filesStall;
  },
  answeredRefusal: (_world, phone) => phone.answerRefusal(),
  tokenExpiry: world => world.pass(16 * MINUTE_MS),
  dueWork: ({site}) => site.doDueWork(),
  roleChange: async ({owner, random, phones}) => {
    const path = `/members/${random.pick(phones.slice(1)).user.member.id}`;
    const {role} = await owner.get(path);
    await owner.patch(path, {
      role: role === 'manager' ? 'technician' : 'manager',
    });
  },
  // The phone goes to whoever takes the removed member's place.
  removal: async ({site, owner, random, phones}) => {
    const phone = random.pick(phones.slice(1));
    const {id, role} = phone.user.member;
    const [owners] = phones;
    await owners.stayOnlineUntil(() => owners.device.view.get().loaded);
    await owners.save(deleteStep('members', id));
    phone.hardware.setOnline(true);
    await owners.stayOnlineUntil(() => phone.account.stage === 'removed');
    phone.user = await newMember(site, owner, role);
    await phone.signIn();
  },
  trialEnd: world => world.pass(31 * DAY_MS),
  purchase: ({owner}) =>
    owner.post('/subscription/verify', {
      receipt: {
        store: 'local',
        transactionId: randomUUID(),
        plan: 'crew',
        period: 'yearly',
        state: 'active',
      },
    }),
};

const BY_CHANCE = byWeight([
  [8, 'offlineSpell'],
  [20, 'reconnection'],
  [6, 'appKill'],
  [3, 'clockChange'],
  [4, 'fileStall'],
  [40, 'answeredRefusal'],
  [2, 'tokenExpiry'],
  [2, 'dueWork'],
  [1, 'roleChange'],
]);

// A read-only business cannot change a role.
const WHILE_READ_ONLY = BY_CHANCE.filter(name => name !== 'roleChange');

// These come in every run, at these shares of its length.
const BY_PLAN = [
  [0.2, 'roleChange'],
  [0.4, 'removal'],
  [0.6, 'trialEnd'],
];
const TURNS_READ_ONLY = 30;

export class World {
  elapsedMs = 0;
  phones = [];

  // The link draws from `weather`, so that its timing cannot shift the users' choices.
  constructor(site, seed, counts) {
    Object.assign(this, {site, counts});
    this.random = seededRandom(seed);
    this.favourite = favouriteOf(seed);
    this.weather = seededRandom(seed + 1);
  }

  count(name, times = 1) {
    this.counts[name] = (this.counts[name] ?? 0) + times;
    return name;
  }

  async pass(ms) {
    await this.site.clock.advance(ms);
    this.elapsedMs += ms;
  }

  async open() {
    this.owner = await newOwner(this.site);
    await startHistory(this.site);
    const users = [this.owner];
    for (const role of CREW) {
      users.push(await newMember(this.site, this.owner, role));
    }
    for (const user of users) {
      const phone = new Phone(this, user, this.random);
      this.phones.push(phone);
      await phone.open();
      await phone.signIn();
      phone.faulty = true;
    }
  }

  bring(trouble) {
    return TROUBLES[this.count(trouble)](this, this.random.pick(this.phones));
  }

  async takeTurn(troubles = BY_CHANCE) {
    if (this.random.chance(TROUBLE_ODDS)) {
      await this.bring(this.random.pick(troubles));
    }
    const saved = await this.random.pick(this.phones).work();
    await sleep(2);
    return saved;
  }

  async run(writes) {
    const planned = [...BY_PLAN];
    for (let done = 0; done < writes; done += await this.takeTurn()) {
      const [, trouble] =
        planned[0]?.[0] * writes <= done ? planned.shift() : [];
      if (trouble) {
        await this.bring(trouble);
      }
      if (trouble === 'trialEnd') {
        for (let turn = 0; turn < TURNS_READ_ONLY; turn += 1) {
          done += await this.takeTurn(WHILE_READ_ONLY);
        }
        await this.bring('purchase');
      }
    }
  }

  // The faults end, and every device sends what it can.
  async settle() {
    for (const phone of this.phones) {
      phone.faulty = false;
      phone.hardware.setOnline(true);
      await phone.device.refresh();
      await phone.signInIfAsked();
    }
    const isIdle = ({device}) =>
      !queueOn(device).waiting.length &&
      selectUnsentUploads(device.store.getState()).every(
        ({failure}) => failure,
      );
    await waitFor(() => this.phones.every(isIdle), 'the queues', SETTLE_MS);
    for (const {device} of this.phones) {
      await synced(device);
    }
  }

  // The server works by itself too, on mail and repeating invoices. What it overlaps is read again.
  async atOneMoment(read) {
    const counter = async () =>
      (await this.site.sql('select counter from business'))[0].counter;
    const before = await counter();
    const result = await read();
    return before === (await counter()) ? result : this.atOneMoment(read);
  }

  close() {
    return Promise.all(this.phones.map(({device}) => device?.close()));
  }
}
