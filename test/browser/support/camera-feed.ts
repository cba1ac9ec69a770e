import sharp from 'sharp';

/** A picture as a Y4M film of 5 frames a second. Chromium would decode and draw a JPEG 30 times a second. */
export async function filmOf(picture: Buffer) {
  const size = await sharp(picture).metadata();
  const width = size.width - (size.width % 2);
  const height = size.height - (size.height % 2);

  async function plane(
    shrink: number,
    [r, g, b]: [number, number, number],
    offset: number,
  ) {
    const rgb = await sharp(picture)
      .resize(width / shrink, height / shrink)
      .toColourspace('srgb')
      .raw()
      .toBuffer();
    return new Uint8Array(rgb.length / 3).map(
      (_, n) =>
        offset +
        r * (rgb[3 * n] ?? 0) +
        g * (rgb[3 * n + 1] ?? 0) +
        b * (rgb[3 * n + 2] ?? 0),
    );
  }

  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420\nFRAME\n`),
    // Y, Cb and Cr, as in BT.601.
    await plane(1, [0.257, 0.504, 0.098], 16),
    await plane(2, [-0.148, -0.291, 0.439], 128),
    await plane(2, [0.439, -0.368, -0.071], 128),
  ]);
}
