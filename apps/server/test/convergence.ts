import * as fc from "fast-check";
import { expect } from "vitest";

/** Generates two deliveries of the same edits: in time order, and shuffled with repeats. */
function buildDeliveriesArbitrary(editArbitrary) {
  return fc.array(editArbitrary, { minLength: 6, maxLength: 10 }).chain((edits) => {
    const orderedEdits = edits.toSorted((first, second) =>
      first.editedAt.localeCompare(second.editedAt),
    );
    const repeatedEdits = [...edits, ...edits.slice(0, 3)];
    return fc.tuple(
      fc.constant(orderedEdits),
      fc.shuffledSubarray(repeatedEdits, { minLength: repeatedEdits.length }),
    );
  });
}

/** Asserts that `deliverEdits` returns one result for any order and repetition of the same edits. */
export function assertConvergence(editArbitrary, deliverEdits) {
  return fc.assert(
    fc.asyncProperty(
      buildDeliveriesArbitrary(editArbitrary),
      async ([orderedEdits, shuffledEdits]) => {
        expect(await deliverEdits(shuffledEdits)).toEqual(await deliverEdits(orderedEdits));
      },
    ),
    { seed: 4, numRuns: 25 },
  );
}
