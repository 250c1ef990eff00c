/**
 * @jest-environment ./test/setup/time-zone-environment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { reopenStorage } from '../../../test/support/stored-data';
import { practiceDaysTable } from '../../storage/practice-days';
import { openStorage } from '../../storage/storage';
import { createPracticeSession } from './practice-session';

let dependencies;

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  dependencies = { services, storage: await openStorage(services.database) };
});

const createSession = (tool = 'monitor') => createPracticeSession(dependencies, tool);
const advanceTime = (durationSec) => jest.advanceTimersByTimeAsync(durationSec * 1000);
const setDate = (timestamp) => dependencies.services.clock.setDate(new Date(timestamp));

async function countTime(session, durationSec) {
  const stopCounting = session.startCounting();
  await advanceTime(durationSec);
  stopCounting();
}

async function readDurableDays(monthKey = '2027-01') {
  await advanceTime(0);
  const storage = await reopenStorage(dependencies.services.database);
  return storage.getMonthlyTable(practiceDaysTable).loadRows(monthKey);
}

async function readSecondsByDay(monthKey) {
  const days = await readDurableDays(monthKey);
  return Object.fromEntries(days.map(({ date, minutes }) => [date, Math.round(minutes * 60)]));
}

it('adds nothing for sessions of 29 s', async () => {
  await countTime(createSession(), 29);
  await countTime(createSession(), 29);
  expect(await readDurableDays()).toEqual([]);
});

it('adds a session of 30 s', async () => {
  await countTime(createSession(), 30);
  expect(await readDurableDays()).toEqual([
    { date: '2027-01-08', minutes: 0.5, tools: ['monitor'] },
  ]);
});

it('counts only the active time of a session', async () => {
  const session = createSession();
  await countTime(session, 20);
  await advanceTime(600);
  await countTime(session, 25);
  expect(await readSecondsByDay()).toEqual({ '2027-01-08': 45 });
});

it('sums the sessions of a day and lists each tool once', async () => {
  for (const tool of ['scale', 'piano', 'scale']) await countTime(createSession(tool), 60);
  expect(await readDurableDays()).toMatchObject([{ minutes: 3, tools: ['scale', 'piano'] }]);
});

it.each([11, 39, 100])('loses at most 30 s when killed %i s after a pause', async (durationSec) => {
  const session = createSession();
  await countTime(session, 20);
  session.startCounting();
  await advanceTime(durationSec);
  expect((await readSecondsByDay())['2027-01-08']).toBeGreaterThan(20 + durationSec - 30);
});

it.each([
  ['background', 50],
  ['hidden', 650],
])('with 600 s of 650 s in the %s state, counts %i s', async (state, expectedSec) => {
  const stopCounting = createSession().startCounting();
  await advanceTime(40);
  dependencies.services.appLifecycle.setState(state);
  await advanceTime(600);
  dependencies.services.appLifecycle.setState('foreground');
  await advanceTime(10);
  stopCounting();
  expect(await readSecondsByDay()).toEqual({ '2027-01-08': expectedSec });
});

it('does not count the hours that a computer sleeps', async () => {
  const stopCounting = createSession().startCounting();
  setDate('2027-01-08T20:00:00-08:00');
  stopCounting();
  expect((await readSecondsByDay())['2027-01-08']).toBeLessThanOrEqual(90);
});

it('splits a session at local midnight', async () => {
  setDate('2027-01-08T23:59:50-08:00');
  await countTime(createSession(), 30);
  expect(await readSecondsByDay()).toEqual({ '2027-01-08': 10, '2027-01-09': 20 });
});

it.each([
  ['23-hour', '2027-03-14T01:55:00-08:00', '2027-03-14T23:58:00-07:00', '2027-03-15'],
  ['25-hour', '2027-11-07T01:55:00-07:00', '2027-11-07T23:58:00-08:00', '2027-11-08'],
])('counts a %s day correctly', async (_title, beforeClockChange, beforeMidnight, nextDay) => {
  for (const startTime of [beforeClockChange, beforeMidnight]) {
    setDate(startTime);
    await countTime(createSession(), 600);
  }
  expect(await readSecondsByDay(nextDay.slice(0, 7))).toEqual({
    [beforeMidnight.slice(0, 10)]: 720,
    [nextDay]: 480,
  });
});
