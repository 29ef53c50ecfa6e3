import { idParamsSchema, joinRequestSchema } from "@draftinee/contract/common";
import { leagueInviteRequestSchema, leagueSchema } from "@draftinee/contract/leagues";

import { defineRoute, type Route } from "#shared/http/route";
import { JOIN_RATE_LIMIT } from "#shared/invite-code";

import { declineInvite, inviteMember } from "./invite-service";
import { acceptInvite, joinLeagueByCode } from "./membership-service";

export const membershipRoutes: Route[] = [
  defineRoute({
    operationId: "joinLeague",
    method: "post",
    path: "/leagues/join",
    cacheTags: ["leagues"],
    rateLimit: JOIN_RATE_LIMIT,
    body: joinRequestSchema,
    response: leagueSchema,
    handle: ({ database }, { userId, body }) => joinLeagueByCode(database, body.inviteCode, userId),
  }),
  defineRoute({
    operationId: "inviteLeagueMember",
    method: "post",
    path: "/leagues/:id/invites",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    body: leagueInviteRequestSchema,
    handle: ({ database }, { userId, params, body }) =>
      inviteMember(database, params.id, userId, body.handle),
  }),
  defineRoute({
    operationId: "acceptLeagueInvite",
    method: "post",
    path: "/leagues/:id/invites/accept",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    response: leagueSchema,
    handle: ({ database }, { userId, params }) => acceptInvite(database, params.id, userId),
  }),
  defineRoute({
    operationId: "declineLeagueInvite",
    method: "post",
    path: "/leagues/:id/invites/decline",
    cacheTags: ["leagues"],
    params: idParamsSchema,
    handle: ({ database }, { userId, params }) => declineInvite(database, params.id, userId),
  }),
];
