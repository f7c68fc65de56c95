import type {Entitlement} from '~/api/schema';

/** A verified entitlement holds until `expiresAt`, also without a connection. */
export function isProEntitlement(
  entitlement: Entitlement | null | undefined,
  now: Date = new Date(),
): boolean {
  return !!entitlement?.pro && new Date(entitlement.expiresAt) > now;
}
