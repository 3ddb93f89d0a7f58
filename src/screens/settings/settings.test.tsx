import { screen } from '@testing-library/react-native';

import { fillFields, launchWithEvents, openEventTab, pressControls, restartApp } from '../../../dev/testing/appDriver';

const RACED_CLASS = { competitors: ['A'], races: [['A']] };

it('hides Start and the countdown when the timer is turned off for an event', async () => {
  await openEventTab('Setup', RACED_CLASS);

  await pressControls('Settings', 'Timer', 'Back', 'Register');

  expect(screen.queryByText(/^(Start|Countdown)$/)).toBeNull();
});

it('leaves the defaults alone when opened from an event', async () => {
  await openEventTab('Setup', RACED_CLASS);

  await pressControls('Settings', 'Timer', 'Back', 'Back', 'Settings');

  expect(screen.getByText('Defaults for new events')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Timer' })).toBeChecked();
});

it('gives a new event the defaults', async () => {
  await launchWithEvents();
  await pressControls('Settings', 'Timer', 'Back', 'New event');
  await fillFields({ 'Event name': 'Spring Cup' });

  await pressControls('Create', 'Spring Cup', 'Settings');

  expect(screen.getByText('For Spring Cup only')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Timer' })).not.toBeChecked();
});

it.each([
  ['Upload file name', 'spring', { fileName: 'spring.html' }],
  ['Club name', 'Estuary SC', { html: expect.stringContaining('Estuary SC') }],
  ['Results site address', 'other.club.example', { siteUrl: 'https://other.club.example' }],
])('uploads with the %s', async (label, text, expected) => {
  const { publishApi } = await openEventTab('Setup', RACED_CLASS);
  await pressControls('Settings', label);
  await fillFields({ [label]: text });

  await pressControls('Save', 'Back', 'Share', 'Upload to the results site');

  expect(publishApi.uploads).toMatchObject([expected]);
});

it('remembers the dark appearance', async () => {
  const services = await launchWithEvents();
  await pressControls('Settings', 'Dark');

  await restartApp(services);

  expect(screen.getByText('No events yet')).toHaveStyle({ color: '#EEF3FA' });
});

it.each([
  ['succeed', 'Connected. Uploads and email work.'],
  ['timeOut', 'Not connected: the results site did not answer.'],
])('reports a connection test whose outcome is %s', async (outcome, expected) => {
  const { publishApi } = await launchWithEvents();
  publishApi.outcome = outcome;

  await pressControls('Settings', 'Test the connection');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the version', async () => {
  await launchWithEvents();

  await pressControls('Settings');

  expect(screen.getByText('Fleetline version 1.2.3')).toBeOnTheScreen();
});
