const KB = 1024;
const MB = 1024 * KB;

export const limits = {
  templateFields: 1_000,
  nameCharacters: 200,
  labelCharacters: 1_000,
  textCharacters: 20_000,
  recordBytes: 512 * KB,
  attendees: 500,
  dayworkLines: 500,
  recordPhotos: 100,
  defectPhotos: 10,
  photoMarks: 20,
  noteCharacters: 2_000,
  scoreWeight: 100,
  validDays: 730,
  listItems: 200,
  listBytes: 4 * MB,
  requestValues: 400_000,
  mediaBytes: 10 * MB,
  photoLongEdgePx: 1_600,
  documentBytes: 250 * MB,
  importBytes: 20 * MB,
  importRows: 50_000,
  importColumns: 200,
  templateImportRows: 5_000,
  importedTemplateBytes: 1 * MB,
  auditPackItems: 20_000,
  workbookCells: 1_000_000,
  workbookCharacters: 30_000_000,
  receiptsPerPull: 50,
  pullPageItems: 1_000,
  heldWrites: 10_000,
  keptCopiesDays: 30,
  keptCopiesBytes: 500 * MB,
  passwordMinCharacters: 10,
  passwordMaxCharacters: 256,
} as const;

export const megabytes = (bytes: number) => `${bytes / MB} MB`;
export const kilobytes = (bytes: number) => `${bytes / KB} kB`;
