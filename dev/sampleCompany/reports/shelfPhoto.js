import { crc32, deflateSync } from 'node:zlib';

const WIDTH = 720;
const HEIGHT = 480;
const SHELF_COUNT = 3;
const BAGS_PER_SHELF = 6;
const BAG_COLORS = ['2f4f46', 'b4532a', '27364f', 'c9973f'];
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// A row starts with its PNG filter type, 0, followed by three bytes a pixel.
const ROW_BYTES = 1 + WIDTH * 3;

/** Returns a PNG of coffee bags on shop shelves. */
export function drawShelfPhoto() {
  const pixels = Buffer.alloc(ROW_BYTES * HEIGHT);
  function fillRectangle(left, top, width, height, color) {
    for (let row = top; row < top + height; row += 1) {
      const start = row * ROW_BYTES + 1 + left * 3;
      pixels.fill(color, start, start + width * 3, 'hex');
    }
  }

  fillRectangle(0, 0, WIDTH, HEIGHT, 'ece2d2');
  for (let shelf = 0; shelf < SHELF_COUNT; shelf += 1) {
    const shelfTop = 140 + shelf * 152;
    fillRectangle(0, shelfTop, WIDTH, 14, '96683f');
    fillRectangle(0, shelfTop + 14, WIDTH, 8, 'd3c6b1');
    for (let bag = 0; bag < BAGS_PER_SHELF; bag += 1) {
      const left = 42 + bag * 112;
      const color = BAG_COLORS[(shelf + Math.floor(bag / 2)) % BAG_COLORS.length];
      fillRectangle(left + 4, shelfTop - 112, 68, 12, '3b2f29');
      fillRectangle(left, shelfTop - 100, 76, 100, color);
      fillRectangle(left + 12, shelfTop - 72, 52, 48, 'faf6ee');
      fillRectangle(left + 20, shelfTop - 60, 36, 8, color);
      fillRectangle(left + 20, shelfTop - 44, 24, 4, '9a8f80');
    }
  }
  return encodePng(pixels);
}

function encodePng(pixels) {
  const eightBitRgb = Buffer.from([8, 2, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(WIDTH), encodeUint32(HEIGHT), eightBitRgb])),
    encodeChunk('IDAT', deflateSync(pixels)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

function encodeChunk(type, data) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
