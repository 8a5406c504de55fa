const MEBIBYTE = 1024 * 1024;

export const MAX_INDEX_BYTES = MEBIBYTE;
export const MAX_ARCHIVE_BYTES = 100 * MEBIBYTE;
export const MAX_EXTRACTED_BYTES = 200 * MEBIBYTE;
export const MAX_ENTRY_BYTES = 4 * MEBIBYTE;
export const MAX_ENTRY_COUNT = 5000;
export const MAX_DIRECTORY_COUNT = 100;
/** The characters of JSON that a book's chapters take in the database, each with its own roles, scenes and words. */
export const MAX_STORED_CHAPTERS_LENGTH = 16_000_000;

/** A download fails after this long without a new byte. */
export const STALL_TIMEOUT_MS = 30_000;
