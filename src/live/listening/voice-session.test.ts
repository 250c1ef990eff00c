import { createFakeServices } from '../../../test/stand-ins/fake-services';
import { flushPromises } from '../../../test/support/flush-promises';
import type { MicrophonePermission } from '../../ports/microphone';
import { openStorage } from '../../storage/storage';
import { createListening } from './listening';
import { createVoiceSession } from './voice-session';

async function setUpSession(permission: MicrophonePermission) {
  const services = createFakeServices();
  services.microphone.permission = permission;
  const listening = createListening({ services, storage: await openStorage(services.database) });
  const session = createVoiceSession(services, listening);
  const handlers = { onOpen: jest.fn(), onEnd: jest.fn() };
  session.setHandlers(handlers);
  return { ...services, ...handlers, session };
}

it('does not open the microphone for a tool that was left during the permission check', async () => {
  const { session, microphone } = await setUpSession('granted');
  const leaveTool = session.enterTool({ startsAutomatically: true });
  leaveTool();
  await flushPromises();
  expect(microphone.isOpen()).toBe(false);
});

it('reports the end once when a stopped tool is left', async () => {
  const { session, onEnd } = await setUpSession('granted');
  const leaveTool = session.enterTool({ startsAutomatically: true });
  await flushPromises();
  session.stopListening();
  leaveTool();
  expect(onEnd.mock.calls).toEqual([['stopped']]);
});

it('waits for the user to resume after the app returns from the background', async () => {
  const { session, appLifecycle } = await setUpSession('granted');
  session.enterTool({ startsAutomatically: true });
  await flushPromises();
  appLifecycle.setState('background');
  appLifecycle.setState('foreground');
  await flushPromises();
  expect(session.store.getState()).toEqual({ isListening: false, problem: 'background' });
});

it('does not request a denied permission again on return to the foreground', async () => {
  const { session, microphone, appLifecycle } = await setUpSession('denied');
  session.enterTool({ startsAutomatically: true });
  await flushPromises();
  const openCapture = jest.spyOn(microphone, 'openCapture');
  appLifecycle.setState('foreground');
  await flushPromises();
  expect(openCapture).not.toHaveBeenCalled();
});

describe('a tool that starts on request', () => {
  it('reports a denied permission on entry', async () => {
    const { session } = await setUpSession('denied');
    session.enterTool({ startsAutomatically: false });
    await flushPromises();
    expect(session.store.getState().problem).toBe('permission-denied');
  });

  it('obtains the permission without starting to listen', async () => {
    const { session, microphone, onOpen } = await setUpSession('undetermined');
    session.enterTool({ startsAutomatically: false });
    await flushPromises();
    session.requestAccess();
    await flushPromises();
    expect(session.store.getState()).toEqual({ isListening: false, problem: null });
    expect(microphone.isOpen()).toBe(false);
    expect(onOpen).not.toHaveBeenCalled();
  });
});
