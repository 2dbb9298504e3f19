import { act, screen } from '@testing-library/react-native';

import { buildPhotos, buildProject, buildSession } from '../support/builders';
import { chooseMenuItem, openProject } from '../support/flows';
import { advanceTime, launchApp, pressButton, pressControl } from '../support/renderApp';
import { buildDailySessions, getPrintedHtml, listCacheFiles, pausePrinter } from '../support/reports';
import { createTestDevice } from '../support/testDevice';

const project = buildProject();
const primerSession = buildSession(project, { start: '2027-01-02T10:00Z', notes: 'Sprayed primer' });
const decalSession = buildSession(project, { start: '2027-01-04T19:10Z', notes: 'Applied decals' });
const defaultRecords = {
  projects: [project],
  sessions: [primerSession, decalSession],
  photos: [...buildPhotos(primerSession, 2), ...buildPhotos(decalSession, 1)],
};

async function openReport(records = {}, { regionCode = 'GB', ...deviceOptions } = {}) {
  const device = await createTestDevice({ ...defaultRecords, ...records }, deviceOptions);
  device.billing.setTier('paid');
  device.locale.regionCode = regionCode;
  await launchApp(device);
  await openProject();
  await chooseMenuItem('Project options', 'Report');
  return device;
}

/** Presses the button, then runs the timers through which merging yields. */
async function createPdf(buttonName = /^Create PDF/) {
  await pressButton(buttonName);
  await advanceTime(1000);
}

const getSharedNames = (device) => device.system.sharedFiles.map(({ fileName }) => fileName);
const getHeading = (name) => screen.getByRole('heading', { name });

describe('options', () => {
  it('selects all sessions and medium photos by default', async () => {
    await openReport();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
  });

  it('omits an unticked session', async () => {
    const device = await openReport();

    await pressControl('checkbox', /2 Jan/);
    await createPdf('Create PDF · 1 photo');

    expect(getPrintedHtml(device).match(/Sprayed primer|Applied decals/g)).toEqual(['Applied decals']);
  });

  it('previews the chosen photo size', async () => {
    await openReport();

    await pressControl('radio', 'Large');

    expect(screen.getByRole('img', { name: /with large photos/ })).toBeOnTheScreen();
  });

  it('cannot create a report with no session selected', async () => {
    await openReport();

    await pressButton('Select none');

    expect(getHeading('No sessions selected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
  });

  it('explains that a project without sessions has nothing to report', async () => {
    await openReport({ sessions: [], photos: [] });

    expect(getHeading('Nothing to report yet')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000 sessions', async () => {
    await openReport({ sessions: buildDailySessions(project, 1000), photos: [] });

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });
});

describe('a finished report', () => {
  it('opens in the share sheet, named after the project', async () => {
    const device = await openReport();

    await createPdf();

    expect(device.system.sharedFiles).toMatchObject([{ fileName: 'Spitfire.pdf', mimeType: 'application/pdf' }]);
  });

  it('uses Letter paper in the United States', async () => {
    const device = await openReport({}, { regionCode: 'US' });

    await createPdf();

    expect(getPrintedHtml(device)).toContain('size: 612pt 792pt');
  });

  it('is split above 50 MB into files that are shared one by one', async () => {
    const device = await openReport({ photos: buildPhotos(decalSession, 60) });
    jest.spyOn(device.cacheFiles, 'getByteCount').mockReturnValue(20_000_000);
    await createPdf();

    await pressButton('Share Spitfire (2 of 2).pdf');

    expect(getSharedNames(device)).toEqual(['Spitfire (2 of 2).pdf']);
  });

  it('says how many photos are not on this device', async () => {
    await openReport({}, { hasPhotoFiles: false });

    await createPdf();

    expect(screen.getByText('3 photos left out')).toBeOnTheScreen();
  });

  it('replaces the previous report in the cache', async () => {
    const device = await openReport();
    await createPdf();

    await pressButton('Change');
    await createPdf();

    expect(listCacheFiles(device)).toEqual([device.system.sharedFiles[1].uri]);
  });

  it('shows an error if the share sheet fails to open', async () => {
    const device = await openReport();
    jest.spyOn(device.system, 'shareFile').mockRejectedValue(new Error('Another share request is in progress'));

    await createPdf();

    expect(screen.getByText(/Couldn’t open the share sheet/)).toBeOnTheScreen();
  });
});

describe('a report in progress', () => {
  async function startPausedReport() {
    const device = await openReport();
    const resumePrinter = pausePrinter(device);
    await createPdf();
    const finishPrinting = () => {
      resumePrinter();
      return advanceTime(1000);
    };
    return { device, finishPrinting };
  }

  it('counts the photos', async () => {
    await startPausedReport();

    expect(screen.getByRole('progressbar', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
  });

  it('keeps the screen on until it ends', async () => {
    const { device, finishPrinting } = await startPausedReport();
    expect(device.system.isScreenKeptOn()).toBe(true);

    await finishPrinting();

    expect(device.system.isScreenKeptOn()).toBe(false);
  });

  it.each(['Cancel', 'Back'])('shares nothing and leaves no file after %s', async (buttonName) => {
    const { device, finishPrinting } = await startPausedReport();

    await pressButton(buttonName);
    await finishPrinting();

    expect([...getSharedNames(device), ...listCacheFiles(device)]).toEqual([]);
  });

  it('can be cancelled and started again before the print call returns', async () => {
    const { device, finishPrinting } = await startPausedReport();

    await pressButton('Cancel');
    await createPdf();
    await finishPrinting();

    expect(getSharedNames(device)).toEqual(['Spitfire.pdf']);
  });

  it('fails if the print call does not return within a minute', async () => {
    await startPausedReport();

    await advanceTime(60_000);

    expect(getHeading('Couldn’t make the PDF')).toBeOnTheScreen();
  });

  it('finishes if the subscription ends', async () => {
    const { device, finishPrinting } = await startPausedReport();

    await act(() => device.billing.setTier('lapsed'));
    await finishPrinting();

    expect(getSharedNames(device)).toEqual(['Spitfire.pdf']);
  });
});

it('can try again after a failed print', async () => {
  const device = await openReport();
  jest.spyOn(device.pdfPrinter, 'printHtml').mockRejectedValueOnce(new Error('The PDF was not rendered'));
  await createPdf();

  await createPdf('Try again');

  expect(getSharedNames(device)).toEqual(['Spitfire.pdf']);
});

it('names a full disk as the cause of a failure', async () => {
  const device = await openReport();
  jest.spyOn(device.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('ENOSPC: no space left on device'));

  await createPdf();

  expect(screen.getByText(/Your phone is out of space/)).toBeOnTheScreen();
});

it('offers Upgrade in place of Create PDF when the subscription ends', async () => {
  const device = await openReport();

  await act(() => device.billing.setTier('lapsed'));

  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Create PDF/ })).toBeNull();
});

it('keeps the selection across a lapse and a renewal', async () => {
  const device = await openReport();
  await pressControl('checkbox', /2 Jan/);

  await act(() => device.billing.setTier('lapsed'));
  await act(() => device.billing.setTier('paid'));

  expect(screen.getByRole('checkbox', { name: /2 Jan/ })).not.toBeChecked();
});
