export * from './exampleList.js';
export * from './exportList.js';
export {describeImportError, ListImportError, MAX_INPUT_BYTE_COUNT} from './importError.js';
export * from './importList.js';
export {findListLink} from './link/linkCodec.js';
export {createListLink, MAX_QR_CODE_LENGTH} from './link/listLink.js';
export * from './reading/input.js';
