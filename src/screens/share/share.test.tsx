import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillFields,
  openEventTab,
  pressControls,
  restartApp,
  setOnline,
} from '../../../dev/testing/appDriver';

const UPLOAD = 'Upload to the results site';
const PUBLIC_URL = 'https://results.club.example/r/K7M4XQ/results.html';
const ALL_RETRIES_MS = 185_000;

async function openShare(...laterRaces) {
  const services = await openEventTab('Results', { competitors: [...'AB'], races: [[...'AB'], ...laterRaces] });
  await pressControls('Share');
  return services;
}

async function sendEmail(recipients) {
  await pressControls('Email scoreboard');
  await fillFields({ To: recipients });
  await pressControls('Send');
}

describe('the public link', () => {
  it('comes with the short TV address', async () => {
    await openShare();

    await pressControls(UPLOAD);

    expect(screen.getByText('results.club.example/tv/K7M4XQ')).toBeOnTheScreen();
  });

  it('can be copied and opened', async () => {
    const { device } = await openShare();

    await pressControls(UPLOAD, 'Copy link', 'Open');

    expect([device.clipboardText, ...device.openedUrls]).toEqual([PUBLIC_URL, PUBLIC_URL]);
  });

  it('goes when the results are taken down', async () => {
    await openShare();

    await pressControls(UPLOAD, 'Take the results down', 'Take down');

    expect(screen.queryByText('TV and spectators')).toBeNull();
  });
});

describe('a pending upload', () => {
  async function uploadOffline() {
    const services = await openShare();
    await setOnline(services.device, false);
    await pressControls(UPLOAD);
    return services;
  }

  it('shows on the share button', async () => {
    await uploadOffline();

    await pressControls('Back');

    expect(screen.getByLabelText('Share, Pending')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const { device, publishApi } = await uploadOffline();

    await pressControls('Cancel: Upload of results.html');
    await setOnline(device, true);

    expect(publishApi.uploads).toEqual([]);
  });
});

describe('a failed upload', () => {
  async function failUpload(outcome) {
    const { publishApi } = await openShare();
    publishApi.outcome = outcome;
    await pressControls(UPLOAD);
    await advanceTime(ALL_RETRIES_MS);
    publishApi.outcome = 'succeed';
    return publishApi;
  }

  it('shows a toast with the cause', async () => {
    await failUpload('timeOut');

    expect(screen.getByText('Upload failed: the results site did not answer.')).toBeOnTheScreen();
  });

  it('is sent by Retry', async () => {
    await failUpload({ status: 500 });

    await pressControls('Retry');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('overwrites another phone only when the officer takes over', async () => {
    const publishApi = await failUpload({ status: 409, code: 'other_device_published' });

    await pressControls('Take over');

    expect(publishApi.uploads.map((upload) => upload.overwrite)).toEqual([false, true]);
  });
});

describe('email', () => {
  it('sends what the preview shows', async () => {
    const { publishApi } = await openShare();
    await pressControls('Email scoreboard');
    const { html } = screen.getByTestId('html view').props;

    await fillFields({ To: 'office@club.example' });
    await pressControls('Send');

    expect(publishApi.emails).toMatchObject([{ to: ['office@club.example'], subject: 'Spring Cup results', html }]);
  });

  it('names an invalid recipient', async () => {
    await openShare();

    await sendEmail('office@club.example, jury');

    expect(screen.getByText('“jury” is not an email address.')).toBeOnTheScreen();
  });

  it('remembers the recipients', async () => {
    await openShare();
    await sendEmail('office@club.example');

    await pressControls('Email scoreboard');

    expect(screen.getByDisplayValue('office@club.example')).toBeOnTheScreen();
  });

  it('shows a delivery failure that the server reports', async () => {
    const { publishApi } = await openShare();
    publishApi.rejectedAddresses = ['jury@club.example'];

    await sendEmail('office@club.example jury@club.example');
    await advanceTime(1_000);

    expect(screen.getByText('Failed: the mail server refused jury@club.example')).toBeOnTheScreen();
  });
});

describe('with a race still open', () => {
  const RUNNING_RACE = { finishOrder: ['B'], isOpen: true };

  it('does not allow final results', async () => {
    await openShare(RUNNING_RACE);

    expect(screen.getByRole('switch', { name: 'Results are final' })).toBeDisabled();
  });

  it('offers to close it, after which the results can be final', async () => {
    const { publishApi } = await openShare(RUNNING_RACE);

    await pressControls('Close race', 'Close race 2', 'Results are final', UPLOAD);

    expect(publishApi.uploads[0].html).toMatch(/Final.*2 races sailed/);
  });
});

it('shares a PDF on the chosen paper', async () => {
  const { documents } = await openShare();

  await pressControls('Print or PDF', 'Letter', 'Share as PDF');

  expect(documents.printJobs).toMatchObject([{ paperSize: 'letter', pdfFileName: 'Spring-Cup-results.pdf' }]);
});

it('prints and shares files without a results site', async () => {
  const services = await openShare();
  await restartApp({ ...services, defaultResultsSiteUrl: '' });

  await pressControls('Spring Cup', 'Share', 'Print or PDF', 'Print', 'Results file');

  expect(screen.getByText('No results site yet')).toBeOnTheScreen();
  expect([services.documents.printJobs.length, services.documents.sharedFiles[0].fileName]).toEqual([
    1,
    'Spring-Cup-results.csv',
  ]);
});
