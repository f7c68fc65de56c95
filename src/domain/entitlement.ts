import type {Entitlement} from '~/api/schema';

/** A verified status holds until `expiresAt`, also without a connection. */
export function getEntitlementStatus({
  status,
  expiresAt,
}: Entitlement): Entitlement['status'] {
  return Date.parse(expiresAt) > Date.now() ? status : 'expired';
}

export function isProEntitlement(
  entitlement: Entitlement | null | undefined,
): boolean {
  return !!entitlement && getEntitlementStatus(entitlement) !== 'expired';
}
