const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');
const UNCOMPRESSED_SIZE_OFFSET = 24;

/** A copy of `archiveBytes` whose central directory declares `getDeclaredBytes(trueBytes)` for each entry. */
export function declareEntrySizes(archiveBytes, getDeclaredBytes) {
  const bytes = Buffer.from(archiveBytes);
  let headerOffset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE);
  while (headerOffset >= 0) {
    const sizeOffset = headerOffset + UNCOMPRESSED_SIZE_OFFSET;
    bytes.writeUInt32LE(getDeclaredBytes(bytes.readUInt32LE(sizeOffset)), sizeOffset);
    headerOffset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE, headerOffset + 1);
  }
  return new Uint8Array(bytes);
}

/** Lists the only entry of `archiveBytes` `entryCount` times in a ZIP64 central directory. The entries share their data. */
export function repeatEntry(archiveBytes, entryCount) {
  const bytes = Buffer.from(archiveBytes);
  const directoryOffset = bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  const endRecord = bytes.subarray(-22);
  const header = bytes.subarray(directoryOffset, -endRecord.length);
  const directory = Buffer.alloc(header.length * entryCount, header);

  const zip64EndRecord = Buffer.alloc(56);
  zip64EndRecord.write('PK\x06\x06');
  const valuesByOffset = { 4: 44, 24: entryCount, 32: entryCount, 40: directory.length, 48: directoryOffset };
  for (const [offset, value] of Object.entries(valuesByOffset)) {
    zip64EndRecord.writeUInt32LE(value, Number(offset));
  }
  const zip64Locator = Buffer.alloc(20);
  zip64Locator.write('PK\x06\x07');
  zip64Locator.writeUInt32LE(directoryOffset + directory.length, 8);
  return Buffer.concat([bytes.subarray(0, directoryOffset), directory, zip64EndRecord, zip64Locator, endRecord]);
}
