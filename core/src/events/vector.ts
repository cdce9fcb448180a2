export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The length of the part of `vector` that is perpendicular to `axis`; 0 for a zero `axis`. */
export function getPerpendicularLength(vector: Vector, axis: Vector): number {
  return getLength(vector) * Math.sin(getAngleRad(vector, axis));
}

/** 0 when either vector is zero. */
export function getAngleRad(first: Vector, second: Vector): number {
  const crossProduct = {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
  const dotProduct = first.x * second.x + first.y * second.y + first.z * second.z;
  const crossLength = getLength(crossProduct);
  // A zero vector can give a dot product of -0, for which `atan2` returns π.
  return crossLength === 0 && dotProduct === 0 ? 0 : Math.atan2(crossLength, dotProduct);
}

function getLength({x, y, z}: Vector): number {
  return Math.hypot(x, y, z);
}
