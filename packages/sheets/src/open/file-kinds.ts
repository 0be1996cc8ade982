const startsWith = (signature: number[]) => (bytes: Uint8Array) =>
  signature.every((byte, at) => bytes[at] === byte);

/** An .xlsx file and a records package are both of this kind. */
export const isZip = startsWith([0x50, 0x4b, 0x03, 0x04]);

/** An .xls file and a workbook with a password are both of this kind. */
export const isCompoundFile = startsWith([0xd0, 0xcf, 0x11, 0xe0]);

export const NOT_A_SPREADSHEET = 'This is not a spreadsheet. Choose an .xlsx, CSV or TSV file.';
