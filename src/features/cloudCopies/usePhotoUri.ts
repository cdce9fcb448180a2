import {useCallback} from 'react';

import {useServices} from '../../app/servicesContext';
import {useQuery} from '../../app/useQuery';
import type {DayPhoto} from '../recording/entities';

export type PhotoFile = Pick<DayPhoto, 'id' | 'localPath'>;

/**
 * The photo's local file, else a signed URL of its cloud copy, which is fetched again on
 * reconnection. `uri` is `null` while that loads, and when it cannot be had.
 */
export function usePhotoUri(photo: PhotoFile | null): {uri: string | null; isLoading: boolean} {
  const {api, network, platform} = useServices();
  const cloudPhotoId = photo?.localPath === null ? photo.id : null;
  const query = useQuery(
    useCallback(
      async () =>
        cloudPhotoId !== null && network.isOnline ? api.fetchMediaUrl('photo', cloudPhotoId) : null,
      [api, network, cloudPhotoId],
    ),
  );
  if (photo?.localPath) {
    return {uri: platform.fileSystem.getUri(photo.localPath), isLoading: false};
  }
  return {
    uri: query.status === 'loaded' ? query.value : null,
    isLoading: query.status === 'loading',
  };
}
