import fc from 'fast-check';
import {findPhotoRefusal, formatPhotoUri, parsePhotoId} from '../index.js';

const MAX_BYTE_COUNT = 5 * 1024 * 1024;

test('parsePhotoId inverts formatPhotoUri', () => {
    fc.assert(fc.property(fc.uuid(), (photoId) => expect(parsePhotoId(formatPhotoUri(photoId))).toBe(photoId)));
});

test.each([null, 7, '/photos/../me', 'file:///photos/a.jpg', `https://example.com/photos/${'0'.repeat(36)}`])(
    'parsePhotoId returns null for %j',
    (photoUri) => {
        expect(parsePhotoId(photoUri)).toBeNull();
    },
);

test.each([
    ['image/jpeg', MAX_BYTE_COUNT, null],
    ['image/png', MAX_BYTE_COUNT + 1, 'tooLarge'],
    ['image/gif', 100, 'unsupportedType'],
])('findPhotoRefusal for %s of %i bytes is %s', (mimeType, byteCount, expectedRefusal) => {
    expect(findPhotoRefusal({mimeType, byteCount})).toBe(expectedRefusal);
});
