import { createDirectChat, createGroupChat, postMessage } from "./conversations";
import { createImage, uploadImage } from "./images";
import { DIARY_HEADER, importFile, matchFirstFilm } from "./imports";
import { postEntry } from "./journal";
import { buildLeagueSetup, createActiveLeague } from "./leagues";
import { buildPoolSetup, markWinners, submitBallot } from "./pools";
import { postReply, postReview, postThought } from "./social";

/** Every text that the account writes contains this word, and no other user's text does. */
export const TEXT_MARKER = "zebrawood";

/** Returns `user` with methods that throw on a refusal, so that no setup step fails unnoticed. */
function requireSuccess(user) {
  const methods = ["get", "post", "put", "patch"].map((method) => [
    method,
    async (path, body) => {
      const response = await user[method](path, body);
      if (response.status < 400) return response;
      throw new Error(`${method} ${path} returned ${JSON.stringify(response)}`);
    },
  ]);
  return { ...user, ...Object.fromEntries(methods) };
}

async function addProfileData({ server, user, friend, stranger }) {
  await uploadImage(user, "photo", await createImage().jpeg().toBuffer());
  await uploadImage(user, "banner", await createImage().jpeg().toBuffer());
  await user.put(`/users/${friend.id}/follow`);
  await friend.put(`/users/${user.id}/follow`);
  await user.put(`/users/${stranger.id}/block`);
  await user.post("/reports", {
    targetType: "user",
    targetId: stranger.id,
    reason: "spam",
    details: TEXT_MARKER,
  });
  await user.patch("/me/notification-settings", { kind: "like", isEnabled: false });
  await server.anonymous.post("/auth/email", { email: user.email });
}

async function addJournalData({ user, movies: [logged, rated, marked] }) {
  const review = { id: crypto.randomUUID(), body: TEXT_MARKER };
  await postEntry(user, logged, { rating: 4, location: { label: TEXT_MARKER }, review });
  await user.put(`/movies/${rated.id}/rating`, { rating: 3 });
  await user.put(`/movies/${marked.id}/watched`, { watched: true });
}

/** Adds an import with a chosen match and a row that is still unmatched. */
async function addImportData({ user, movies }) {
  const summary = await importFile(user, `${TEXT_MARKER}.csv`, [
    DIARY_HEADER,
    `,${TEXT_MARKER},2001,,,,,2021-05-30`,
    `,${TEXT_MARKER},2002,,,,,2021-05-30`,
  ]);
  await matchFirstFilm(user, summary, movies[3]);
}

async function addSocialData({ user, friend, movies: [movie] }) {
  const ownReview = await postReview(user, movie, { body: TEXT_MARKER });
  await postReply(friend, ownReview);
  await friend.put(`/likes/reviewed/${ownReview.id}`);
  await postThought(user, movie, { body: TEXT_MARKER });

  const friendReview = await postReview(friend, movie);
  await postReply(user, friendReview, TEXT_MARKER);
  await postReply(friend, friendReview);
  await user.put(`/likes/reviewed/${friendReview.id}`);
  await postThought(friend, movie);
  await user.get("/feed?limit=1");
  return friendReview;
}

async function addListData({ user, friend, movies: [movie] }) {
  await user.put(`/watchlist/${movie.id}`);
  const { body: ownList } = await user.post("/lists", {
    title: TEXT_MARKER,
    visibility: "public",
    collaborative: true,
  });
  await user.put(`/lists/${ownList.id}/items/${movie.id}`);
  await user.put(`/lists/${ownList.id}/collaborators/${friend.id}`);

  const { body: friendList } = await friend.post("/lists", {
    title: "Shared",
    collaborative: true,
  });
  await friend.put(`/lists/${friendList.id}/collaborators/${user.id}`);
  await user.put(`/lists/${friendList.id}/items/${movie.id}`);
  return friendList;
}

async function addChatData({ server, user, friend, league }) {
  const directChat = await createDirectChat(server, [user, friend]);
  const groupChat = await createGroupChat(server, [user, friend]);
  for (const chat of [directChat, groupChat, { path: `/conversations/${league.id}` }]) {
    await postMessage(friend, chat, "Hello");
    await postMessage(user, chat, TEXT_MARKER);
  }
  await user.put("/me/message-settings", { messagePolicy: "following" });
  return groupChat;
}

/** Adds an accepted trade, a pending offer, and a league in setup with an open invite. */
async function addLeagueData({ user, friend, league }) {
  const { picks } = (await user.get(`/leagues/${league.id}/draft`)).body;
  const [ownIds, friendIds] = [user, friend].map(({ id }) =>
    picks.filter((pick) => pick.userId === id).map((pick) => pick.movieId),
  );
  const offerTrade = (index) =>
    user.post("/trades", {
      leagueId: league.id,
      toId: friend.id,
      give: [ownIds[index]],
      get: [friendIds[index]],
    });
  await friend.post(`/trades/${(await offerTrade(0)).body.id}/accept`);
  await offerTrade(1);

  const { body: newLeague } = await user.post("/leagues", buildLeagueSetup());
  await user.post(`/leagues/${newLeague.id}/invites`, { handle: friend.handle });
}

/** Adds a finalized pool that the user hosted and won. */
async function addPoolData({ user, friend }) {
  const { body: pool } = await user.post("/pools", buildPoolSetup());
  const fixture = { pool, path: `/pools/${pool.id}`, host: user };
  await friend.post("/pools/join", { inviteCode: pool.inviteCode });
  await submitBallot(fixture, user, [0, 0]);
  await submitBallot(fixture, friend, [0, 1]);
  await user.post(`${fixture.path}/lock`);
  await markWinners(fixture, 0, [0]);
  await markWinners(fixture, 1, [0]);
  await user.post(`${fixture.path}/finalize`);
  return pool;
}

/** Creates `user`, who has used every feature with `friend` and is the commissioner of `league`. */
export async function createFullAccount(server) {
  const { league, members, movies } = await createActiveLeague(server);
  const [user, friend, stranger] = members.map(requireSuccess);
  await user.patch("/me", {
    displayName: TEXT_MARKER,
    bio: TEXT_MARKER,
    logline: TEXT_MARKER,
    top4: [movies[0].id],
  });

  const account = { server, user, friend, stranger, league, movies };
  await addProfileData(account);
  await addJournalData(account);
  await addImportData(account);
  await addLeagueData(account);
  return {
    ...account,
    friendReview: await addSocialData(account),
    friendList: await addListData(account),
    groupChat: await addChatData(account),
    pool: await addPoolData(account),
  };
}
