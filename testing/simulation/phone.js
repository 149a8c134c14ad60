// One simulated user with their device, behind a bad link and with a wrong clock.
import {randomBytes} from 'node:crypto';
import {HOUR_MS} from '~domain/calendar/calendar';
import {OPERATIONS} from '~domain/records/operations';
import {Refusal} from '~domain/refusals';
import {selectWrites} from '~redux/outbox';
import {openDevice} from '~sync/device';
import {makeHardware, queueOn, signIn, tablesOf} from '../device';
import {captureOn} from '../memoryFiles';
import {checksumOf} from '../uploads';
import {chooseWork} from './choosing';

const FAULT_ODDS = 0.06;

export class Phone {
  // Every write that this device said was saved, by key, and every file, by document.
  saved = new Map();
  captured = new Map();
  discarded = new Set();
  everSetAside = new Set();
  // By a write's key, those behind it in the queue when it first reached the server.
  queuedBehind = new Map();
  // What a technician's device held, and should not have.
  leaks = [];
  faulty = false;

  constructor(world, user, random) {
    Object.assign(this, {world, user, random});
    const hardware = makeHardware(world.site);
    const faultsNow = () => this.faulty && world.weather.chance(FAULT_ODDS);
    hardware.link.fault = () =>
      faultsNow() && world.count(world.weather.pick(['drop', 'lose']));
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
    for (const write of selectWrites(this.device.store.getState())) {
      const seen = this.saved.has(write.key)
        ? this.saved.get(write.key).seen
        : this.seenOf(write);
      this.saved.set(write.key, {...write, memberId, seen});
    }
    for (const {write, dependents} of queueOn(this.device).refused) {
      [write, ...dependents].forEach(({key}) => this.everSetAside.add(key));
    }
  }

  seenOf({steps, refusal}) {
    return (
      !refusal &&
      Object.fromEntries(
        steps.map(({op, id}) => [
          id,
          this.shown?.[OPERATIONS[op].kind].get(id),
        ]),
      )
    );
  }

  noteLeaks() {
    const {tables, memberId} = this.device.cache.get();
    if (tables.members.get(memberId)?.role === 'technician') {
      this.leaks.push(...tables.documents.by('officeOnly', true));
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

  save(steps) {
    this.shown = tablesOf(this.device);
    return this.device.outbox.save(steps);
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

  async takeReceipt() {
    const bytes = randomBytes(500);
    const id = await captureOn(this.device, bytes, {
      kind: 'receipt',
      jobId: tablesOf(this.device).jobs.all.at(-1)?.id,
      expense: {amount: '42.10', category: 'materials'},
    });
    this.captured.set(id, {
      checksum: checksumOf(bytes),
      memberId: this.account.memberId,
    });
  }

  async answerRefusal() {
    const group = this.random.pick(queueOn(this.device).refused);
    if (group && this.random.chance(0.5)) {
      await this.device.repairs.retry(group.write.key);
    } else if (group) {
      [group.write, ...group.dependents].forEach(({key}) =>
        this.discarded.add(key),
      );
      await this.device.rescue.discard(group.write.key);
    }
  }

  // Work may end in more work, done before the signal is back.
  async doWork() {
    const work = chooseWork(this.device, this.random);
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
    try {
      await (this.random.chance(0.04) ? this.takeReceipt() : this.doWork());
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
    return this.saved.size - before;
  }
}
