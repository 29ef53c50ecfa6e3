import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, test } from "vitest";

import { runAdminCommand } from "#test/admin-command";
import { listItems } from "#test/collections";
import { createImage, uploadImage } from "#test/factories/images";
import { createMovie } from "#test/factories/movies";
import { createFollowPair, postReview } from "#test/factories/social";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";
import { openSocket } from "#test/test-socket";

import { listOpenReports } from "./report-queries";
import { sendReportReminder } from "./report-service";

const server = setUpTestServer({ environment: { CONTACT_EMAIL: "operator@example.test" } });

beforeEach(async () => {
  await server.database.query("delete from reports");
  server.sentMail.length = 0;
});

function sendReport(reporter, targetType, targetId, overrides = {}) {
  return reporter.post("/reports", { targetType, targetId, reason: "spam", ...overrides });
}

async function createReportedReview(text = "Buy cheap tickets") {
  const [author, reporter] = await createUsers(server, 2);
  const review = await postReview(author, await createMovie(server), { body: text });
  const reportId = randomUUID();
  await sendReport(reporter, "review", review.id, { id: reportId });
  return { author, reporter, review, reportId };
}

describe("report", () => {
  test("keeps the reported text after its author deletes it", async () => {
    const { author, review } = await createReportedReview();

    await author.delete(`/reviews/${review.id}`);

    expect(await runAdminCommand(server, "list-reports")).toContain("'Buy cheap tickets'");
  });

  test("stores a retried report once", async () => {
    const { reporter, review, reportId } = await createReportedReview();

    await sendReport(reporter, "review", review.id, { id: reportId });

    expect(await listOpenReports(server.database)).toHaveLength(1);
  });

  test("refuses the id of another user's report", async () => {
    const { review, reportId } = await createReportedReview();

    const response = await sendReport(await createUser(server), "review", review.id, {
      id: reportId,
    });

    expect(response.status).toBe(409);
  });

  test("accepts a report of a member who has blocked the reporter", async () => {
    const [blocker, reporter] = await createUsers(server, 2);
    await blocker.put(`/users/${reporter.id}/block`);

    expect((await sendReport(reporter, "user", blocker.id)).status).toBe(204);
  });

  test("refuses a report of the reporter's own content", async () => {
    const user = await createUser(server);

    expect((await sendReport(user, "user", user.id)).body.error).toBe("You can't report yourself");
  });

  test("refuses an unknown target type", async () => {
    expect((await sendReport(await createUser(server), "planet", randomUUID())).status).toBe(400);
  });

  test.each(["user", "review", "reply", "thought", "list", "message"])(
    "refuses a %s that does not exist",
    async (targetType) => {
      expect((await sendReport(await createUser(server), targetType, randomUUID())).status).toBe(
        404,
      );
    },
  );
});

describe("report commands", () => {
  test("list-reports escapes control characters", async () => {
    await createReportedReview("one\u001b[2J\ntwo");

    expect(await runAdminCommand(server, "list-reports")).toContain(String.raw`'one\x1B[2J\ntwo'`);
  });

  test.each(["resolve-report", "remove-content"])("%s closes the report", async (commandName) => {
    const { reportId } = await createReportedReview();

    await runAdminCommand(server, commandName, reportId);

    expect(await runAdminCommand(server, "list-reports")).toBe("Open reports: 0.");
  });

  test("resolve-report keeps the content", async () => {
    const { author, review, reportId } = await createReportedReview();

    await runAdminCommand(server, "resolve-report", reportId);

    expect((await author.get(`/reviews/${review.id}`)).status).toBe(200);
  });

  test("remove-content deletes a review", async () => {
    const { author, review, reportId } = await createReportedReview();

    await runAdminCommand(server, "remove-content", reportId);

    expect((await author.get(`/reviews/${review.id}`)).status).toBe(404);
  });

  test("remove-content resets a profile's text and images", async () => {
    const user = await createUser(server, { bio: "Rude bio", logline: "Rude logline" });
    await uploadImage(user, "photo", await createImage().jpeg().toBuffer());
    const reportId = randomUUID();
    await sendReport(await createUser(server), "user", user.id, { id: reportId });

    await runAdminCommand(server, "remove-content", reportId);

    expect((await user.get("/me")).body).toMatchObject({
      handle: expect.stringMatching(/^member_/),
      displayName: expect.stringMatching(/^member_/),
      bio: "",
      logline: "",
      photoUrl: null,
    });
  });

  test("names an invalid report id", async () => {
    await expect(runAdminCommand(server, "remove-content", "42")).rejects.toThrow(
      "No report has the id 42",
    );
  });
});

describe("report reminder", () => {
  test("emails the operator while a report is open", async () => {
    await createReportedReview();

    await sendReportReminder(server.context);

    expect(server.sentMail).toMatchObject([
      { to: "operator@example.test", subject: "Open Draftinee reports: 1" },
    ]);
  });

  test("sends nothing when no report is open", async () => {
    await sendReportReminder(server.context);

    expect(server.sentMail).toEqual([]);
  });
});

describe("suspension", () => {
  test("revokes the user's session", async () => {
    const user = await createUser(server);

    await runAdminCommand(server, "suspend-user", user.handle);

    expect((await user.get("/me")).status).toBe(401);
  });

  test("closes the user's socket", async () => {
    const user = await createUser(server);
    const socket = await openSocket(server, user);

    await runAdminCommand(server, "suspend-user", user.handle);

    expect(await socket.closeCode).toBe(4401);
  });

  test("hides the profile", async () => {
    const [user, viewer] = await createUsers(server, 2);

    await runAdminCommand(server, "suspend-user", user.handle);

    expect((await viewer.get(`/users/${user.id}`)).status).toBe(404);
  });

  test("removes the user from member search", async () => {
    const [user, viewer] = await createUsers(server, 2);

    await runAdminCommand(server, "suspend-user", user.handle);

    expect(await listItems(viewer, `/users?query=${user.handle}`)).toEqual([]);
  });

  test("removes the user from follow lists", async () => {
    const { author, reader } = await createFollowPair(server);

    await runAdminCommand(server, "suspend-user", reader.handle);

    expect(await listItems(author, `/users/${author.id}/followers`)).toEqual([]);
  });

  test("removes the user from follow counts", async () => {
    const { author, reader } = await createFollowPair(server);

    await runAdminCommand(server, "suspend-user", reader.handle);

    expect((await author.get(`/users/${author.id}`)).body.followerCount).toBe(0);
  });

  test("ends with unsuspend-user", async () => {
    const [user, viewer] = await createUsers(server, 2);
    await runAdminCommand(server, "suspend-user", user.handle);

    await runAdminCommand(server, "unsuspend-user", `@${user.handle}`);

    expect((await viewer.get(`/users/${user.id}`)).status).toBe(200);
  });
});
