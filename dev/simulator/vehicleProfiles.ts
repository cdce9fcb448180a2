import type {VehicleType} from '@dashcam/core/vehicleType';

import type {Course} from './Course';
import {createSailingCourse, createStreetCourse, createThermalCourse} from './courses';

export type Terrain = 'road' | 'water' | 'sky';

interface VehicleProfile {
  terrain: Terrain;
  cruiseSpeedKmh: number;
  /** Standard deviation of each accelerometer axis while moving. */
  vibrationG: number;
  createCourse: () => Course;
}

export const VEHICLE_PROFILES: Record<VehicleType, VehicleProfile> = {
  car: {
    terrain: 'road',
    cruiseSpeedKmh: 55,
    vibrationG: 0.02,
    createCourse: () => createStreetCourse('city'),
  },
  motorcycle: {
    terrain: 'road',
    cruiseSpeedKmh: 65,
    vibrationG: 0.05,
    createCourse: () => createStreetCourse('city'),
  },
  truck: {
    terrain: 'road',
    cruiseSpeedKmh: 70,
    vibrationG: 0.03,
    createCourse: () => createStreetCourse('expressway'),
  },
  bicycle: {
    terrain: 'road',
    cruiseSpeedKmh: 24,
    vibrationG: 0.06,
    createCourse: () => createStreetCourse('neighborhood'),
  },
  boat: {terrain: 'water', cruiseSpeedKmh: 16, vibrationG: 0.02, createCourse: createSailingCourse},
  flight: {terrain: 'sky', cruiseSpeedKmh: 38, vibrationG: 0.02, createCourse: createThermalCourse},
};
