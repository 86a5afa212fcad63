import assert from "node:assert/strict";
import { test } from "node:test";
import { faultIn } from "../../support/searchLibrary.js";
import { BYSTANDER, CASES_BY_KIND } from "./cases.js";

for (const [kind, cases] of Object.entries(CASES_BY_KIND)) {
  test(kind, async () => {
    const faults = [];
    for (const { items, query, first = [], never = [] } of cases) {
      const fault = await faultIn({
        items: [...items, BYSTANDER].map((item, at) => ({ ...item, id: String(at) })),
        query,
        first: first.map(String),
        never: [...never, items.length].map(String)
      });
      if (fault) faults.push(fault);
    }
    assert.deepEqual(faults, []);
  });
}
