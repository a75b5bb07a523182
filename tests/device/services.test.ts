import { redirectSystemPath } from '../../src/app/+native-intent';
import {
  defineBackgroundTask,
  deviceBackground,
} from '../../src/services/background/deviceBackground';
import { deviceConnection } from '../../src/services/connection/deviceConnection';
import { incomingLinks } from '../../src/services/incomingLinks/incomingLinks';
import { deviceNotifier } from '../../src/services/notifier/deviceNotifier';
import { phoneResolvers } from '../../src/services/resolver/phoneResolvers';
import { deviceScreenGuard } from '../../src/services/screenGuard/deviceScreenGuard';
import notifee, { callbacks } from '../support/fakes/native/backgroundLibraries';
import { newPhone } from '../support/fakes/native/platform';

const mockPhotos = new Set();
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(readonly uri) {}
    base64Sync = () => 'jpeg';
    delete = () => mockPhotos.delete(this.uri);
  },
}));
const { takePhoto } = jest.requireActual('../../src/services/scanner/takePhoto');

const settle = () => new Promise(setImmediate);

test.each([
  [33, false],
  [28, true],
  [32, true],
])('P5: on API %i, a PIN screen leaves the window secure: %p', async (version, stays) => {
  const phone = newPhone('android', version);
  await deviceScreenGuard.blockCapture(`pin-${version}`);
  expect(phone.windowIsSecure).toBe(true);
  await deviceScreenGuard.releaseCapture(`pin-${version}`);
  expect(phone.windowIsSecure).toBe(stays);
});

test('P7: the sync service holds a wake lock for as long as it runs', async () => {
  const phone = newPhone();
  await deviceNotifier.showScan({ percent: 1, asService: true });
  const service = callbacks.service();
  expect(phone.running.size).toBe(1);
  await deviceNotifier.hideScan();
  await service;
  expect(phone.running.size).toBe(0);
});

test('P7: a service that starts after its scan has ended holds nothing', async () => {
  const phone = newPhone();
  await deviceNotifier.showScan({ percent: 99, asService: true });
  await deviceNotifier.hideScan();
  const ended = jest.fn();
  callbacks.service().then(ended);
  await settle();
  expect(ended).toHaveBeenCalled();
  expect(phone.running.size).toBe(0);
});

test.each([
  ['android', '&#60;b&#62;R&#38;D'],
  ['ios', '<b>R&D'],
])("on %s a notification's text stays text", async (system, title) => {
  newPhone(system);
  const display = jest.spyOn(notifee, 'displayNotification');
  await deviceNotifier.notify({ id: 'a', title: '<b>R&D', body: '<b>R&D' });
  expect(display.mock.lastCall[0]).toMatchObject({ title, body: title });
});

test('P9: the periodic task hears when its time is up', async () => {
  const phone = newPhone('ios');
  defineBackgroundTask((toldToStop) => toldToStop.then(() => true));
  const run = callbacks.task();
  phone.emit('timeIsUp');
  expect(await run).toBe(1);
});

test('P9: each piece of work holds its own time, and gives it back if it fails too', async () => {
  const phone = newPhone('ios');
  const [save, broadcast] = [Promise.withResolvers(), Promise.withResolvers()];
  const [saving, sending] = [save, broadcast].map(({ promise }) =>
    deviceBackground.finish(promise),
  );
  save.resolve('saved');
  expect(await saving).toBe('saved');
  expect(phone.running.size).toBe(1);
  broadcast.reject(new Error('refused'));
  await expect(sending).rejects.toThrow('refused');
  expect(phone.running.size).toBe(0);
});

test('P12: a hotspot is metered, and moving to one is a change', async () => {
  const phone = newPhone();
  const listener = jest.fn();
  deviceConnection.subscribe(listener);
  for (const metered of [false, false, true]) {
    phone.metered = metered;
    phone.emit('onNetworkStateChanged', { type: 'WIFI' });
    await settle();
    expect(await deviceConnection.isMetered()).toBe(metered);
  }
  expect(listener).toHaveBeenCalledTimes(2);
});

test('P14: a link that the router missed at a cold start is opened, once', () => {
  newPhone().link = 'monero:shop';
  const opened = [];
  incomingLinks.deliverTo((link) => opened.push(link));
  for (const path of ['tacit:///', 'monero:shop']) {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  }
  expect(opened).toEqual(['monero:shop']);
});

test.each(['android', 'ios'])("F19: on %s only the phone's own resolvers are asked", (system) => {
  newPhone(system).modules.PhoneSupport.dnsServers = () => ['tls://private.test'];
  expect(phoneResolvers()).toEqual(['tls://private.test']);
});

test('P15: the scanner takes its pictures in silence, and leaves no file', async () => {
  const takePictureAsync = jest.fn(async () => (mockPhotos.add('photo'), { uri: 'photo' }));
  expect(await takePhoto({ takePictureAsync })).toBe('jpeg');
  expect(takePictureAsync.mock.lastCall[0].shutterSound).toBe(false);
  expect(mockPhotos.size).toBe(0);
});
