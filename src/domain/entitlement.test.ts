import {
  applyStoreEntitlement,
  getMembershipStatus,
  isMembershipActive,
  type Entitlement,
} from "./entitlement";

const NOW = "2027-01-11T12:00:00.000Z";

function buildEntitlement(overrides: Partial<Entitlement>): Entitlement {
  return { isMember: true, productId: "monthly", expiresAt: NOW, lastCheckedAt: NOW, ...overrides };
}

test.each([
  ["2027-02-04T12:00:00.000Z", true],
  ["2027-02-04T12:00:00.001Z", false],
])("at %s, a membership that expired on 1 February at noon is active: %s", (now, expected) => {
  const entitlement = buildEntitlement({ expiresAt: "2027-02-01T12:00:00.000Z" });

  expect(isMembershipActive(entitlement, new Date(now))).toBe(expected);
});

test.each([
  ["no expiry", null],
  ["a past expiry", "2027-01-01T00:00:00.000Z"],
])("stores the time of the check as expiresAt when the store reports %s", (_name, expiresAt) => {
  const response = { status: "subscribed", productId: "monthly", expiresAt } as const;

  expect(applyStoreEntitlement(null, response, NOW)).toMatchObject({ expiresAt: NOW });
});

test("grants nothing for a pending purchase", () => {
  expect(applyStoreEntitlement(null, { status: "pending" }, NOW)).toBeNull();
});

test("reports no period end when the clock is moved back behind a check without an expiry", () => {
  const entitlement = buildEntitlement({ expiresAt: NOW, lastCheckedAt: NOW });

  const status = getMembershipStatus(entitlement, new Date("2027-01-01T00:00:00Z"), false);

  expect(status).toEqual({ type: "member", periodEndsAt: null });
});

test("does not report the grace period before the expiry, even when the store is unreachable", () => {
  const entitlement = buildEntitlement({ expiresAt: "2027-02-11T12:00:00.000Z" });

  expect(getMembershipStatus(entitlement, new Date(NOW), true).type).toBe("member");
});
