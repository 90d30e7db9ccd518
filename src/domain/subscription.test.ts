import { formatPlanName, getSavingPercent, type BillingPeriod, type Product } from "./subscription";

function buildProduct(price: number, unit: BillingPeriod["unit"]): Product {
  return { id: unit, price, displayPrice: `$${price}`, period: { unit, count: 1 } };
}

test("rounds a saving down, so that it is never overstated", () => {
  const yearly = buildProduct(20.05, "year");

  expect(getSavingPercent(yearly, [yearly, buildProduct(2.5, "month")])).toBe(33);
});

test("reports no saving for the only product", () => {
  const yearly = buildProduct(19.99, "year");

  expect(getSavingPercent(yearly, [yearly])).toBe(0);
});

test("names a plan of several months by its period", () => {
  expect(formatPlanName({ unit: "month", count: 3 })).toBe("Every 3 months");
});
