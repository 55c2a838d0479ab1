import table from './pins.json';

export interface Fingerprint {
  size: number;
  /** Such as "sha256:8fbe…". Piper's index gives MD5, and the hub gives a small file's Git object id. */
  digest: string;
}

/** By repository and path, a file's size and digest. No other file is ever loaded, whatever the hub comes to serve. */
export type Pins = Record<string, Record<string, string>>;

export const cataloguePins: Pins = table;

export function pinsOf(pins: Pins, repository: string): Map<string, Fingerprint> {
  return new Map(
    Object.entries(pins[repository] ?? {}).map(([path, pin]) => {
      const [size, digest = ''] = pin.split(' ');
      return [path, { size: Number(size), digest }];
    }),
  );
}
