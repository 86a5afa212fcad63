import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createSandboxBilling } from "../../../services/billing/createSandboxBilling.js";
import { openEntitlement } from "../../../services/billing/openEntitlement.js";

const DAY = 24 * 60 * 60 * 1000;

async function setUp() {
  const stored = new Map();
  const world = { time: Date.UTC(2030, 0, 1), isStoreReachable: true };
  const clock = { now: () => world.time };
  const preferences = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => stored.set(key, value),
    removeItem: async (key) => stored.delete(key)
  };
  const sandbox = createSandboxBilling({ preferences, clock });
  const billing = {
    ...sandbox,
    getEntitlement: () =>
      world.isStoreReachable ? sandbox.getEntitlement() : Promise.reject(new Error("Offline"))
  };
  const launch = () => openEntitlement({ billing, preferences, clock });
  return { world, billing, launch, entitlement: await launch() };
}

test("offers the three plans with prices", async () => {
  const { billing } = await setUp();
  assert.deepEqual(await billing.getPlans(), [
    { id: "weekly", price: "$1.99" },
    { id: "monthly", price: "$4.99" },
    { id: "yearly", price: "$29.99" }
  ]);
});

test("a purchase gives the advanced model until it expires, across launches", async () => {
  const { world, entitlement, launch } = await setUp();
  assert.equal(entitlement.modelTier(), "standard");
  await entitlement.purchase("weekly");
  world.time += 7 * DAY - 1;
  const relaunched = await launch();
  assert.equal(relaunched.modelTier(), "advanced");
  assert.equal((await relaunched.refresh()).plan, "weekly");
  world.time += 1;
  assert.equal(relaunched.modelTier(), "standard");
});

test("a cancelled or failed purchase grants nothing", async () => {
  const { billing, entitlement } = await setUp();
  billing.sandbox.simulate("cancel");
  assert.equal(await entitlement.purchase("yearly"), null);
  billing.sandbox.simulate("failure");
  await assert.rejects(entitlement.purchase("yearly"));
  assert.equal((await entitlement.restore()).tier, "free");
});

test("Restore recovers a purchase after the data is deleted", async () => {
  const { entitlement } = await setUp();
  await entitlement.purchase("yearly");
  await entitlement.forget();
  assert.equal((await entitlement.refresh()).tier, "free");
  assert.equal((await entitlement.restore()).plan, "yearly");
});

test("premium holds exactly while it is paid for and was verified within 7 days", async () => {
  const launches = fc.array(fc.record({ daysLater: fc.nat(40), isStoreReachable: fc.boolean() }), {
    size: "medium"
  });
  await fc.assert(
    fc.asyncProperty(launches, async (steps) => {
      const { world, entitlement, launch } = await setUp();
      await entitlement.purchase("yearly");
      let day = 0;
      let verifiedOnDay = 0;
      for (const { daysLater, isStoreReachable } of steps) {
        day += daysLater;
        Object.assign(world, { time: world.time + daysLater * DAY, isStoreReachable });
        if (isStoreReachable) verifiedOnDay = day;
        const { tier } = await (await launch()).refresh();
        assert.equal(tier, day < 365 && day - verifiedOnDay < 7 ? "premium" : "free");
      }
    }),
    { seed: 1 }
  );
});
