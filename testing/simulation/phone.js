// One simulated user with their device, behind a bad link and with a wrong clock.
import {randomBytes} from 'node:crypto';
import isSame from 'fast-deep-equal';
import {HOUR_MS} from '~domain/calendar/calendar';
import {KIND_NAMES} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {isOffice, mayRead} from '~domain/records/permissions';
import {Refusal} from '~domain/refusals';
import {selectWrites} from '~redux/outbox';
import {openDevice} from '~sync/device';
import {makeHardware, queueOn, signIn, tablesOf} from '../device';
import {captureOn} from '../memoryFiles';
import {checksumOf} from '../uploads';
import {waitFor} from '../waitFor';
import {chooseWork} from './choosing';
import {takeWayOut} from './rescues';

const FAULT_ODDS = 0.06;
export const SETTLE_MS = 90000;

const unlessRefusal = error => {
  if (!(error instanceof Refusal)) {
    throw error;
  }
};

export class Phone {
  // Every write that this device said was saved, by key, and every file, by document.
  saved = new Map();
  captured = new Map();
  // Each step as it was first typed, and each later form of a file's create, as `{key, step}`.
  typed = [];
  // The writes that a rescue took in or gave up.
  rescued = new Set();
  discarded = new Set();
  queued = [];
  setAside = new Set();
  everSetAside = new Set();
  // By key, each write as it was last refused.
  refusals = new Map();
  // By a write's key, those behind it in the queue when it first reached the server.
  queuedBehind = new Map();
  // The writes that the server has turned away, whether or not the device heard.
  turnedAway = new Set();
  // What a technician's device held, and should not have.
  leaks = [];
  faulty = false;
  filesStall = false;

  constructor(world, user, random) {
    Object.assign(this, {world, user, random});
    const hardware = makeHardware(world.site);
    const faultsNow = () => this.faulty && world.weather.chance(FAULT_ODDS);
    hardware.link.fault = ({url}) =>
      this.faulty && this.filesStall && url.endsWith('/file')
        ? 'drop'
        : faultsNow() && world.count(world.weather.pick(['drop', 'lose']));
    hardware.link.overhear = ({url}, {status, data}) => {
      if (url === '/queue' && status === 200) {
        JSON.parse(data)
          .results.filter(({refusal, skipped}) => refusal || skipped)
          .forEach(({key}) => this.turnedAway.add(key));
      }
    };
    const send = config => {
      const {length} = hardware.link.requests;
      const answer = hardware.adapter(config);
      if (config.url === '/queue' && hardware.link.requests.length > length) {
        this.noteSending(JSON.parse(config.data).writes);
      }
      return answer;
    };
    this.skewClock();
    this.hardware = {
      ...hardware,
      pacing: {delayFor: failures => Math.min(10 * 2 ** failures, 500)},
      deviceTime: () => Date.now() + world.elapsedMs + this.skewMs,
      adapter: config => {
        if (config.method !== 'get' && faultsNow()) {
          world.count('repeat');
          send(config).catch(() => {});
        }
        return send(config);
      },
    };
  }

  get account() {
    return this.device.store.getState().account;
  }

  skewClock() {
    this.skewMs = this.random.between(-9, 9) * HOUR_MS;
  }

  noteSending(writes) {
    const keys = queueOn(this.device).waiting.map(({key}) => key);
    for (const {key} of writes) {
      if (!this.queuedBehind.has(key)) {
        this.queuedBehind.set(key, keys.slice(keys.indexOf(key) + 1));
      }
    }
  }

  // A write keeps `seen`: its records as the user had them before their eyes.
  noteQueue() {
    const {memberId} = this.account;
    const writes = selectWrites(this.device.store.getState());
    const left = new Set(writes.map(({key}) => key));
    for (const key of this.queued.filter(each => !left.has(each))) {
      if (this.isRescuing || this.setAside.has(key)) {
        this.rescued.add(key);
      }
    }
    this.queued = [...left];
    this.setAside = new Set(
      queueOn(this.device).refused.flatMap(({write, dependents}) =>
        [write, ...dependents].map(({key}) => key),
      ),
    );
    this.setAside.forEach(key => this.everSetAside.add(key));
    for (const write of writes) {
      const {key, steps} = write;
      const known = this.saved.get(key);
      if (write.refusal) {
        this.refusals.set(key, write);
      }
      const seen = this.everSetAside.has(key)
        ? null
        : known
          ? known.seen
          : this.seenOf(write);
      const isNews = step =>
        !known ||
        (step.body.checksum && !known.steps.some(each => isSame(each, step)));
      this.typed.push(...steps.filter(isNews).map(step => ({key, step})));
      this.saved.set(key, {...write, memberId, seen});
    }
  }

