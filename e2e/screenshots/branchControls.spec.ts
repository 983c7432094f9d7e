import { test } from '../support/counter';
import { expect } from '../support/fixtures';
import { failRequests } from '../support/network';
import { getButton, getText } from '../support/userActions';

const getRow = (page, name) => page.getByRole('button', { name });

test('pause and affected orders', async ({
  counter,
  openApp,
  captureScreen,
  context,
  t,
}) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('branchControls.title')).click();
  await expect(getText(page, t('branchControls.pause.title'))).toBeVisible();
  await captureScreen(page, 'controls');

  await getButton(
    page,
    t('branchControls.pause.minutes', { count: 60 }),
  ).click();
  await expect(
    getButton(page, t('branchControls.affected.show')),
  ).toBeVisible();
  await captureScreen(page, 'controls-paused');

  await getButton(page, t('branchControls.affected.show')).click();
  await expect(
    getText(page, t('branchControls.affected.paused')),
  ).toBeVisible();
  await captureScreen(page, 'controls-affected-orders');

  await counter.sendAsStaff(`PATCH /branches/${counter.branch.id}`, {
    pausedUntil: null,
  });
  await expect(getButton(page, t('common.done'))).toBeVisible();
  await captureScreen(page, 'controls-affected-orders-empty');

  await getButton(page, t('common.done')).click();
  await context.setOffline(true);
  await expect(getText(page, /offline/)).toBeVisible();
  await captureScreen(page, 'controls-offline');
});

test('special days', async ({ counter, openApp, captureScreen, t }) => {
  await counter.sendAsStaff(`PATCH /branches/${counter.branch.id}`, {
    hoursOverrides: [
      {
        date: '2027-03-19',
        ranges: [
          ['06:00', '12:00'],
          ['20:00', '01:00'],
        ],
      },
      { date: '2027-03-22', ranges: [] },
      { date: '2027-03-23', ranges: [] },
      { date: '2027-03-24', ranges: [] },
    ],
  });
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('branchControls.title')).click();
  await getRow(page, t('branchControls.hours.closed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'controls-special-days');

  await getRow(page, '20:00–01:00').click();
  await expect(
    getText(page, t('branchControls.hours.endsNextDay')),
  ).toBeVisible();
  await captureScreen(page, 'controls-special-day-open');
  await getButton(page, t('common.back')).click();

  await getRow(page, t('branchControls.hours.closed')).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await captureScreen(page, 'controls-special-day-closed');

  await getButton(
    page,
    t('branchControls.overrides.delete', { count: 3 }),
  ).click();
  await expect(getButton(page, t('common.cancel'))).toBeVisible();
  await captureScreen(page, 'controls-special-day-delete');
});

test('a calendar day is at least 44 wide', async ({ counter, openApp, t }) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('branchControls.title')).click();
  await getRow(page, t('branchControls.overrides.add')).click();

  const dayBox = await page.getByRole('checkbox').last().boundingBox();

  expect(dayBox?.width).toBeGreaterThanOrEqual(44);
});

test('weekly hours', async ({ counter, openApp, captureScreen, t }) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('branchControls.title')).click();
  await getRow(page, t('branchControls.hours.weekly')).click();
  await expect(getText(page, t('common.weekday.mon'))).toBeVisible();
  await captureScreen(page, 'controls-hours');

  await getRow(page, t('common.weekday.mon')).click();
  await getButton(page, t('branchControls.hours.addRange')).click();
  await page.getByRole('textbox').nth(2).fill('17');
  await page.getByRole('textbox').nth(3).fill('130');
  await page.getByRole('checkbox').first().click();
  await getButton(page, t('branchControls.hours.apply')).click();
  await expect(
    getText(page, t('branchControls.hours.problem.overlap')),
  ).toBeVisible();
  await captureScreen(page, 'controls-hours-sheet');

  await getButton(page, t('common.close')).click();
  await expect(getText(page, t('common.discard.title'))).toBeVisible();
  await captureScreen(page, 'controls-hours-discard');
});

test('order limits', async ({ counter, openApp, captureScreen, t }) => {
  const page = await openApp({ token: counter.staffToken });
  await getButton(page, t('branchControls.title')).click();
  await getRow(page, t('branchControls.limits.prepMinutes')).click();
  await page.getByRole('textbox').first().fill('0');
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('common.validation.summary'))).toBeVisible();
  await captureScreen(page, 'controls-limits-invalid');

  await page.getByRole('textbox').first().fill('20');
  await failRequests(page, /branches\/[^/]+$/);
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('errors.internal_error'))).toBeVisible();
  await expect(getText(page, t('common.validation.summary'))).toBeHidden();
  await captureScreen(page, 'controls-limits-error');
});
