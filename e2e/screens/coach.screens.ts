import type {Page} from '@playwright/test';
import {pressLastButton} from '../support/actions';
import {openNewReport, openReportList} from '../support/coach';
import {captureScreen, captureSection, test} from '../support/fixtures';
import {SAMPLE_PLAYERS} from '../support/samplePlayers';

const SERVER_ERROR = {status: 500, json: {code: 'internal_error', message: ''}};

/** A review needs battles between two reports, so this adds one about the report's own plan. */
async function addPlanReview(page: Page): Promise<void> {
  await page.route('**/coach/reports/*', async route => {
    const json = await (await route.fetch()).json();
    const {plan, lastSession: record} = json.findings;
    const outcomes = ['met', 'missed', 'untested'].map((status, index) => ({
      step: plan[index],
      status,
      record: status === 'untested' ? null : record,
      value: 2.4,
    }));
    json.findings.review = {record, outcomes};
    await route.fulfill({json});
  });
}

test('report, paywall and list', async ({page, context}) => {
  await openNewReport(page, SAMPLE_PLAYERS.tilt.tag);
  await captureScreen(page, 'coach-report');
  await captureSection(page, 'Tilt', 'coach-tilt');
  await pressLastButton(page, /^See \d+ battles/);
  await captureScreen(page, 'coach-battles');
  await pressLastButton(page, 'Back');
  await pressLastButton(page, 'Back');

  await pressLastButton(page, 'Coach me');
  await page.getByText(/The next one unlocks/).waitFor();
  await captureScreen(page, 'coach-paywall');
  await pressLastButton(page, 'Reports');
  await captureScreen(page, 'coach-list');
  await pressLastButton(page, /^Delete Report of/);
  await captureScreen(page, 'coach-delete');
  await pressLastButton(page, 'Cancel');
  await context.setOffline(true);
  await captureScreen(page, 'coach-list-offline');
});

test('matchups, leak and the last plan', async ({page}) => {
  await addPlanReview(page);
  await openNewReport(page, SAMPLE_PLAYERS.winningRun.tag);
  await captureSection(page, 'Your last plan', 'coach-review');
  await captureSection(page, 'Where you leak', 'coach-leak');
});

test('swap and deck choice', async ({page}) => {
  await openNewReport(page, SAMPLE_PLAYERS.finishedRace.tag);
  await captureSection(page, 'Best one-card swap', 'coach-swap');
});

test('few battles', async ({page}) => {
  await openNewReport(page, SAMPLE_PLAYERS.beginner.tag);
  await captureSection(page, 'Your next session', 'coach-few-battles');
});

test('list without reports', async ({page}) => {
  await openReportList(page, SAMPLE_PLAYERS.beginner.tag);
  await page.getByText('No reports yet').waitFor();
  await captureScreen(page, 'coach-list-empty');
  await page.route('**/coach/reports', route => route.fulfill(SERVER_ERROR));
  await pressLastButton(page, 'Coach me');
  await page.getByText('No report this time').first().waitFor();
  await captureScreen(page, 'coach-request-failed');
});

test('list while loading', async ({page}) => {
  await page.route('**/coach/reports', () => {});
  await openReportList(page, null);
  await captureScreen(page, 'coach-list-loading');
});
