import { Readable } from 'node:stream';

export const mapConcurrently = (items, concurrency, mapItem) =>
  Readable.from(items).map(mapItem, { concurrency }).toArray();
