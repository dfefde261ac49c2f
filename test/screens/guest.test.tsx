import {
  button,
  countGridCells,
  device,
  emit,
  handOver,
  hasButton,
  isViewerOpen,
  openApp,
  openAppOnPlus,
  pressBack,
  relaunch,
  shownId,
  tap,
  whenDevice,
} from './app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { photos } from '../device/fakes';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('owner screens are unmounted during a session, and a relaunch returns to the same photo', async () => {
  await openApp();
  await handOver([...'abc']);
  await tap('Next');
  await relaunch();
  expect(shownId()).toBe('b');
  expect(screen.queryByText('Choose Photos', { includeHiddenElements: true })).toBeNull();
});

test("Back and the screen reader's escape ask to end, as End does", async () => {
  await openApp();
  await handOver(['a']);
  await whenDevice(pressBack);
  await tap('Cancel');
  await fireEvent(screen.getByTestId('viewer-page'), 'accessibilityEscape');
  await tap('End Session');
  expect(hasButton('Choose Photos')).toBe(true);
});

test('Remove moves on to the next photo, and removing the last one ends the session', async () => {
  await openApp();
  await handOver([...'ab']);
  await tap('Owner menu', 'Remove');
  expect(shownId()).toBe('b');
  await tap('Owner menu', 'Reorder', 'Remove photo 1');
  expect(hasButton('Choose Photos')).toBe(true);
});

test('a held photo has no paging and no grid until the owner releases it', async () => {
  await openApp();
  await handOver([...'abc']);
  await tap('Next', 'Owner menu', 'Hold This Photo');
  expect([shownId(), hasButton('Next'), hasButton('Grid')]).toEqual(['b', false, false]);
  await tap('Owner menu', 'Release This Photo');
  expect([shownId(), await countGridCells()]).toEqual(['b', 3]);
});

test('the Viewer says whether the system keeps the guest in the app', async () => {
  await openAppOnPlus();
  await handOver(['a'], ['Lock']);
  const [before, after] = Platform.select({
    ios: [/^Guided Access is off: triple-click/, 'Guided Access is on'],
    android: ['Screen is pinned', /^Not pinned/],
  });
  expect(screen.getByText(before)).toBeOnTheScreen();
  await whenDevice(() => {
    device.isContained = !device.isContained;
    emit('containment');
  });
  expect(screen.getByText(after)).toBeOnTheScreen();
});

describe('child mode', () => {
  beforeEach(async () => {
    await openAppOnPlus();
    await handOver([...'ab'], ['Lock', 'Child Mode']);
    device.promptCount = 0;
  });

  test('shows the lock alone, and neither taps nor Back prompt', async () => {
    expect(screen.getAllByRole('button')).toEqual([button('Unlock')]);
    await fireEvent(button('Unlock'), 'touchStart');
    await tap('Unlock');
    await whenDevice(pressBack);
    expect(device.promptCount).toBe(0);
  });

  test.each([
    ['a long hold', 'longPress'],
    ['a screen reader', 'accessibilityAction'],
  ])('%s reaches the lock', async (_, event) => {
    await fireEvent(button('Unlock'), event);
    expect(await screen.findByRole('button', { name: 'Owner menu' })).toBeOnTheScreen();
    expect(device.promptCount).toBe(1);
  });
});

test('a slideshow keeps its pace, pauses, and never reveals', async () => {
  await openAppOnPlus();
  await handOver([...'abcd'], ['One at a Time']);
  await tap('Next', 'Next');
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));
  await tap('Slideshow');
  expect(shownId()).toBe('a');
  await wait(3);
  await tap('Pause slideshow');
  await wait(9);
  expect(shownId()).toBe('b');
  await tap('Pace: 3 s', 'Resume slideshow');
  await wait(4);
  expect(shownId()).toBe('b');
  await wait(1);
  await wait(30);
  expect([shownId(), await countGridCells()]).toEqual(['c', 3]);
});

test('a crashed screen becomes an empty locked one whose Unlock works', async () => {
  await openApp();
  jest.spyOn(console, 'error').mockImplementation(() => null);
  jest.spyOn(photos, 'retainOnly').mockImplementationOnce(() => {
    throw new Error('crash');
  });
  await handOver(['a']);
  device.authAnswer = 'failed';
  await tap('Unlock');
  expect([isViewerOpen(), hasButton('Choose Photos')]).toEqual([false, false]);
  device.authAnswer = 'passed';
  await tap('Unlock');
  expect(hasButton('Choose Photos')).toBe(true);
});