  seenOf({steps}) {
    return (
      this.shown &&
      Object.fromEntries(
        steps.map(({op, id}) => [id, this.shown[OPERATIONS[op].kind].get(id)]),
      )
    );
  }

  noteLeaks() {
    const {tables, memberId} = this.device.cache.get();
    const me = tables.members.get(memberId);
    if (me?.role === 'technician') {
      // Their own receipts are theirs, whatever the office marks.
      const isLeak = ({kind, createdBy}) =>
        kind !== 'receipt' || createdBy !== memberId;
      this.leaks.push(
        ...tables.documents.by('officeOnly', true).filter(isLeak),
        ...KIND_NAMES.filter(kind => !mayRead(me, kind)).flatMap(
          kind => tables[kind].all,
        ),
      );
    }
  }

  async open() {
    this.device = await openDevice(this.hardware);
    let last;
    this.device.store.subscribe(() => {
      const writes = selectWrites(this.device.store.getState());
      if (writes !== last) {
        last = writes;
        this.noteQueue();
      }
    });
    this.device.cache.subscribe(() => this.noteLeaks());
  }

  async save(steps) {
    this.shown = tablesOf(this.device);
    await this.device.outbox.save(steps).finally(() => {
      this.shown = null;
    });
  }

  async signIn() {
    const {faulty} = this;
    this.faulty = false;
    this.hardware.setOnline(true);
    await signIn(this.device, this.user);
    this.faulty = faulty;
  }

  // The clock can jump between a refresh and its retry, which ends the sign-in.
  async signInIfAsked() {
    if (this.account.expired) {
      this.world.count('expiredSignIn');
      await this.signIn();
    }
  }

  stayOnlineUntil(isDone) {
    this.hardware.setOnline(true);
    return waitFor(
      () => this.signInIfAsked().then(isDone),
      String(isDone),
      SETTLE_MS,
    );
  }

  // Nothing more reaches the disk or comes from the network, whatever was under way.
  async kill() {
    const {storage, link} = this.hardware;
    const {online} = link;
    storage.broken.write = true;
    link.online = false;
    await this.device.close();
    storage.broken.write = false;
    link.online = online;
    await this.open();
  }

  async takePicture() {
    const {jobs, members} = tablesOf(this.device);
    const bytes = randomBytes(500);
    const mayHide = isOffice(members.get(this.account.memberId));
    const id = await captureOn(this.device, bytes, {
      jobId: jobs.all.at(-1)?.id,
      ...(this.random.chance(0.5)
        ? {kind: 'receipt', expense: {amount: '42.10', category: 'materials'}}
        : {kind: 'file', officeOnly: mayHide && this.random.chance(0.5)}),
    });
    this.captured.set(id, {
      checksum: checksumOf(bytes),
      memberId: this.account.memberId,
    });
  }

  async answerRefusal() {
    const {size} = this.rescued;
    this.isRescuing = true;
    const way = await takeWayOut(this.device, this.random).catch(unlessRefusal);
    this.isRescuing = false;
    if (way === 'discard') {
      [...this.rescued].slice(size).forEach(key => this.discarded.add(key));
    }
    if (way) {
      this.world.count(`rescues by ${way}`);
    }
  }

  // Work may end in more work, done before the signal is back.
  async doWork() {
    const work = chooseWork(this.device, this.random, this.world.favourite);
    const [first, ...following] = work?.inTurn ?? [work];
    if (following.length) {
      this.hardware.setOnline(false);
    }
    for (const steps of [first, ...following]) {
      await this.save(steps);
    }
  }

  // Gives how many writes were saved. A form's own refusal saves nothing.
  async work() {
    await this.signInIfAsked();
    if (!this.device.view.get().loaded) {
      return 0;
    }
    const before = this.saved.size;
    await (this.random.chance(0.06) ? this.takePicture() : this.doWork()).catch(
      unlessRefusal,
    );
    return this.saved.size - before;
  }
}
