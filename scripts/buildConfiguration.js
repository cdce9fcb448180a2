const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {parseEnv} = require('node:util');

const ENVIRONMENT_FILE = join(__dirname, '..', '.env');

const DEFAULTS = {
  DASHCAM_MAP_TILEJSON_URL: 'https://tiles.openfreemap.org/planet',
  DASHCAM_MAP_GLYPHS_URL: 'https://tiles.openfreemap.org/fonts/{fontstack}/{range}.pbf',
  DASHCAM_MAP_FONT_NAME: 'Noto Sans Regular',
  DASHCAM_MAP_ATTRIBUTION: 'OpenFreeMap © OpenMapTiles © OpenStreetMap',
};

const DEBUG_DEFAULTS = {DASHCAM_SERVER_URL: 'http://localhost:3000'};

/** Returns the `DASHCAM_*` variables of the process, over those of the optional `.env` file. */
function readBuildVariables() {
  const fileVariables = existsSync(ENVIRONMENT_FILE)
    ? parseEnv(readFileSync(ENVIRONMENT_FILE, 'utf8'))
    : {};
  const entries = Object.entries({...fileVariables, ...process.env});
  return Object.fromEntries(entries.filter(([name]) => name.startsWith('DASHCAM_')));
}

/** Returns the addresses that are compiled into the phone app. A release accepts only HTTPS. */
function createBuildConfiguration(variables, isRelease) {
  const defaults = isRelease ? DEFAULTS : {...DEFAULTS, ...DEBUG_DEFAULTS};
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];

  function getValue(name) {
    const value = variables[name]?.trim() || defaults[name];
    if (value === undefined) {
      throw new Error(`${name} is required for a release build: set it in the environment or .env`);
    }
    return value;
  }

  function getUrl(name) {
    const value = getValue(name);
    if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
      throw new Error(`${name} (${value}) must be a URL with protocol ${protocols.join(' or ')}`);
    }
    return value;
  }

  const serverUrl = new URL(getUrl('DASHCAM_SERVER_URL'));
  if (serverUrl.href !== `${serverUrl.origin}/`) {
    throw new Error(`DASHCAM_SERVER_URL (${serverUrl.href}) must be an origin, without a path`);
  }
  return {
    serverUrl: serverUrl.origin,
    mapTileSource: {
      tileJsonUrl: getUrl('DASHCAM_MAP_TILEJSON_URL'),
      glyphsUrl: getUrl('DASHCAM_MAP_GLYPHS_URL'),
      fontName: getValue('DASHCAM_MAP_FONT_NAME'),
      attribution: getValue('DASHCAM_MAP_ATTRIBUTION'),
    },
  };
}

module.exports = {createBuildConfiguration, readBuildVariables};
