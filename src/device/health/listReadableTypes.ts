import type * as HealthConnect from 'react-native-health-connect';

/** Lists the Health Connect record types with read access. A read of any other is rejected. */
export async function listReadableTypes(
  healthConnect: Pick<typeof HealthConnect, 'getGrantedPermissions'>,
): Promise<string[]> {
  const permissions = await healthConnect.getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'read')
    .map(({ recordType }) => recordType);
}
