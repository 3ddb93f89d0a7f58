// Drives the whole app in a screen test, through the controls that the officer uses.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/App';
import type { Regatta } from '@/types';

import { createFakeServices, type FakeServices } from './fakeServices';
import { buildRegatta, type ClassDescription } from '../samples/buildRegatta';

type Element = ReturnType<typeof screen.getByText>;
type Tab = 'Setup' | 'Register' | 'Results';

/** Advances the clock, and lets the promises and renders that it causes finish. */
export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function setOnline(device: FakeServices['device'], isOnline: boolean): Promise<void> {
  await act(async () => device.setOnline(isOnline));
  await advanceTime(0);
}

export async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await advanceTime(0);
}

export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}

export async function launchWithEvents(...regattas: Regatta[]): Promise<FakeServices> {
  const services = await createFakeServices(regattas);
  await launchApp(services);
  return services;
}

/** Launches the app with one event, Spring Cup, and opens its `tab`. */
export async function openEventTab(tab: Tab, ...classes: ClassDescription[]): Promise<FakeServices> {
  const services = await launchWithEvents(buildRegatta({ classes }));
  await pressControls('Spring Cup', tab);
  return services;
}

/** Returns the control with the accessibility label `name`, else with that text. The last match is the topmost. */
function getControl(name: string | RegExp): Element {
  const labelled = screen.queryAllByLabelText(name);
  const matches = labelled.length > 0 ? labelled : screen.getAllByText(name);
  return matches[matches.length - 1];
}

/** Presses each named control in turn. */
export async function pressControls(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await act(async () => fireEvent.press(getControl(name)));
    await advanceTime(0);
  }
}

export async function longPressControl(name: string | RegExp): Promise<void> {
  await act(async () => fireEvent(getControl(name), 'longPress'));
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await act(async () => fireEvent.changeText(getControl(label), text));
  }
}

export async function dragRow(direction: 'left' | 'right', sailId: string, distance: number): Promise<void> {
  const translationX = direction === 'left' ? -distance : distance;
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe ${direction} ${sailId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(0);
}

export async function swipeRows(direction: 'left' | 'right', ...sailIds: string[]): Promise<void> {
  for (const sailId of sailIds) await dragRow(direction, sailId, 120);
}

/** FlashList reuses its cells in any order and positions each with `top`. */
function getListOffset(element: Element | null): number {
  if (!element) return 0;
  const { top } = StyleSheet.flatten(element.props.style) ?? {};
  return typeof top === 'number' ? top : getListOffset(element.parent);
}

function sortAsDisplayed(rows: Element[]): Element[] {
  return rows.sort((first, second) => getListOffset(first) - getListOffset(second));
}

/** Returns each row of the series table as its visible text, without the competitor's name: "1 A 1 (5) 6 1". */
export function readSeriesTable(): string[] {
  return sortAsDisplayed(screen.getAllByTestId('series row')).map((row) => {
    const [rank, sailId, , ...scores] = within(row)
      .getAllByText(/./)
      .map((text) => text.props.children);
    return [rank, sailId, ...scores].join(' ');
  });
}

/** Returns the rows of Register's Finished list as "1st A", expanding it first. */
export async function readFinishedList(): Promise<string[]> {
  if (screen.queryByText('Show all')) await pressControls('Show all');
  return sortAsDisplayed(screen.getAllByLabelText(/^\d+(st|nd|rd|th), /)).map((row) =>
    row.props.accessibilityLabel.split(', ').slice(0, 2).join(' '),
  );
}
