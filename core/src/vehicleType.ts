export const VEHICLE_TYPES = ['car', 'motorcycle', 'truck', 'bicycle', 'boat', 'flight'] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];
