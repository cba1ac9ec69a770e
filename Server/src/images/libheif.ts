// libheif's C interface, in WebAssembly. The JavaScript one can only decode a whole picture, and tells nothing
// of its colours. Only tiles are freed, because the process ends with the file.
import libheif from 'libheif-js/wasm-bundle.js';

const COLORSPACE_RGB = 1;
const CHROMA_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;
const PROPERTY_MIRROR = Buffer.from('imir').readUInt32BE();
const PROPERTY_TURN = Buffer.from('irot').readUInt32BE();
const MOST_EDITS = 8;

/** RGBA, which lasts until the next tile is asked for. At the picture's edges, a tile reaches beyond it. */
export interface Tile {
  left: number;
  top: number;
  width: number;
  height: number;
  /** A row of the data may be longer than the tile is wide. */
  rowBytes: number;
  data: Buffer;
}

/** A step from the stored picture to the one that is shown. A crop keeps the part between these shares of each side. */
export type Edit =
  | { kind: 'turn'; clockwise: number }
  | { kind: 'mirror'; sideways: boolean }
  | { kind: 'crop'; left: number; top: number; right: number; bottom: number };

export interface HeicPicture {
  /** As stored. */
  width: number;
  height: number;
  /** A file states its colours by an ICC profile, or by the number that H.273 gives its primaries. */
  icc: Buffer | null;
  primaries: number | null;
  tiles: Iterable<Tile>;
  edits: Edit[];
}

/** Memory moves as it grows, so a view is good only until the next call. */
const bytesAt = (address: number, length: number): Buffer =>
  Buffer.from(libheif.HEAPU8.buffer, address, length);
const wordAt = (address: number, index = 0): number =>
  bytesAt(address + 4 * index, 4).readUInt32LE();

// Two buffers in libheif's memory: each call writes its status to `error`, and its output to `result`.
const error = libheif._malloc(12);
const result = libheif._malloc(256);

/** Throws if the last call failed, and otherwise gives the first 32 bits of its output. */
function outcome(): number {
  if (wordAt(error)) throw new Error(`libheif error ${wordAt(error)}`);
  return wordAt(result);
}

function readPixels(image: number): Omit<Tile, 'left' | 'top'> {
  const width = libheif._heif_image_get_primary_width(image);
  const height = libheif._heif_image_get_primary_height(image);
  const plane = libheif._heif_image_get_plane_readonly(
    image,
    CHANNEL_INTERLEAVED,
    result,
  );
  const rowBytes = wordAt(result);
  return { width, height, rowBytes, data: bytesAt(plane, rowBytes * height) };
}

/** As stored: libheif 1.23 can turn and mirror tiles itself, but then gives wrong places for them. */
function* tilesOf(handle: number): Generator<Tile> {
  const options = libheif._heif_decoding_options_alloc();
  // Its second byte is ignore_transformations.
  bytesAt(options, 2).writeUInt8(1, 1);
  const asRgba = [
    error,
    handle,
    result,
    COLORSPACE_RGB,
    CHROMA_RGBA,
    options,
  ] as const;

  libheif._heif_image_handle_get_image_tiling(error, handle, 0, result);
  outcome();
  const [columns, rows] = [wordAt(result, 1), wordAt(result, 2)];
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      if (columns * rows === 1) libheif._heif_decode_image(...asRgba);
      else libheif._heif_image_handle_decode_image_tile(...asRgba, column, row);
      const image = outcome();
      const tile = readPixels(image);
      yield { ...tile, left: column * tile.width, top: row * tile.height };
      libheif._heif_image_release(image);
    }
  }
}

function editsOf(
  context: number,
  handle: number,
  width: number,
  height: number,
): Edit[] {
  const item = [
    context,
    libheif._heif_image_handle_get_item_id(handle),
  ] as const;
  const count = libheif._heif_item_get_transformation_properties(
    ...item,
    result,
    MOST_EDITS,
  );
  const ids = Array.from({ length: count }, (_, at) => wordAt(result, at));

  return ids.map((id): Edit => {
    const type = libheif._heif_item_get_property_type(...item, id);
    if (type === PROPERTY_MIRROR) {
      const axis = libheif._heif_item_get_property_transform_mirror(
        ...item,
        id,
      );
      return { kind: 'mirror', sideways: axis === 1 };
    }
    if (type === PROPERTY_TURN) {
      const degrees = libheif._heif_item_get_property_transform_rotation_ccw(
        ...item,
        id,
      );
      if (degrees % 180) [width, height] = [height, width];
      return { kind: 'turn', clockwise: -degrees };
    }
    const borders = [result, result + 4, result + 8, result + 12] as const;
    libheif._heif_item_get_property_transform_crop_borders(
      ...item,
      id,
      width,
      height,
      ...borders,
    );
    return {
      kind: 'crop',
      left: wordAt(result, 0) / width,
      top: wordAt(result, 1) / height,
      right: 1 - wordAt(result, 2) / width,
      bottom: 1 - wordAt(result, 3) / height,
    };
  });
}

function iccOf(handle: number): Buffer | null {
  const length = libheif._heif_image_handle_get_raw_color_profile_size(handle);
  if (length === 0) return null;
  const address = libheif._malloc(length);
  libheif._heif_image_handle_get_raw_color_profile(error, handle, address);
  return Buffer.from(bytesAt(address, length));
}

function primariesOf(handle: number): number | null {
  libheif._heif_image_handle_get_nclx_color_profile(error, handle, result);
  return wordAt(error) ? null : wordAt(wordAt(result), 1);
}

/** The file's main picture. Throws, now or at a tile, if it cannot be decoded. */
export function openHeic(file: Uint8Array): HeicPicture {
  const address = libheif._malloc(file.length);
  bytesAt(address, file.length).set(file);
  const context = libheif._heif_context_alloc();
  libheif._heif_context_read_from_memory_without_copy(
    error,
    context,
    address,
    file.length,
    0,
  );
  outcome();
  libheif._heif_context_get_primary_image_handle(error, context, result);
  const handle = outcome();
  const width = libheif._heif_image_handle_get_ispe_width(handle);
  const height = libheif._heif_image_handle_get_ispe_height(handle);
  return {
    width,
    height,
    icc: iccOf(handle),
    primaries: primariesOf(handle),
    tiles: tilesOf(handle),
    edits: editsOf(context, handle, width, height),
  };
}
