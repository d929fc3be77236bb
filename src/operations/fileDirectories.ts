/** The FileStore directory with one subdirectory per reel. */
export const REEL_DIRECTORY = 'reels';

/** The FileStore directory of the list exports. */
export const EXPORT_DIRECTORY = 'exports';
