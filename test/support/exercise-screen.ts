import { act } from 'expo-router/testing-library';

import type { VoiceSegment } from '../../dev/synthetic-voice';
import { formatDayKey, getMonthKey } from '../../src/core/model/dates';
import { advanceTime, pressButton, renderApp } from '../render-app';
import { createFakeServices } from '../stand-ins/fake-services';
import { singInRoom } from './simulated-room';

export async function openTool(url: string) {
  const services = createFakeServices();
  services.microphone.sampleRate = 16_000;
  const { storage } = await renderApp(url, services);
  const monthKey = getMonthKey(formatDayKey(services.clock.getDate()));
  return {
    services,
    sing: (...segments: VoiceSegment[]) => act(() => singInRoom(services, segments)),
    interruptCapture: () => act(() => services.microphone.interruptCapture()),
    async loadRows(table) {
      const rows = storage.getMonthlyTable(table).loadRows(monthKey);
      await advanceTime();
      return rows;
    },
  };
}

export async function startTool(url: string) {
  const tool = await openTool(url);
  await pressButton('Start');
  return tool;
}
