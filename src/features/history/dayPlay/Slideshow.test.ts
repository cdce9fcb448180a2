import {FakeClock} from '../../../../dev/fakes/FakeClock';
import {Slideshow} from './Slideshow';

function startSlideshow(slideCount: number) {
  const clock = new FakeClock();
  const slideshow = new Slideshow(clock, slideCount);
  slideshow.play();
  return {clock, slideshow};
}

it('stops on the last slide', async () => {
  const {clock, slideshow} = startSlideshow(3);

  await clock.advance(60_000);

  expect(slideshow).toMatchObject({index: 2, isPlaying: false});
});

it('starts over when played from the last slide', () => {
  const {slideshow} = startSlideshow(3);
  slideshow.seekTo(5);

  slideshow.play();

  expect(slideshow).toMatchObject({index: 0, isPlaying: true});
});

it('stays on the slide that the user chose', async () => {
  const {clock, slideshow} = startSlideshow(5);

  slideshow.seekTo(1);
  await clock.advance(60_000);

  expect(slideshow.index).toBe(1);
});

it('plays a long day faster', async () => {
  const {clock, slideshow} = startSlideshow(600);

  await clock.advance(4000);

  expect(slideshow.index).toBe(10);
});
