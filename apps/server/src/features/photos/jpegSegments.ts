// The markers are those of ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
/** A baseline frame header, Huffman tables, quantisation tables and the restart interval. */
const CODING_MARKERS = [0xc0, 0xc4, 0xdb, 0xdd];
const COMMENT = 0xfe;
/** This application segment sets the colour transform, so it cannot be removed. */
const ADOBE = 0xee;
const MAX_SEGMENT_COUNT = 64;

function isMetadataMarker(marker: number): boolean {
  return marker === COMMENT || (marker >= 0xe0 && marker <= 0xef && marker !== ADOBE);
}

/** Returns the offset of the first marker that is no stuffed byte or restart marker, or -1. */
function findScanEnd(jpeg: Buffer, startOffset: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  for (; offset !== -1; offset = jpeg.indexOf(MARKER_PREFIX, offset + 2)) {
    const marker = jpeg[offset + 1] ?? 0;
    if (marker !== 0 && (marker < 0xd0 || marker > 0xd7)) break;
  }
  return offset;
}

/**
 * Returns `jpeg` without its metadata segments and without any bytes after the image. Returns `null`
 * unless it is a whole baseline JPEG with one scan. The result is a view of `jpeg`, whose header is
 * overwritten: each copy of a photo brings the next full garbage collection nearer.
 */
export function removeJpegMetadata(jpeg: Buffer): Buffer | null {
  let offset = 2;
  const keptParts = [jpeg.subarray(0, offset)];

  for (let segmentIndex = 0; segmentIndex < MAX_SEGMENT_COUNT; segmentIndex++) {
    if (offset + 4 > jpeg.length || jpeg[offset] !== MARKER_PREFIX) return null;
    const marker = jpeg.readUInt8(offset + 1);
    const endOffset = offset + 2 + jpeg.readUInt16BE(offset + 2);

    if (marker === START_OF_SCAN) {
      const scanEndOffset = findScanEnd(jpeg, endOffset);
      if (scanEndOffset === -1 || jpeg[scanEndOffset + 1] !== END_OF_IMAGE) return null;
      const header = Buffer.concat(keptParts);
      header.copy(jpeg, offset - header.length);
      return jpeg.subarray(offset - header.length, scanEndOffset + 2);
    }
    if (CODING_MARKERS.includes(marker)) keptParts.push(jpeg.subarray(offset, endOffset));
    else if (!isMetadataMarker(marker)) return null;
    offset = endOffset;
  }
  return null;
}
