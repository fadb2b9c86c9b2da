import BackgroundActions from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';

import {background} from '../background';
import {advanceTime, describeOn} from './platforms';

jest.mock('react-native-background-actions', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const NOTIFICATION = {title: 'Guiding', text: 'To Central Station'};
const SERVICE_START_MS = 100;
const onTaskEnd = jest.fn();

beforeEach(() => {
  let isRunning = false;
  Object.assign(BackgroundActions, {
    isRunning: () => isRunning,
    // The real `start` also resolves before Android has created the service.
    start: jest.fn(async task => {
      isRunning = true;
      setTimeout(() => task().then(onTaskEnd), SERVICE_START_MS);
    }),
    stop: jest.fn(async () => (isRunning = false)),
    updateNotification: jest.fn(),
  });
});

function startService() {
  return Promise.all([
    background.start(NOTIFICATION),
    advanceTime(SERVICE_START_MS),
  ]);
}

describeOn(['android'], () => {
  test('starts a location service with the notification', async () => {
    await startService();
    expect(BackgroundActions.start.mock.lastCall[1]).toMatchObject({
      taskTitle: 'Guiding',
      taskDesc: 'To Central Station',
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      foregroundServiceType: ['location'],
    });
  });

  test('keeps the task pending', async () => {
    await startService();
    await advanceTime(3_600_000);
    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  test('does not restart a running service', async () => {
    await startService();
    await startService();
    expect(BackgroundActions.start).toHaveBeenCalledTimes(1);
  });

  test('delays a stop until the service has started', async () => {
    background.start(NOTIFICATION);
    background.stop();
    await advanceTime(SERVICE_START_MS - 1);
    expect(BackgroundActions.stop).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(BackgroundActions.stop).toHaveBeenCalled();
  });

  test('does not wait for the notification prompt', async () => {
    requestNotifications.mockReturnValueOnce(new Promise(() => {}));
    await expect(startService()).resolves.toBeDefined();
  });

  test('posts the notification again once it is permitted', async () => {
    await startService();
    expect(BackgroundActions.updateNotification).toHaveBeenCalled();
  });

  test('can start again after Android refuses', async () => {
    BackgroundActions.start.mockRejectedValueOnce(new Error('not allowed'));
    await expect(background.start(NOTIFICATION)).rejects.toThrow('not allowed');
    await startService();
    expect(BackgroundActions.isRunning()).toBe(true);
  });
});

describeOn(['ios'], () => {
  test('starts no service', async () => {
    await startService();
    expect(BackgroundActions.start).not.toHaveBeenCalled();
  });
});
