import { MAX_MIME_PART_COUNT } from '@intray/rules/incomingMail/limits.js';
import iconv from 'iconv-lite';

// The format is specified in [MS-OXTNEF].
const SIGNATURE = 0x223e9f78;
const ATTRIBUTE_IDS = {
  codePage: 0x9007,
  attachmentStart: 0x9002,
  attachmentTitle: 0x8010,
  attachmentData: 0x800f,
  attachmentProperties: 0x9005,
};
const PROPERTY_IDS = { data: 0x3701, longFileName: 0x3707, contentId: 0x3712 };
const FIRST_NAMED_PROPERTY_ID = 0x8000;
const TYPES = { object: 0x0d, string: 0x1e, unicode: 0x1f, guid: 0x48, binary: 0x102 };
const VARIABLE_LENGTH_TYPES = [TYPES.object, TYPES.string, TYPES.unicode, TYPES.binary];
const EIGHT_BYTE_TYPES = [0x05, 0x06, 0x07, 0x14, 0x40];
const MULTIPLE_VALUE_FLAG = 0x1000;
const GUID_BYTES = 16;

/** Returns the files inside an Outlook winmail.dat, as `{name, contentId, bytes}`. */
export function extractTnefFiles(bytes) {
  const files = [];
  let charset = 'cp1252';
  for (const { id, value } of readAttributes(bytes)) {
    const file = files.at(-1);
    if (id === ATTRIBUTE_IDS.codePage) charset = getCharset(value.readUInt32LE());
    else if (id === ATTRIBUTE_IDS.attachmentStart) files.push({});
    else if (id === ATTRIBUTE_IDS.attachmentTitle) file.name ??= decodeString(value, charset);
    else if (id === ATTRIBUTE_IDS.attachmentData) file.bytes = value;
    else if (id === ATTRIBUTE_IDS.attachmentProperties) applyProperties(file, value, charset);
    if (files.length > MAX_MIME_PART_COUNT) throw new RangeError('TNEF file count exceeds limit');
  }
  return files.filter((file) => file.bytes);
}

function applyProperties(file, bytes, charset) {
  for (const { id, type, value } of readProperties(bytes)) {
    const decodeValue = () => decodeString(value, type === TYPES.unicode ? 'utf-16le' : charset);
    if (id === PROPERTY_IDS.longFileName) file.name = decodeValue();
    else if (id === PROPERTY_IDS.contentId) file.contentId = decodeValue();
    else if (id === PROPERTY_IDS.data && type === TYPES.binary) file.bytes = value;
  }
}

function* readAttributes(bytes) {
  const reader = createByteReader(bytes);
  if (reader.readUint32() !== SIGNATURE) throw new TypeError('TNEF signature is missing');
  reader.readBytes(2); // Legacy key
  // Some senders append a line break after the last attribute.
  while (reader.getRemainingByteCount() > 2) {
    reader.readBytes(1); // Level
    const id = reader.readUint32() & 0xffff;
    yield { id, value: reader.readBytes(reader.readUint32()) };
    reader.readBytes(2); // Checksum
  }
}

function* readProperties(bytes) {
  const reader = createByteReader(bytes);
  for (let propertyCount = reader.readUint32(); propertyCount > 0; propertyCount -= 1) {
    const tag = reader.readUint32();
    const id = tag >>> 16;
    const type = tag & 0xffff & ~MULTIPLE_VALUE_FLAG;
    if (id >= FIRST_NAMED_PROPERTY_ID) skipPropertyName(reader);
    const hasValueCount = tag & MULTIPLE_VALUE_FLAG || VARIABLE_LENGTH_TYPES.includes(type);
    for (
      let valueCount = hasValueCount ? reader.readUint32() : 1;
      valueCount > 0;
      valueCount -= 1
    ) {
      yield { id, type, value: readPropertyValue(reader, type) };
    }
  }
}

function skipPropertyName(reader) {
  reader.readBytes(GUID_BYTES);
  const isStringName = reader.readUint32() === 1;
  reader.readPaddedBytes(isStringName ? reader.readUint32() : 4);
}

function readPropertyValue(reader, type) {
  if (VARIABLE_LENGTH_TYPES.includes(type)) return reader.readPaddedBytes(reader.readUint32());
  if (type === TYPES.guid) return reader.readBytes(GUID_BYTES);
  return reader.readBytes(EIGHT_BYTE_TYPES.includes(type) ? 8 : 4);
}

function createByteReader(bytes) {
  let offset = 0;

  function readBytes(length) {
    if (offset + length > bytes.length) throw new RangeError(`TNEF ends before offset ${offset}`);
    const value = Buffer.from(bytes.buffer, bytes.byteOffset + offset, length);
    offset += length;
    return value;
  }

  return {
    readBytes,
    readPaddedBytes: (length) => readBytes(Math.ceil(length / 4) * 4).subarray(0, length),
    readUint32: () => readBytes(4).readUInt32LE(),
    getRemainingByteCount: () => bytes.length - offset,
  };
}

const getCharset = (codePage) => (codePage === 65001 ? 'utf-8' : `cp${codePage}`);

const decodeString = (bytes, charset) => iconv.decode(bytes, charset).split('\0', 1)[0];
