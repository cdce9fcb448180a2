/** Every file in these directories belongs to a row of `video_segments` or `day_photos`. */
export const SEGMENT_DIRECTORY = 'segments';

export const PHOTO_DIRECTORY = 'photos';
