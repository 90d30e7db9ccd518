export function useMembershipSync(): void {}
