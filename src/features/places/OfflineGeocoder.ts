import {getDistanceM} from '@dashcam/core/tracks/geodesy';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';

import cityTable from './cityTable.json';
import type {Geocoder} from './geocoder';

const MAX_DISTANCE_M = 50_000;
/** More than `MAX_DISTANCE_M` in latitude, and at most half a band, so two bands cover it. */
const SEARCH_RADIUS_DEG = 0.5;

/** One string for each whole degree of latitude, with a `name|latitude|longitude` line per city. */
const BANDS: Partial<Record<string, string>> = cityTable;

interface City extends Coordinates {
  name: string;
}

/** Finds the nearest city in the bundled GeoNames table, parsing each band on its first use. */
export class OfflineGeocoder implements Geocoder {
  private readonly citiesByBand = new Map<number, City[]>();

  lookup(latitude: number, longitude: number): string | null {
    let nearestName: string | null = null;
    let nearestDistanceM = MAX_DISTANCE_M;
    const southBand = Math.floor(latitude - SEARCH_RADIUS_DEG);
    for (const city of [...this.getCities(southBand), ...this.getCities(southBand + 1)]) {
      const distanceM = getDistanceM({latitude, longitude}, city);
      if (distanceM <= nearestDistanceM) {
        nearestName = city.name;
        nearestDistanceM = distanceM;
      }
    }
    return nearestName;
  }

  private getCities(band: number): City[] {
    const cities = this.citiesByBand.get(band) ?? BANDS[band]?.split('\n').map(parseCity) ?? [];
    this.citiesByBand.set(band, cities);
    return cities;
  }
}

function parseCity(line: string): City {
  const [name = '', latitude, longitude] = line.split('|');
  return {name, latitude: Number(latitude), longitude: Number(longitude)};
}
