import { screen } from 'expo-router/testing-library';

import { rangeResultsTable } from '../../src/storage/results';
import { advanceTime, pressButton, renderApp } from '../render-app';
import { buildRange } from '../support/result-builders';
import { createServicesWithData } from '../support/stored-data';
import { TOOL_VISITS } from '../support/tool-visits';
import { queueTrackFile } from '../support/track-fixtures';

const MAX_STACK_DEPTH = 5;

async function returnToTab() {
  for (let depth = 0; screen.queryByRole('button', { name: 'Back' }); depth++) {
    expect(depth).toBeLessThan(MAX_STACK_DEPTH);
    await pressButton('Back');
  }
  await advanceTime(5000);
}

function listOpenResources({ microphone, playerFactory, speaker, wakeLock }) {
  return {
    isMicrophoneOpen: microphone.isOpen(),
    isWakeLockHeld: wakeLock.isHeld(),
    playerCount: playerFactory.players.filter((player) => !player.isReleased).length,
    soundCount: speaker.getActiveSounds().length,
    timerCount: jest.getTimerCount(),
  };
}

test.each(TOOL_VISITS)('leaving $buttonNames leaves nothing open', async ({ tab, buttonNames }) => {
  const services = await createServicesWithData((storage) =>
    storage.getMonthlyTable(rangeResultsTable).putRow(buildRange('2026-01-05T10:00:00Z')),
  );
  const { runtime } = await renderApp(tab.path, services);
  queueTrackFile(services);
  void runtime.trackLibrary.importTrack();
  await returnToTab();
  const initialResources = listOpenResources(services);

  for (const name of buttonNames) await pressButton(name);
  await advanceTime(500);
  expect(services.microphone.isOpen()).toBe(true);
  await returnToTab();

  expect(listOpenResources(services)).toEqual(initialResources);
});
