import {wrapLongitude} from './geodesy';
import type {TrackPoint} from './trackPoint';
import {isSignalGap, measureStep} from './trackStep';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Control characters, lone surrogates and noncharacters, which XML 1.0 cannot hold even escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/**
 * Formats one track as GPX 1.1, piece by piece: concatenate `formatHeader`, any number of
 * `formatPoints` and `formatFooter`. A signal gap starts a new segment. Speed and heading use
 * Garmin's TrackPointExtension, since GPX 1.1 has no elements for them.
 */
export class GpxWriter {
  private previousPoint: TrackPoint | null = null;

  formatHeader(trackName: string): string {
    return (
      '<?xml version="1.0" encoding="UTF-8"?>\n' +
      '<gpx version="1.1" creator="Dashcam GPS" xmlns="http://www.topografix.com/GPX/1/1"' +
      ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2">\n' +
      `<trk>\n<name>${escapeXmlText(trackName)}</name>\n<trkseg>\n`
    );
  }

  formatPoints(points: readonly TrackPoint[]): string {
    let text = '';
    for (const point of points) {
      if (this.previousPoint !== null && isSignalGap(measureStep(this.previousPoint, point))) {
        text += '</trkseg>\n<trkseg>\n';
      }
      text += formatPoint(point);
      this.previousPoint = point;
    }
    return text;
  }

  formatFooter(): string {
    return '</trkseg>\n</trk>\n</gpx>\n';
  }
}

function formatPoint(point: TrackPoint): string {
  // The schema excludes a longitude of 180 and a course of 360, so both wrap after rounding.
  const longitude = wrapLongitude(Number(point.longitude.toFixed(6)));
  const course = point.headingDeg === null ? null : Math.round(point.headingDeg) % 360;
  const motion =
    formatElement('gpxtpx:speed', point.speedMps?.toFixed(1)) +
    formatElement('gpxtpx:course', course?.toString());
  return (
    `<trkpt lat="${point.latitude.toFixed(6)}" lon="${longitude.toFixed(6)}">` +
    formatElement('ele', point.altitudeM?.toFixed(1)) +
    formatElement('time', new Date(point.timestamp).toISOString()) +
    formatElement('extensions', formatElement('gpxtpx:TrackPointExtension', motion)) +
    '</trkpt>\n'
  );
}

/** An element without content is left out. */
function formatElement(name: string, content: string | undefined): string {
  return content ? `<${name}>${content}</${name}>` : '';
}

function escapeXmlText(text: string): string {
  return text
    .replace(NON_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}
