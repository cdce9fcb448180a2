/** Renders the SVG files of `assets`: the icons of both native projects, and the map's bolt. */
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

import {Resvg} from '@resvg/resvg-js';
import {PNG} from 'pngjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/DashcamGPS/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_LOGO_SIZE_DP = 160;
const PNG_COLOR_TYPE_RGB = 2;

const colorMark = readFileSync('assets/icon.svg', 'utf8');
const monochromeMark = readFileSync('assets/iconMonochrome.svg', 'utf8');

interface IconLayout {
  mark: string;
  /** The mark's size as a fraction of the image's. */
  markScale: number;
  /** Draws the dark tile, with this corner radius as a fraction of the image's size. */
  tileRadius?: number;
}

function renderIcon({mark, markScale, tileRadius}: IconLayout, sizePx: number): Buffer {
  const offset = (1 - markScale) * 512;
  const tile =
    tileRadius === undefined
      ? ''
      : `<linearGradient id="tile" x2="0" y2="1">
           <stop stop-color="#1B2433"/><stop offset="1" stop-color="#0A0D12"/>
         </linearGradient>
         <rect width="1024" height="1024" rx="${tileRadius * 1024}" fill="url(#tile)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    ${tile}<g transform="translate(${offset} ${offset}) scale(${markScale})">${mark}</g></svg>`;
  const options = {fitTo: {mode: 'width', value: sizePx}, font: {loadSystemFonts: false}} as const;
  return new Resvg(svg, options).render().asPng();
}

function writeImage(path: string, image: Buffer): void {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, image);
}

const launchLogo = {mark: colorMark, markScale: 1};

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const writeResource = (type: string, name: string, sizeDp: number, layout: IconLayout): void =>
    writeImage(
      `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      renderIcon(layout, sizeDp * scale),
    );
  writeResource('mipmap', 'ic_launcher', 48, {mark: colorMark, markScale: 0.95, tileRadius: 0.2});
  // Launchers show only the middle two thirds of an adaptive icon's layers.
  writeResource('mipmap', 'ic_launcher_foreground', 108, {mark: colorMark, markScale: 0.62});
  writeResource('mipmap', 'ic_launcher_monochrome', 108, {mark: monochromeMark, markScale: 0.62});
  // expo-location looks this drawable up by name.
  writeResource('drawable', 'notification_icon', 24, {mark: monochromeMark, markScale: 1.2});
  writeResource('drawable', 'launch_logo', LAUNCH_LOGO_SIZE_DP, launchLogo);
}

// The App Store rejects an icon that has an alpha channel.
const appIcon = PNG.sync.read(renderIcon({mark: colorMark, markScale: 1, tileRadius: 0}, 1024));
writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  PNG.sync.write(appIcon, {colorType: PNG_COLOR_TYPE_RGB}),
);
for (const scale of [2, 3]) {
  writeImage(
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderIcon(launchLogo, LAUNCH_LOGO_SIZE_DP * scale),
  );
}

writeImage(
  'assets/images/mapBolt.png',
  new Resvg(readFileSync('assets/mapBolt.svg')).render().asPng(),
);
