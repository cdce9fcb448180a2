import type {Route} from '@dashcam/core/tracks/route';

type VertexTuple = [
  timestamp: number,
  latitude: number,
  longitude: number,
  altitudeM: number | null,
  speedMps: number | null,
  distanceM: number,
  isAfterGap: number,
];

/** JSON, because the engine's native parser reads it faster than any decoder written here. */
export function serializeRoute(route: Route): string {
  const tuples = route.map((vertex): VertexTuple => [
    vertex.timestamp,
    vertex.latitude,
    vertex.longitude,
    vertex.altitudeM,
    vertex.speedMps === null ? null : Math.round(vertex.speedMps * 10) / 10,
    Math.round(vertex.distanceM),
    Number(vertex.isAfterGap),
  ]);
  return JSON.stringify(tuples);
}

export function parseRoute(json: string): Route {
  return (JSON.parse(json) as VertexTuple[]).map(tuple => ({
    timestamp: tuple[0],
    latitude: tuple[1],
    longitude: tuple[2],
    altitudeM: tuple[3],
    speedMps: tuple[4],
    distanceM: tuple[5],
    isAfterGap: tuple[6] === 1,
  }));
}
