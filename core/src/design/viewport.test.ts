import {getBounds} from '../tracks/mapProjection';
import {createFitCamera, createFollowCamera, projectToScreen} from './viewport';

const SIZE = {width: 400, height: 800};

describe('createFollowCamera', () => {
  it('centres the target in the area that the padding leaves', () => {
    const target = {latitude: -30.03, longitude: -51.23};

    const camera = createFollowCamera(target, 15, {left: 100, bottom: 300});

    expect(projectToScreen(target, camera, SIZE)).toEqual({
      x: expect.closeTo(250),
      y: expect.closeTo(250),
    });
  });
});

describe('createFitCamera', () => {
  it('spans the view with a route that crosses the antimeridian', () => {
    const path = [
      {latitude: -17, longitude: 179.9},
      {latitude: -17, longitude: -179.9},
    ];

    const camera = createFitCamera(getBounds(path), SIZE, {});

    expect(path.map(position => Math.round(projectToScreen(position, camera, SIZE).x))).toEqual([
      40, 360,
    ]);
  });

  it('keeps a tall route out of the padding', () => {
    const path = [
      {latitude: -29, longitude: -51},
      {latitude: -31, longitude: -51},
    ];

    const camera = createFitCamera(getBounds(path), SIZE, {top: 100, bottom: 600});

    expect(path.map(position => Math.round(projectToScreen(position, camera, SIZE).y))).toEqual([
      110, 190,
    ]);
  });

  it('limits the zoom for a single position', () => {
    const camera = createFitCamera(getBounds([{latitude: 1, longitude: 1}]), SIZE, {});

    expect(camera.zoom).toBe(16);
  });
});
