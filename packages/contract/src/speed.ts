export const MIN_SPEED = 0.5;
export const MAX_SPEED = 3;
export const SPEED_STEP = 0.01;
export const NORMAL_SPEED = 1;

/** Clamps to 0.50–3.00 and rounds to 0.01. */
export function clampSpeed(speed: number): number {
  const bounded = Math.min(MAX_SPEED, Math.max(MIN_SPEED, speed));
  // Shifting the exponent in text keeps 1.005 from rounding down, as 1.005 * 100 would.
  return Math.round(Number(`${bounded}e2`)) / 100;
}

// The zeros of the Arabic, Persian and Devanagari keypads.
const keypadZeros = [0x660, 0x6f0, 0x966];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = keypadZeros.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? digit : String(code - zero);
}

/** The number in a typed speed such as "1,37" or "1.37x", before clamping. */
export function readTypedSpeed(typed: string): number | undefined {
  const plain = typed
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[,٫。]/, '.')
    .trim();
  const digits = /^(?:[x×]\s*)?([+-]?(?:\d+(?:\.\d*)?|\.\d+))\s*[x×]?$/i.exec(plain)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** A typed speed, clamped and rounded; undefined when the text is not a number. */
export function parseSpeed(typed: string): number | undefined {
  const speed = readTypedSpeed(typed);
  return speed === undefined ? undefined : clampSpeed(speed);
}

export function formatSpeed(speed: number): string {
  return `${speed.toFixed(2)}x`;
}
