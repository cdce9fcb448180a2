import {createBuildConfiguration} from '../../scripts/buildConfiguration';

const SERVER_URL = 'https://dashcam.example';

function createReleaseConfiguration(variables) {
  return createBuildConfiguration({DASHCAM_SERVER_URL: SERVER_URL, ...variables}, true);
}

describe('createBuildConfiguration', () => {
  it.each([undefined, '', ' '])('refuses a release whose server URL is %j', value => {
    expect(() => createReleaseConfiguration({DASHCAM_SERVER_URL: value})).toThrow(
      'DASHCAM_SERVER_URL is required',
    );
  });

  it.each([
    ['DASHCAM_SERVER_URL', 'http://dashcam.example'],
    ['DASHCAM_SERVER_URL', 'dashcam.example'],
    ['DASHCAM_MAP_TILEJSON_URL', 'http://tiles.example/planet'],
    ['DASHCAM_MAP_GLYPHS_URL', 'http://tiles.example/{fontstack}/{range}.pbf'],
  ])('refuses a release whose %s is %s', (name, value) => {
    expect(() => createReleaseConfiguration({[name]: value})).toThrow(
      `${name} (${value}) must be a URL with protocol https:`,
    );
  });

  it('refuses a server URL with a path', () => {
    expect(() => createReleaseConfiguration({DASHCAM_SERVER_URL: `${SERVER_URL}/api`})).toThrow(
      'must be an origin',
    );
  });

  it('normalizes the spaces, letter case and trailing slash of the server URL', () => {
    const actual = createReleaseConfiguration({DASHCAM_SERVER_URL: ' HTTPS://Dashcam.example/ '});

    expect(actual.serverUrl).toBe(SERVER_URL);
  });

  it('accepts an HTTP server in a debug build', () => {
    const actual = createBuildConfiguration({DASHCAM_SERVER_URL: 'http://mac.local:3000'}, false);

    expect(actual.serverUrl).toBe('http://mac.local:3000');
  });

  it('takes the map from OpenFreeMap by default', () => {
    expect(createReleaseConfiguration({}).mapTileSource).toMatchObject({
      tileJsonUrl: 'https://tiles.openfreemap.org/planet',
      glyphsUrl: 'https://tiles.openfreemap.org/fonts/{fontstack}/{range}.pbf',
    });
  });
});
