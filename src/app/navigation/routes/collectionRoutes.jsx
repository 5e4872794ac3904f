export const COLLECTION_ROUTES = {};
