import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from './crashReporter';

const mockSendEvent = jest.fn();
const mockSendSession = jest.fn();
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent, sendSession: mockSendSession }));

test('Bugsnag does not start without a key', () => {
  const start = jest.spyOn(Bugsnag, 'start');
  createCrashReporter(undefined).reportError(new Error('Unsent'));
  expect(start).not.toHaveBeenCalled();
});

test('a report has the error and the user id, and no device data, breadcrumb or session', async () => {
  jest.spyOn(console, 'debug').mockImplementation(() => {});
  const reporter = createCrashReporter('0123456789abcdef0123456789abcdef');
  const payload = new Promise((resolve) => mockSendEvent.mockImplementation(resolve));
  reporter.setUserId('user-1');
  reporter.reportError(new Error('Encoder failed'));

  const [event] = JSON.parse(JSON.stringify(await payload)).events;
  expect(event.exceptions[0].errorMessage).toBe('Encoder failed');
  expect([event.user, event.device, event.breadcrumbs]).toEqual([{ id: 'user-1' }, {}, []]);
  expect(event.metaData.device).toBeUndefined();
  expect(mockSendSession).not.toHaveBeenCalled();
});
