/** `road` is the phone's rear lens and `cabin` its selfie lens. */
export const CAMERA_ROLES = ['road', 'cabin'] as const;

export type CameraRole = (typeof CAMERA_ROLES)[number];
