/** Splits a row into its trimmed `|`-separated cells. */
export const parseCells = (row: string): string[] => row.split('|').map((cell) => cell.trim());

/** Splits a block of text into rows of cells. */
export const parseRows = (block = ''): string[][] =>
  block
    .split('\n')
    .filter((row) => row.trim() !== '')
    .map(parseCells);
