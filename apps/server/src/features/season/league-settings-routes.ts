import { idParamsSchema } from "@draftinee/contract/common";
import { leagueSchema } from "@draftinee/contract/leagues";
import {
  commissionerRequestSchema,
  memberParamsSchema,
  nextSeasonRequestSchema,
} from "@draftinee/contract/season";

import { defineRoute, type Route } from "#shared/http/route";

import { closeSeason, startNextSeason } from "./closing-service";
import {
  deleteLeagueInSetup,
  leaveLeague,
  removeMember,
  transferCommissioner,
} from "./league-settings-service";

export const leagueSettingsRoutes: Route[] = [
  defineRoute({
    operationId: "leaveLeague",
    method: "post",
    path: "/leagues/:id/leave",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => leaveLeague(database, params.id, userId),
  }),
  defineRoute({
    operationId: "removeLeagueMember",
    method: "delete",
    path: "/leagues/:id/members/:userId",
    cacheTags: ["leagues"],
    params: memberParamsSchema,
    handle: ({ database }, { userId, params }) =>
      removeMember(database, params.id, userId, params.userId),
  }),
  defineRoute({
    operationId: "transferCommissioner",
    method: "put",
    path: "/leagues/:id/commissioner",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    body: commissionerRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      transferCommissioner(database, params.id, userId, body.userId),
  }),
  defineRoute({
    operationId: "deleteLeague",
    method: "delete",
    path: "/leagues/:id",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => deleteLeagueInSetup(database, params.id, userId),
  }),
  defineRoute({
    operationId: "closeSeason",
    method: "post",
    path: "/leagues/:id/close",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    response: leagueSchema,
    handle: ({ database }, { userId, params }) => closeSeason(database, params.id, userId),
  }),
  defineRoute({
    operationId: "startNextSeason",
    method: "post",
    path: "/leagues/:id/next-season",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    body: nextSeasonRequestSchema,
    response: leagueSchema,
    handle: ({ database }, { userId, params, body }) =>
      startNextSeason(database, params.id, userId, body),
  }),
];
