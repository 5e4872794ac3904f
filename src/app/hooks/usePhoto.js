import {skipToken, useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {parsePhotoId} from 'core/collection';
import {useRecordStore} from './useRecords';
import {useServices} from './useServices';

/**
 * Returns the address of a photo's file. A failed download is retried for as long as the component is mounted,
 * because a record can arrive before the device that took its photo has uploaded it.
 *
 * @param {string | null} photoUri
 * @returns {string | null} Null without a photo, and until the device has its file.
 */
export function usePhotoFileUri(photoUri) {
    const {photos} = useServices();
    const {namespace} = useRecordStore();
    const photoId = parsePhotoId(photoUri);
    const {data: fileUri = null} = useQuery({
        queryKey: ['photo', namespace, photoId],
        queryFn: photoId ? () => photos.loadPhoto(photoId) : skipToken,
        retry: true,
        // The file is removed once nothing references it, so its address is not kept.
        gcTime: 0,
    });
    return fileUri;
}

/**
 * Returns the reason for which the server refused a photo's upload.
 *
 * @param {string | null} photoUri
 * @returns {import('core/collection/photos').PhotoRefusal | null}
 */
export function usePhotoRefusal(photoUri) {
    const {subscribe, getValue} = useServices().photos.outcomesById;
    const outcome = useSyncExternalStore(subscribe, () => getValue().get(parsePhotoId(photoUri)));
    return outcome && outcome !== 'onServer' ? outcome : null;
}
