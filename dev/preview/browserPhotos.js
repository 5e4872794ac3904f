import {createPickedPhoto} from '../photos.fake';
import {chooseFile} from './browserDevice';

const MAX_SIDE_LENGTH = 1280;

async function resizeImage(file) {
    const image = await createImageBitmap(file);
    const scale = Math.min(1, MAX_SIDE_LENGTH / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
}

/**
 * Picks a photo in the browser's file dialog and resizes it, as a phone's picker does.
 * A file that the browser cannot decode is passed on unchanged.
 *
 * @returns {Promise<import('core/ports/photos').PhotoPickResult>}
 */
export async function choosePhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
        return {outcome: 'cancelled'};
    }
    const blob = await resizeImage(file).catch(() => file);
    return createPickedPhoto(new Uint8Array(await blob.arrayBuffer()), blob.type);
}
