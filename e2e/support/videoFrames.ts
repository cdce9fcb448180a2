import type {Page} from '@playwright/test';

/** Plays the video at `uri` in the browser and returns its frame at `offsetS` as 32 × 32 RGBA values. */
export function decodeFrame(page: Page, uri: string, offsetS: number): Promise<number[]> {
  return page.evaluate(
    async ({uri, offsetS}) => {
      const video = document.createElement('video');
      const waitForEvent = (name: string) =>
        new Promise((resolve, reject) => {
          video.addEventListener(name, resolve, {once: true});
          video.addEventListener('error', () => reject(new Error(video.error?.message)));
        });
      video.src = uri;
      await waitForEvent('loadeddata');
      video.currentTime = offsetS;
      await waitForEvent('seeked');
      const context = new OffscreenCanvas(32, 32).getContext('2d')!;
      context.drawImage(video, 0, 0, 32, 32);
      return [...context.getImageData(0, 0, 32, 32).data];
    },
    {uri, offsetS},
  );
}

/** The mean absolute difference of two frames' values. */
export function getFrameDifference(first: number[], second: number[]): number {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]!), 0) / first.length
  );
}
