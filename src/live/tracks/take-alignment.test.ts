import { launchTakeHarness } from '../../../test/support/take-harness';
import { locateInTrack } from '../../core/tracks/timeline';
import { createPlayback } from '../playback/playback';
import { synchronizeTrack } from './synchronize-track';
import { readAlignment, recordAlignments } from './take-alignment';
import { createTrackFollower } from './track-follower';

const CHUNK_MS = 20;
const TRACK_PATH = 'tracks/a.mp3';

/** Take time, and the track position that `recordRehearsal` played then. */
const REHEARSAL_POSITIONS = [
  [1.9, 11.9],
  [2.9, 12],
  [5.9, 32.9],
  [8.9, 32.9],
  [11.9, 31.45],
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startTakeWithTrack(outputDelayMs = 0) {
  const app = await launchTakeHarness();
  const { services, storage, listening, recorder } = app;
  const chunk = new Float32Array((services.microphone.sampleRate * CHUNK_MS) / 1000);
  const pushChunk = () => services.microphone.pushSamples(chunk);
  async function listenFor(durationSec: number) {
    for (let elapsedMs = 0; elapsedMs < 1000 * durationSec; elapsedMs += CHUNK_MS) {
      await jest.advanceTimersByTimeAsync(CHUNK_MS);
      pushChunk();
    }
  }

  async function finishTake() {
    recorder.stop();
    const take = await app.waitForTake();
    return { services, track, take, timeline: await readAlignment(services.files, take.id) };
  }

  storage.settings.update({ outputDelayMs });
  app.disableTracker();
  await services.files.write(TRACK_PATH, new Uint8Array(1));
  const track = createPlayback(services);
  await track.load(TRACK_PATH);
  const follower = createTrackFollower(app, track);
  follower.startFollowing();
  recordAlignments(app, follower);
  listening.acquireMicrophone({});
  track.seek(9);
  track.play();
  await listenFor(1);
  await app.startTake({ sourceTool: 'track', trackId: 'a' });
  return { track, listenFor, pushChunk, finishTake };
}

/** Plays, pauses, seeks, loops and slows the track during one take. */
async function recordRehearsal() {
  const { track, listenFor, finishTake } = await startTakeWithTrack();
  await listenFor(2);
  track.pause();
  await listenFor(1);
  track.seek(30);
  track.setLoop({ startSec: 30, endSec: 33 });
  track.play();
  await listenFor(6);
  track.setRate(0.5);
  await listenFor(3);
  return finishTake();
}

async function replayRehearsal(latencyMs: number) {
  const { services, track, take, timeline } = await recordRehearsal();
  const takePlayback = createPlayback(services);
  await takePlayback.load(take.fileUri);
  await track.load(TRACK_PATH);
  const trackPlayer = services.playerFactory.players[2];
  trackPlayer.latencyMs = latencyMs;
  synchronizeTrack(takePlayback, track, timeline);
  takePlayback.play();
  return { takePlayback, trackPlayer };
}

test.each([0, 120])('a track with %d ms of latency replays in step', async (latencyMs) => {
  const { takePlayback, trackPlayer } = await replayRehearsal(latencyMs);

  for (const [takeSec, trackSec] of REHEARSAL_POSITIONS) {
    await jest.advanceTimersByTimeAsync(1000 * (takeSec - takePlayback.getPositionSec()));
    expect(Math.abs(trackPlayer.getPositionSec() - trackSec)).toBeLessThan(0.03);
  }
});

test('seeking the take moves the track', async () => {
  const { takePlayback, trackPlayer } = await replayRehearsal(0);

  takePlayback.seek(4);

  expect(trackPlayer.getPositionSec()).toBeCloseTo(31);
});

test('pausing the take pauses the track', async () => {
  const { takePlayback, trackPlayer } = await replayRehearsal(0);
  expect(trackPlayer.isPlaying).toBe(true);

  takePlayback.pause();

  expect(trackPlayer.isPlaying).toBe(false);
});

test('the output delay moves the track later in the take', async () => {
  const { listenFor, finishTake } = await startTakeWithTrack(200);
  await listenFor(2);

  expect(locateInTrack((await finishTake()).timeline, 1)?.trackSec).toBeCloseTo(10.8);
});

test('a stalled JavaScript thread adds no point', async () => {
  const { listenFor, pushChunk, finishTake } = await startTakeWithTrack();

  await jest.advanceTimersByTimeAsync(25 * CHUNK_MS);
  for (let index = 0; index < 25; index++) pushChunk();
  await listenFor(3);

  expect((await finishTake()).timeline).toHaveLength(1);
});
