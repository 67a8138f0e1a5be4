import fc from "fast-check";
import { expect, test } from "vitest";
import { normaliseRecoveryCode } from "../src/schemas/account";
import { idSchema } from "../src/schemas/fields";
import { movedId, nextCopyId } from "../src/sync/copyIds";
import { clampStamp, supersedes, type Version } from "../src/sync/versions";

const anyId = fc.uuid({ version: 4 });
const anyVersion = fc.record({ updatedAt: fc.nat(2), body: fc.constantFrom("a", "b", "c", null) });

test("the same content wins in whatever order the versions arrive", () => {
  const winner = (versions: Version[]) =>
    versions.reduce((held, next) => (supersedes(next, held) ? next : held)).body;
  fc.assert(
    fc.property(fc.array(anyVersion, { minLength: 1, maxLength: 4 }), (versions) => {
      expect(winner(versions.toReversed())).toBe(winner(versions));
      expect(winner(versions) === null).toBe(versions.some(({ body }) => body === null));
    }),
  );
});

test.each([
  [90, undefined, 90],
  [500, undefined, 100],
  [500, 100, 101],
  [101, 120, 101],
])("at time 100, a stamp of %i over one of %s becomes %i", (claimed, held, stamp) => {
  expect(clampStamp(claimed, 100, held === undefined ? held : { updatedAt: held, body: "" })).toBe(stamp);
});

test("a copy's ids are valid and new, and the same by one move or two", () => {
  fc.assert(
    fc.property(anyId, anyId, (bikeId, id) => {
      const [copy, second] = [nextCopyId(bikeId), nextCopyId(nextCopyId(bikeId))];
      const moved = movedId(id, bikeId, copy);
      expect([copy, moved].map((each) => idSchema.parse(each))).toEqual([copy, moved]);
      expect([copy === bikeId, moved === id]).toEqual([false, false]);
      expect(movedId(moved, copy, second)).toBe(movedId(id, bikeId, second));
    }),
  );
});

test("a recovery code may be copied loosely", () => {
  expect(normaliseRecoveryCode(" ab0O–1Il9\u00a0xyz2\n")).toBe("AB001119XYZ2");
});
