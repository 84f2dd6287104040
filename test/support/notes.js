import { randomInt } from 'node:crypto';

/** `createRandomPin` never returns this. */
export const WRONG_PIN = '000000';

export const createRandomPin = () => String(randomInt(100_000, 1_000_000));

/** Resolves to the member's new PIN. */
export async function setRandomPin(member) {
  const pin = createRandomPin();
  await member.put('/notes/pin', { password: member.password, pin });
  return pin;
}
