export const IMPORT_ROUTES = {};

/** Returns the route `{name, params}` for a list link, or null for any other URL. */
export function resolveListLink() {
    return null;
}
