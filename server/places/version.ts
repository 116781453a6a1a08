/** Raise it whenever what the index files hold changes, so that they are built again. */
export const PLACE_INDEX_VERSION = 4;
