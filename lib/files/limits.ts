const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_SIZE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_SIZE_BYTES = 50 * BYTES_PER_MEGABYTE;
/** Data rows of a sheet, or placemarks of a KML file. */
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 500;

export const LIMIT_MESSAGES = {
  fileSize: 'The file is over the limit of 10 MB. Split it, or remove pictures from it.',
  unpackedSize: 'Unpacked, the file is over the limit of 50 MB. Split it into smaller files.',
  rowCount: 'The file is over the limit of 10,000 rows. Split it into smaller files.',
  sheetRowCount:
    'A sheet is over the limit of 10,000 rows. Split it, or delete the empty rows below its data.',
  placemarkCount: 'The file is over the limit of 10,000 places. Split it into smaller files.',
  columnCount: 'The file is over the limit of 500 columns. Delete those that you don’t need.',
};
