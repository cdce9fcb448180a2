import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

async function pauseAt(phone: Phone, fraction: number): Promise<void> {
  await phone.getButton('Pause').click();
  const scrubber = phone.page.getByRole('slider', {name: 'Position in the video'});
  const {width, height} = (await scrubber.boundingBox())!;
  await scrubber.click({position: {x: width * fraction, y: height / 2}});
}

async function openSampleCalendar(phone: Phone): Promise<void> {
  await phone.completeOnboarding();
  await phone.evaluate(simulatedPhone => simulatedPhone.loadSampleData());
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
}

scene('player', async ({phone, capture}) => {
  await openSampleCalendar(phone);
  await phone.getButton(/^Yesterday/).click();

  await phone.getButton(/^Impact/).click();
  await pauseAt(phone, 0.36);
  await capture('player-event', {includesLandscape: true});
  await phone.getButton('Full screen').click();
  await capture('player-full-screen', {includesLandscape: true});
  await phone.getButton('Exit full screen').click();
  await phone.getButton('Back').click();

  await phone.getButton(/^Video at 0?5:28/).click();
  await pauseAt(phone, 0.3);
  await capture('player-segment');
  await phone.getButton('Delete').click();
  await capture('player-deletion');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();

  await phone.getButton(/Damaged/).click();
  await expect(phone.getText('This video is damaged')).toBeVisible();
  await capture('player-damaged');
});

scene('player without content', async ({phone, capture}) => {
  await openSampleCalendar(phone);
  await phone.getButton(/^Yesterday/).click();
  const openEvent = () => phone.getButton(/^Impact/).click();

  await phone.evaluate(({services: {events}}) => {
    events.findEventDetails = () => new Promise(() => undefined);
  });
  await openEvent();
  await capture('player-loading');
  await phone.getButton('Back').click();

  await phone.evaluate(({services: {events}}) => {
    events.findEventDetails = () => Promise.reject(new Error('disk I/O error'));
  });
  await openEvent();
  await capture('player-error');

  await phone.evaluate(({services: {events}}) => {
    events.findEventDetails = () => Promise.resolve(null);
  });
  await phone.getButton('Try again').click();
  await capture('player-not-found');
});

scene('player of an event without video', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.evaluate(async ({platform, services}) => {
    platform.videoProcessor.transcodeVideo = () => new Promise(() => undefined);
    await services.recorder.startTrip();
  });
  await phone.setSpeed(40);
  await phone.triggerShock(4.1);
  await phone.setConditions({motion: 'parked'});
  await phone.evaluate(({services}) => services.recorder.stopTrip());
  await phone.getButton('View').click();
  await expect(phone.getText('Saving video')).toBeVisible();
  await capture('player-saving');
});

scene('storage with sample data', async ({phone, capture}) => {
  await openSampleCalendar(phone);
  await phone.relaunch();
  await phone.getButton('Settings').click();
  await phone.getButton('Free up space').click();
  await capture('storage');
  await phone.getButton('Free up: Protected videos').click();
  await capture('storage-confirmation');
});
