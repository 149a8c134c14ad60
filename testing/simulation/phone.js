// One simulated user with their device, behind a bad link and with a wrong clock.
import {randomBytes} from 'node:crypto';
import {HOUR_MS} from '~domain/calendar/calendar';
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
  faulty = false;

  constructor(world, user, random) {
    Object.assign(this, {world, user, random});
    const hardware = makeHardware(world.site);
    const faultsNow = () => this.faulty && world.weather.chance(FAULT_ODDS);
    hardware.link.fault = () =>
      faultsNow() && world.count(world.weather.pick(['drop', 'lose']));
    this.skewClock();
    this.hardware = {
      ...hardware,
      deviceTime: () => Date.now() + world.elapsedMs + this.skewMs,
      adapter: config => {
        if (config.method !== 'get' && faultsNow()) {
          world.count('repeat');
          hardware.adapter(config).catch(() => {});
        }
        return hardware.adapter(config);
      },
    };
  }

  get account() {
    return this.device.store.getState().account;
  }

  skewClock() {
    this.skewMs = this.random.between(-9, 9) * HOUR_MS;
  }

  async open() {
    this.device = await openDevice(this.hardware);
    const {store} = this.device;
    store.subscribe(() => {
      const newest = selectWrites(store.getState()).at(-1);
      if (newest && !this.saved.has(newest.key)) {
        this.saved.set(newest.key, {
          ...newest,
          memberId: this.account.memberId,
        });
      }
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

  // Gives true when a write was saved. A form's own refusal saves nothing.
  async work() {
    await this.signInIfAsked();
    if (!this.device.view.get().loaded) {
      return false;
    }
    const before = this.saved.size;
    try {
      await (this.random.chance(0.04)
        ? this.takeReceipt()
        : this.device.outbox.save(chooseWork(this.device, this.random)));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
    return this.saved.size > before;
  }
}
