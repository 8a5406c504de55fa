import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const PACKS_DIRECTORY = path.join(BUILD_DIRECTORY, 'packs');
/** Generated modules and assets that the app imports. */
export const APP_BUILD_DIRECTORY = path.join(BUILD_DIRECTORY, 'app');
export const RASTER_CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'raster-cache');
