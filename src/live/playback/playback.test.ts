import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { createPlayback } from './playback';

const LOOP = { startSec: 42, endSec: 50 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createHarness() {
  const services = createFakeServices();
  await services.files.write('tracks/a.mp3', new Uint8Array(1));
  await services.files.write('tracks/b.mp3', new Uint8Array(1));
  return { services, playback: createPlayback(services) };
}

async function startPlayback(positionSec = 0) {
  const { services, playback } = await createHarness();
  await playback.load('tracks/a.mp3');
  playback.seek(positionSec);
  playback.play();
  await jest.advanceTimersByTimeAsync(0);
  return { services, playback, player: services.playerFactory.players[0] };
}

test.each([0.5, 1, 1.25])('20 passes of a loop do not drift at rate %d', async (rate) => {
  const { playback, player } = await startPlayback(LOOP.startSec);
  player.latencyMs = 80;
  playback.setRate(rate);
  playback.setLoop(LOOP);

  await jest.advanceTimersByTimeAsync(20.5 * (8000 / rate + player.latencyMs));

  const expectedWrap = { fromSec: expect.closeTo(50, 2), toSec: 42 };
  expect(player.seeks.slice(1)).toEqual(Array(20).fill(expectedWrap));
});

test('a loop wraps when the player reaches the end of the file first', async () => {
  const { playback, player } = await startPlayback(59);
  playback.setLoop({ startSec: 55, endSec: 60 });

  player.stop('ended');
  await jest.advanceTimersByTimeAsync(1000);

  expect(player.getPositionSec()).toBeCloseTo(56);
});

test('the position never runs backward while the player stalls', async () => {
  const { playback, player } = await startPlayback();
  await jest.advanceTimersByTimeAsync(500);
  player.latencyMs = 200;
  playback.setRate(0.8);

  const positions = [];
  for (let frameIndex = 0; frameIndex < 90; frameIndex++) {
    await jest.advanceTimersByTimeAsync(16);
    positions.push(playback.getPositionSec());
  }

  expect(positions).toEqual(positions.toSorted((left, right) => left - right));
  expect(positions.at(-1)).toBeCloseTo(player.getPositionSec(), 2);
});

test('the position waits for a slow player to start', async () => {
  const { playback, player } = await startPlayback();
  player.latencyMs = 200;

  playback.seek(10);
  await jest.advanceTimersByTimeAsync(190);

  expect(playback.getPositionSec()).toBe(10);
});

test('play restarts a finished file', async () => {
  const { playback, player } = await startPlayback(59);
  await jest.advanceTimersByTimeAsync(2000);

  playback.play();
  await jest.advanceTimersByTimeAsync(1000);

  expect(player.getPositionSec()).toBeCloseTo(1);
});

test.each([
  ['background', 'paused'],
  ['hidden', 'playing'],
] as const)('the "%s" state leaves playback %s', async (state, expectedStatus) => {
  const { services, playback } = await startPlayback();

  services.appLifecycle.setState(state);

  expect(playback.store.getState().status).toBe(expectedStatus);
});

test('an interruption pauses at the current position', async () => {
  const { playback, player } = await startPlayback(10);

  player.stop('interrupted');
  await jest.advanceTimersByTimeAsync(1000);

  expect([playback.store.getState().status, playback.getPositionSec()]).toEqual(['paused', 10]);
});

test('a superseded load releases its player and its URL', async () => {
  const { services, playback } = await createHarness();

  const results = await Promise.all([playback.load('tracks/a.mp3'), playback.load('tracks/b.mp3')]);

  expect(results).toEqual([false, true]);
  expect(services.playerFactory.players.map(({ isReleased }) => isReleased)).toEqual([true, false]);
  expect(services.files.getOpenUrlCount()).toBe(1);
});

test('an unplayable file fails and releases its URL', async () => {
  const { services, playback } = await createHarness();
  services.playerFactory.getDurationSec = () => null;

  await playback.load('tracks/a.mp3');

  expect(playback.store.getState().status).toBe('failed');
  expect(services.files.getOpenUrlCount()).toBe(0);
});
