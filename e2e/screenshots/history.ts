import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {recordShortTrip} from '../flows/tripFlows';
import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

const TEN_HOUR_DAY = /^Monday, January 4, 1 trip/;

async function openCalendar(phone: Phone): Promise<void> {
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
}

async function openSampleCalendar(phone: Phone): Promise<void> {
  await phone.completeOnboarding({unitSystem: 'metric'});
  await phone.evaluate(simulatedPhone => simulatedPhone.loadSampleData());
  await openCalendar(phone);
  await expect(phone.getText('Yesterday')).toBeVisible();
}

function scrollToTripOptions(phone: Phone): Promise<void> {
  return phone
    .getButton(/^Op/)
    .first()
    .evaluate(button => button.scrollIntoView());
}

/** Makes the next screen's query hang or fail, or restores it. */
function setQueryOutcome(phone: Phone, outcome: 'pending' | 'failed' | 'loaded'): Promise<void> {
  return phone.evaluate(({services: {history}}, value) => {
    for (const name of ['loadMonth', 'loadDay']) {
      history[name] = {
        pending: () => new Promise(() => {}),
        failed: () => Promise.reject(new Error('The query failed')),
        loaded: Object.getPrototypeOf(history)[name],
      }[value];
    }
  }, outcome);
}

scene('calendar-states', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await setQueryOutcome(phone, 'pending');
  await openCalendar(phone);
  await capture('calendar-loading');

  await setQueryOutcome(phone, 'failed');
  await phone.evaluate(({services}) => services.history.markChanged());
  await capture('calendar-error');

  await setQueryOutcome(phone, 'loaded');
  await phone.getButton('Try again').click();
  await capture('calendar-empty');

  await phone.signIn();
  await phone.setConditions({network: 'offline'});
  await phone.evaluate(({services}) => services.cloudRestore.restoreAll());
  await capture('calendar-offline');
});

scene('day-states', async ({phone, capture}) => {
  await phone.completeOnboarding({unitSystem: 'metric'});
  await phone.setConditions({
    permissions: {...createPermissionStatuses('granted'), camera: 'blocked'},
    hasGpsSignal: false,
  });
  await recordShortTrip(phone);
  await openCalendar(phone);
  await expect(phone.getText('Today')).toBeVisible();

  await setQueryOutcome(phone, 'pending');
  await phone.getText('Today').click();
  await capture('day-detail-loading');

  await setQueryOutcome(phone, 'failed');
  await phone.evaluate(({services}) => services.history.markChanged());
  await capture('day-detail-error');

  await setQueryOutcome(phone, 'loaded');
  await phone.getButton('Try again').click();
  await capture('day-detail-no-route');

  await phone.getButton(/^Options/).click();
  await phone.getButton('Delete trip').click();
  await phone.getButton('Delete trip').click();
  await expect(phone.getText('No trips on this day')).toBeVisible();
  await capture('day-detail-empty');
});

scene('history', async ({phone, capture}) => {
  await openSampleCalendar(phone);
  await capture('calendar');

  await phone.getText('Yesterday').click();
  await capture('day-detail', {includesLandscape: true});
  await capture('day-detail-trips', {prepare: () => scrollToTripOptions(phone)});

  await phone
    .getButton(/^Options/)
    .first()
    .click();
  await capture('trip-options');
  await phone.getButton('Delete trip').click();
  await capture('trip-deletion');
});

scene('ten-hour-day', async ({phone, capture}) => {
  const slider = phone.page.getByRole('slider').filter({visible: true});
  await openSampleCalendar(phone);
  await phone.getButton(TEN_HOUR_DAY).click();
  await slider.click();
  await capture('day-detail-ten-hours');

  await setQueryOutcome(phone, 'pending');
  await phone.getButton('Day Play').click();
  await capture('day-play-loading');

  await setQueryOutcome(phone, 'loaded');
  await phone.evaluate(({services}) => services.history.markChanged());
  await phone.page.getByRole('slider', {name: 'Position in the day'}).click();
  await capture('day-play', {includesLandscape: true});

  await phone.queryRows("UPDATE day_photos SET local_path = local_path || '.missing'");
  await phone.evaluate(({services}) => services.history.markChanged());
  await expect(phone.getText('This photo could not be opened').first()).toBeVisible();
  await capture('day-play-photo-error');

  await phone.queryRows('DELETE FROM day_photos');
  await phone.evaluate(({services}) => services.history.markChanged());
  await capture('day-play-empty');

  await setQueryOutcome(phone, 'failed');
  await phone.evaluate(({services}) => services.history.markChanged());
  await capture('day-play-error');
});
