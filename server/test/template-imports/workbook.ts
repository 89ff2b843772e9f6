import writeWorkbook from 'write-excel-file/node';

/** Each sheet is text, with a row on each line and ¦ between cells. ↵ breaks a line in a cell. */
export const workbookOf = (sheets: Record<string, string>) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, text]) => ({
      sheet,
      data: text
        .split('\n')
        .map((line) => line.split('¦').map((cell) => cell.trim().replaceAll('↵', '\n') || null)),
    })),
  ).toBuffer();
