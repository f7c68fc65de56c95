import {v4} from 'uuid';

/** A record id, not a secret: Hermes has no `crypto`, so the bytes come from `Math.random`. */
export function createUuid(): string {
  return v4({random: Uint8Array.from({length: 16}, () => Math.random() * 256)});
}
