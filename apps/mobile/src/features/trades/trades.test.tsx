import { buildLeague } from "@test/builders/leagues";
import { buildLeagueHome, buildRosterEntry, buildTrade } from "@test/builders/season";
import { advanceTime, createTestApp, pressControl } from "@test/test-app";
import { screen } from "@testing-library/react-native";

const league = buildLeague({ state: "active" });
const [sam, maya, priya] = league.members;
const flow = buildRosterEntry(sam, { title: "Flow", aggregate: 81.5 });
const wicked = buildRosterEntry(sam, { title: "Wicked", aggregate: 74 });
const anora = buildRosterEntry(maya, { title: "Anora", aggregate: 77 });
const conclave = buildRosterEntry(priya, { title: "Conclave", aggregate: 76 });
const rosterEntries = [flow, wicked, anora, conclave];

async function openNewTrade(leagueOverrides = {}) {
  const app = createTestApp();
  app.api.respond(
    "getLeagueHome",
    buildLeagueHome({ ...league, ...leagueOverrides }, { rosterEntries }),
  );
  await app.open(`/leagues/${league.id}/new-trade`);
  await pressControl(/Flow/);
  await pressControl("You get", "tab");
  await pressControl(/Anora/);
  return app;
}

async function openTrade(trade, leagueOverrides = {}) {
  const app = createTestApp();
  app.api.respond("getLeagueHome", buildLeagueHome(league, { rosterEntries }));
  app.api.respond("getTrade", { ...trade, league: { ...league, ...leagueOverrides } });
  await app.open(`/trades/${trade.id}`);
  return app;
}

function buildAcceptedTrade(vetoTimeLeftMs) {
  const vetoDeadlineAt = new Date(Date.now() + vetoTimeLeftMs).toISOString();
  return buildTrade(league, anora, conclave, { state: "accepted", vetoDeadlineAt });
}

describe("a new offer", () => {
  test("shows both sides' change in points", async () => {
    await openNewTrade();

    expect(screen.getByLabelText("Down 4.5").parent).toHaveTextContent(/^You/);
    expect(screen.getByLabelText("Up 4.5").parent).toHaveTextContent(/^Maya/);
  });

  test("is sent with the selected movies and partner", async () => {
    const app = await openNewTrade();
    app.api.respond("proposeTrade", buildTrade(league, flow, conclave));

    await pressControl("Priya", "radio");
    await pressControl(/Conclave/);
    await pressControl("Send offer");

    expect(app.api.listBodies("proposeTrade")).toMatchObject([
      { leagueId: league.id, toId: priya.userId, give: [flow.movie.id], get: [conclave.movie.id] },
    ]);
  });

  test("keeps its id and movies for a retry", async () => {
    const app = await openNewTrade();
    app.api.refuse("proposeTrade", 503, "Try again");

    await pressControl("Send offer");
    await pressControl("Send offer");

    const [firstBody, secondBody] = app.api.listBodies("proposeTrade");
    expect(secondBody).toMatchObject({ id: firstBody.id, give: [flow.movie.id] });
  });

  test("says why an uneven trade cannot be sent", async () => {
    await openNewTrade({ evenTradesOnly: true });

    await pressControl("You give 1", "tab");
    await pressControl(/Wicked/);

    expect(screen.getByRole("button", { name: "Send offer" })).toBeDisabled();
    expect(
      screen.getByText("In this league, both sides trade the same number of films"),
    ).toBeOnTheScreen();
  });
});

describe("a received offer", () => {
  test('acceptance 8: shows "roster changed" when its acceptance is refused', async () => {
    const app = await openTrade(buildTrade(league, anora, flow));
    app.api.refuse("acceptTrade", 409, "roster changed");

    await pressControl("Accept");
    await pressControl("Accept trade");

    expect(await screen.findByText("roster changed")).toBeOnTheScreen();
  });

  test("is countered from the recipient's side", async () => {
    const app = await openTrade(buildTrade(league, anora, flow));
    app.api.respond("counterTrade", buildTrade(league, wicked, anora));

    await pressControl("Counter");
    await pressControl(/Flow/);
    await pressControl(/Wicked/);
    await pressControl("Send counteroffer");

    expect(app.api.listBodies("counterTrade")).toMatchObject([
      { give: [wicked.movie.id], get: [anora.movie.id] },
    ]);
  });
});

describe("the veto", () => {
  beforeEach(() => jest.useFakeTimers());

  test("shows its remaining time to every member", async () => {
    await openTrade(buildAcceptedTrade(90 * 60_000), { commissionerId: maya.userId });

    expect(screen.getByText("1h 30m left to veto")).toBeOnTheScreen();
  });

  test("is offered only to the commissioner", async () => {
    await openTrade(buildAcceptedTrade(90 * 60_000), { commissionerId: maya.userId });

    expect(screen.queryByRole("button", { name: "Veto trade" })).toBeNull();
  });

  test("is offered until its period ends", async () => {
    await openTrade(buildAcceptedTrade(4000));
    expect(screen.getByRole("button", { name: "Veto trade" })).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.queryByRole("button", { name: "Veto trade" })).toBeNull();
  });
});
