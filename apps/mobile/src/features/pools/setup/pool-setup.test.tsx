import { buildPage } from "@test/builders/common";
import { buildPool } from "@test/builders/pools";
import { createTestApp, pressControl } from "@test/test-app";
import { fireEvent, screen } from "@testing-library/react-native";

const nominees = [{ name: "Anora" }, { name: "Conclave" }];
const template = {
  ceremony: 99,
  filmYear: 2026,
  startsAt: "2100-03-14T23:00:00.000Z",
  categories: [{ name: "Best Picture", points: 5, nominees }],
};

async function openCreatePool(templates) {
  const app = createTestApp();
  app.api.respond("listCeremonyTemplates", buildPage(templates));
  app.api.respond("createPool", buildPool());
  await app.open("/pools/new");
  return app;
}

function pasteCategories(text) {
  return fireEvent.changeText(screen.getByLabelText("Add categories"), text);
}

test("creates a pool from the latest template with one tap", async () => {
  const app = await openCreatePool([template]);

  await pressControl("Create pool");

  expect(app.api.listBodies("createPool")).toMatchObject([
    { name: "Oscar Night", lockAt: "2100-03-14T23:00:00.000Z", categories: template.categories },
  ]);
});

test("applies the equal points preset", async () => {
  await openCreatePool([template]);

  await pressControl("All equal", "radio");

  expect(await screen.findByText("2 nominees · 1 pt")).toBeOnTheScreen();
});

test("includes pasted categories that the host did not add before submitting", async () => {
  const app = await openCreatePool([]);
  await pasteCategories("Directing\nAnora\nConclave");

  await pressControl("Create pool");

  expect(app.api.listBodies("createPool")).toMatchObject([
    { categories: [{ name: "Directing", points: 3, nominees }] },
  ]);
});

test("names the category that is invalid", async () => {
  await openCreatePool([template]);
  await pasteCategories("Sound\nWicked");

  await pressControl("Create pool");

  expect(screen.getByText("Sound · A category needs at least 2 nominees")).toBeOnTheScreen();
});

test("asks before a template replaces the host's own categories", async () => {
  await openCreatePool([template]);
  await pasteCategories("Sound\nWicked\nFlow");
  await pressControl("Add 1 category");

  await pressControl("99th Oscars", "radio");

  expect(await screen.findByText("Replace the categories?")).toBeOnTheScreen();
});

test("sends a corrected nominee with its id, after another is removed", async () => {
  const [pool, app] = [buildPool(), createTestApp()];
  const [, { id, nominees: savedNominees }] = pool.categories;
  app.api.respond("getPool", pool);
  app.api.respond("updatePool", pool);
  await app.open(`/pools/${pool.id}/edit`);
  await pressControl(/^Animated Feature/);
  await pressControl("Remove nominee 1");
  await pressControl("Add nominee");
  await fireEvent.changeText(screen.getByLabelText("Nominee 1"), "Wild Robot");
  await fireEvent.changeText(screen.getByLabelText("Nominee 2"), "Moana 2");

  await pressControl("Save changes");

  expect(app.api.listBodies("updatePool")[0].categories[1]).toMatchObject({
    id,
    nominees: [{ id: savedNominees[1].id, name: "Wild Robot" }, { name: "Moana 2" }],
  });
});
