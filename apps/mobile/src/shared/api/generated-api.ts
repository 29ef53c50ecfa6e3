// Generated from the server's routes by `npm run generate`. Do not edit.
import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "users",
  "relationships",
  "notifications",
  "notificationSettings",
  "conversations",
  "messages",
  "messageSettings",
  "reviews",
  "journal",
  "thoughts",
  "watchlist",
  "lists",
  "leagues",
  "available-movies",
  "pools",
  "imports",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["users"],
      }),
      updateCurrentUser: build.mutation<UpdateCurrentUserApiResponse, UpdateCurrentUserApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["users"],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["relationships"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "PUT",
        }),
        invalidatesTags: ["relationships"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/block`,
          method: "DELETE",
        }),
        invalidatesTags: ["relationships"],
      }),
      searchMovies: build.query<SearchMoviesApiResponse, SearchMoviesApiArg>({
        query: (queryArg) => ({
          url: `/movies`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: [],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications", "relationships"],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notifications", "relationships"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["notifications"],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/me/notification-settings` }),
        providesTags: ["notificationSettings"],
      }),
      updateNotificationSetting: build.mutation<
        UpdateNotificationSettingApiResponse,
        UpdateNotificationSettingApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["notificationSettings"],
      }),
      registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
        query: (queryArg) => ({
          url: `/me/devices`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      likeActivity: build.mutation<LikeActivityApiResponse, LikeActivityApiArg>({
        query: (queryArg) => ({
          url: `/likes/${encodeURIComponent(String(queryArg.verb))}/${encodeURIComponent(String(queryArg.objectId))}`,
          method: "PUT",
        }),
        invalidatesTags: [],
      }),
      unlikeActivity: build.mutation<UnlikeActivityApiResponse, UnlikeActivityApiArg>({
        query: (queryArg) => ({
          url: `/likes/${encodeURIComponent(String(queryArg.verb))}/${encodeURIComponent(String(queryArg.objectId))}`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["conversations", "relationships"],
      }),
      createConversation: build.mutation<CreateConversationApiResponse, CreateConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations"],
      }),
      countUnreadConversations: build.query<
        CountUnreadConversationsApiResponse,
        CountUnreadConversationsApiArg
      >({
        query: () => ({ url: `/conversations/unread-count` }),
        providesTags: ["conversations", "relationships"],
      }),
      getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["messages", "relationships"],
      }),
      renameGroup: build.mutation<RenameGroupApiResponse, RenameGroupApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations", "messages"],
      }),
      addGroupMembers: build.mutation<AddGroupMembersApiResponse, AddGroupMembersApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/members`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations", "messages"],
      }),
      removeGroupMember: build.mutation<RemoveGroupMemberApiResponse, RemoveGroupMemberApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["conversations", "messages"],
      }),
      muteConversation: build.mutation<MuteConversationApiResponse, MuteConversationApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/mute`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations", "messages"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["messages", "relationships"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations"],
      }),
      deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["conversations"],
      }),
      markConversationRead: build.mutation<
        MarkConversationReadApiResponse,
        MarkConversationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["conversations"],
      }),
      publishTyping: build.mutation<PublishTypingApiResponse, PublishTypingApiArg>({
        query: (queryArg) => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.id))}/typing`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      getMessageSettings: build.query<GetMessageSettingsApiResponse, GetMessageSettingsApiArg>({
        query: () => ({ url: `/me/message-settings` }),
        providesTags: ["messageSettings"],
      }),
      updateMessageSettings: build.mutation<
        UpdateMessageSettingsApiResponse,
        UpdateMessageSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/message-settings`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["messageSettings"],
      }),
      requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/email`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: [],
      }),
      signOutEverywhere: build.mutation<SignOutEverywhereApiResponse, SignOutEverywhereApiArg>({
        query: () => ({ url: `/auth/sign-out-everywhere`, method: "POST" }),
        invalidatesTags: [],
      }),
      getSignInOptions: build.query<GetSignInOptionsApiResponse, GetSignInOptionsApiArg>({
        query: () => ({ url: `/auth/options` }),
        providesTags: [],
      }),
      startSocialSignIn: build.mutation<StartSocialSignInApiResponse, StartSocialSignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/social/start`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      completeSocialSignIn: build.mutation<
        CompleteSocialSignInApiResponse,
        CompleteSocialSignInApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/social/complete`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>({
        query: (queryArg) => ({
          url: `/reviews`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["reviews"],
      }),
      getReview: build.query<GetReviewApiResponse, GetReviewApiArg>({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["reviews", "journal", "relationships"],
      }),
      updateReview: build.mutation<UpdateReviewApiResponse, UpdateReviewApiArg>({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["reviews", "journal"],
      }),
      deleteReview: build.mutation<DeleteReviewApiResponse, DeleteReviewApiArg>({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["reviews", "journal"],
      }),
      listMovieReviews: build.query<ListMovieReviewsApiResponse, ListMovieReviewsApiArg>({
        query: (queryArg) => ({
          url: `/movies/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            authors: queryArg.authors,
          },
        }),
        providesTags: ["reviews", "journal", "relationships"],
      }),
      listMemberReviews: build.query<ListMemberReviewsApiResponse, ListMemberReviewsApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/reviews`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["reviews", "journal", "relationships"],
      }),
      listReplies: build.query<ListRepliesApiResponse, ListRepliesApiArg>({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}/replies`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["reviews", "journal", "relationships"],
      }),
      createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
        query: (queryArg) => ({
          url: `/reviews/${encodeURIComponent(String(queryArg.id))}/replies`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["reviews"],
      }),
      deleteReply: build.mutation<DeleteReplyApiResponse, DeleteReplyApiArg>({
        query: (queryArg) => ({
          url: `/replies/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["reviews"],
      }),
      createThought: build.mutation<CreateThoughtApiResponse, CreateThoughtApiArg>({
        query: (queryArg) => ({
          url: `/thoughts`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["thoughts"],
      }),
      listSubjectThoughts: build.query<ListSubjectThoughtsApiResponse, ListSubjectThoughtsApiArg>({
        query: (queryArg) => ({
          url: `/thoughts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            subjectType: queryArg.subjectType,
            subjectId: queryArg.subjectId,
          },
        }),
        providesTags: ["thoughts", "relationships"],
      }),
      getThoughtSubject: build.query<GetThoughtSubjectApiResponse, GetThoughtSubjectApiArg>({
        query: (queryArg) => ({
          url: `/thoughts/subjects/${encodeURIComponent(String(queryArg.subjectType))}/${encodeURIComponent(String(queryArg.subjectId))}`,
        }),
        providesTags: [],
      }),
      deleteThought: build.mutation<DeleteThoughtApiResponse, DeleteThoughtApiArg>({
        query: (queryArg) => ({
          url: `/thoughts/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["thoughts"],
      }),
      listMemberThoughts: build.query<ListMemberThoughtsApiResponse, ListMemberThoughtsApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/thoughts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["thoughts", "relationships"],
      }),
      listWatchlist: build.query<ListWatchlistApiResponse, ListWatchlistApiArg>({
        query: (queryArg) => ({
          url: `/watchlist`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            sort: queryArg.sort,
            releasedFrom: queryArg.releasedFrom,
            releasedTo: queryArg.releasedTo,
          },
        }),
        providesTags: ["watchlist"],
      }),
      addToWatchlist: build.mutation<AddToWatchlistApiResponse, AddToWatchlistApiArg>({
        query: (queryArg) => ({
          url: `/watchlist/${encodeURIComponent(String(queryArg.movieId))}`,
          method: "PUT",
          params: {
            editedAt: queryArg.editedAt,
          },
        }),
        invalidatesTags: ["watchlist"],
      }),
      removeFromWatchlist: build.mutation<
        RemoveFromWatchlistApiResponse,
        RemoveFromWatchlistApiArg
      >({
        query: (queryArg) => ({
          url: `/watchlist/${encodeURIComponent(String(queryArg.movieId))}`,
          method: "DELETE",
          params: {
            editedAt: queryArg.editedAt,
          },
        }),
        invalidatesTags: ["watchlist"],
      }),
      listOwnLists: build.query<ListOwnListsApiResponse, ListOwnListsApiArg>({
        query: (queryArg) => ({
          url: `/lists`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["lists", "relationships"],
      }),
      saveList: build.mutation<SaveListApiResponse, SaveListApiArg>({
        query: (queryArg) => ({
          url: `/lists`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["lists"],
      }),
      listMemberLists: build.query<ListMemberListsApiResponse, ListMemberListsApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/lists`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["lists", "relationships"],
      }),
      getMovieMemberships: build.query<GetMovieMembershipsApiResponse, GetMovieMembershipsApiArg>({
        query: (queryArg) => ({
          url: `/movies/${encodeURIComponent(String(queryArg.id))}/list-memberships`,
        }),
        providesTags: ["lists", "relationships"],
      }),
      getList: build.query<GetListApiResponse, GetListApiArg>({
        query: (queryArg) => ({
          url: `/lists/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["lists", "relationships", "journal"],
      }),
      deleteList: build.mutation<DeleteListApiResponse, DeleteListApiArg>({
        query: (queryArg) => ({
          url: `/lists/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["lists"],
      }),
      addListItem: build.mutation<AddListItemApiResponse, AddListItemApiArg>({
        query: (queryArg) => ({
          url: `/lists/${encodeURIComponent(String(queryArg.id))}/items/${encodeURIComponent(String(queryArg.movieId))}`,
          method: "PUT",
          params: {
            editedAt: queryArg.editedAt,
          },
        }),
        invalidatesTags: ["lists"],
      }),
      removeListItem: build.mutation<RemoveListItemApiResponse, RemoveListItemApiArg>({
        query: (queryArg) => ({
          url: `/lists/${encodeURIComponent(String(queryArg.id))}/items/${encodeURIComponent(String(queryArg.movieId))}`,
          method: "DELETE",
          params: {
            editedAt: queryArg.editedAt,
          },
        }),
        invalidatesTags: ["lists"],
      }),
      moveListItems: build.mutation<MoveListItemsApiResponse, MoveListItemsApiArg>({
        query: (queryArg) => ({
          url: `/lists/${encodeURIComponent(String(queryArg.id))}/items`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["lists"],
      }),
      inviteListCollaborator: build.mutation<
        InviteListCollaboratorApiResponse,
        InviteListCollaboratorApiArg
      >({
        query: (queryArg) => ({
          url: `/lists/${encodeURIComponent(String(queryArg.id))}/collaborators/${encodeURIComponent(String(queryArg.userId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["lists"],
      }),
      removeListCollaborator: build.mutation<
        RemoveListCollaboratorApiResponse,
        RemoveListCollaboratorApiArg
      >({
        query: (queryArg) => ({
          url: `/lists/${encodeURIComponent(String(queryArg.id))}/collaborators/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["lists"],
      }),
      listJournal: build.query<ListJournalApiResponse, ListJournalApiArg>({
        query: (queryArg) => ({
          url: `/journal`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            until: queryArg.until,
          },
        }),
        providesTags: ["journal", "reviews"],
      }),
      saveJournalEntry: build.mutation<SaveJournalEntryApiResponse, SaveJournalEntryApiArg>({
        query: (queryArg) => ({
          url: `/journal`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["journal", "reviews", "watchlist"],
      }),
      deleteJournalEntry: build.mutation<DeleteJournalEntryApiResponse, DeleteJournalEntryApiArg>({
        query: (queryArg) => ({
          url: `/journal/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
          params: {
            editedAt: queryArg.editedAt,
          },
        }),
        invalidatesTags: ["journal", "reviews"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>({
        query: (queryArg) => ({
          url: `/journal/locations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["journal"],
      }),
      getJournalStats: build.query<GetJournalStatsApiResponse, GetJournalStatsApiArg>({
        query: (queryArg) => ({
          url: `/journal/stats`,
          params: {
            year: queryArg.year,
          },
        }),
        providesTags: ["journal"],
      }),
      listWatchedMovies: build.query<ListWatchedMoviesApiResponse, ListWatchedMoviesApiArg>({
        query: (queryArg) => ({
          url: `/journal/movies`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["journal"],
      }),
      getViewerMovieState: build.query<GetViewerMovieStateApiResponse, GetViewerMovieStateApiArg>({
        query: (queryArg) => ({
          url: `/journal/movies/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["journal"],
      }),
      listMemberJournal: build.query<ListMemberJournalApiResponse, ListMemberJournalApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/journal`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["journal", "relationships"],
      }),
      rateMovie: build.mutation<RateMovieApiResponse, RateMovieApiArg>({
        query: (queryArg) => ({
          url: `/movies/${encodeURIComponent(String(queryArg.id))}/rating`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["journal"],
      }),
      markWatched: build.mutation<MarkWatchedApiResponse, MarkWatchedApiArg>({
        query: (queryArg) => ({
          url: `/movies/${encodeURIComponent(String(queryArg.id))}/watched`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["journal", "watchlist"],
      }),
      listLeagues: build.query<ListLeaguesApiResponse, ListLeaguesApiArg>({
        query: (queryArg) => ({
          url: `/leagues`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["leagues", "relationships"],
      }),
      createLeague: build.mutation<CreateLeagueApiResponse, CreateLeagueApiArg>({
        query: (queryArg) => ({
          url: `/leagues`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      countEligibleMovies: build.query<CountEligibleMoviesApiResponse, CountEligibleMoviesApiArg>({
        query: (queryArg) => ({
          url: `/leagues/eligible-count`,
          params: {
            windowStart: queryArg.windowStart,
            windowEnd: queryArg.windowEnd,
          },
        }),
        providesTags: [],
      }),
      getLeague: build.query<GetLeagueApiResponse, GetLeagueApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["leagues"],
      }),
      updateLeague: build.mutation<UpdateLeagueApiResponse, UpdateLeagueApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      deleteLeague: build.mutation<DeleteLeagueApiResponse, DeleteLeagueApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["leagues"],
      }),
      joinLeague: build.mutation<JoinLeagueApiResponse, JoinLeagueApiArg>({
        query: (queryArg) => ({
          url: `/leagues/join`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      inviteLeagueMember: build.mutation<InviteLeagueMemberApiResponse, InviteLeagueMemberApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/invites`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      acceptLeagueInvite: build.mutation<AcceptLeagueInviteApiResponse, AcceptLeagueInviteApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/invites/accept`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      declineLeagueInvite: build.mutation<
        DeclineLeagueInviteApiResponse,
        DeclineLeagueInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/invites/decline`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      getDraft: build.query<GetDraftApiResponse, GetDraftApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/draft`,
        }),
        providesTags: ["leagues"],
      }),
      searchAvailableMovies: build.query<
        SearchAvailableMoviesApiResponse,
        SearchAvailableMoviesApiArg
      >({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/available-movies`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["leagues", "available-movies"],
      }),
      makePick: build.mutation<MakePickApiResponse, MakePickApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/picks`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      saveQueue: build.mutation<SaveQueueApiResponse, SaveQueueApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/queue`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      setAutoPick: build.mutation<SetAutoPickApiResponse, SetAutoPickApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/auto-pick`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      startDraft: build.mutation<StartDraftApiResponse, StartDraftApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/draft/start`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      pauseDraft: build.mutation<PauseDraftApiResponse, PauseDraftApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/draft/pause`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      resumeDraft: build.mutation<ResumeDraftApiResponse, ResumeDraftApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/draft/resume`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      undoPick: build.mutation<UndoPickApiResponse, UndoPickApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/draft/undo`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      proposeTrade: build.mutation<ProposeTradeApiResponse, ProposeTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      getTrade: build.query<GetTradeApiResponse, GetTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["leagues"],
      }),
      counterTrade: build.mutation<CounterTradeApiResponse, CounterTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/counter`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      acceptTrade: build.mutation<AcceptTradeApiResponse, AcceptTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      declineTrade: build.mutation<DeclineTradeApiResponse, DeclineTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      cancelTrade: build.mutation<CancelTradeApiResponse, CancelTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      vetoTrade: build.mutation<VetoTradeApiResponse, VetoTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.id))}/veto`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      listTradeHistory: build.query<ListTradeHistoryApiResponse, ListTradeHistoryApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/trade-history`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["leagues"],
      }),
      listCeremonyTemplates: build.query<
        ListCeremonyTemplatesApiResponse,
        ListCeremonyTemplatesApiArg
      >({
        query: (queryArg) => ({
          url: `/ceremony-templates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [],
      }),
      listPools: build.query<ListPoolsApiResponse, ListPoolsApiArg>({
        query: (queryArg) => ({
          url: `/pools`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["pools"],
      }),
      createPool: build.mutation<CreatePoolApiResponse, CreatePoolApiArg>({
        query: (queryArg) => ({
          url: `/pools`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["pools"],
      }),
      joinPool: build.mutation<JoinPoolApiResponse, JoinPoolApiArg>({
        query: (queryArg) => ({
          url: `/pools/join`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["pools"],
      }),
      getPool: build.query<GetPoolApiResponse, GetPoolApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: [],
      }),
      updatePool: build.mutation<UpdatePoolApiResponse, UpdatePoolApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["pools"],
      }),
      deletePool: build.mutation<DeletePoolApiResponse, DeletePoolApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["pools"],
      }),
      leavePool: build.mutation<LeavePoolApiResponse, LeavePoolApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}/leave`,
          method: "POST",
        }),
        invalidatesTags: ["pools"],
      }),
      removePoolPlayer: build.mutation<RemovePoolPlayerApiResponse, RemovePoolPlayerApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}/players/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["pools"],
      }),
      saveBallot: build.mutation<SaveBallotApiResponse, SaveBallotApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}/ballot`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      lockBallots: build.mutation<LockBallotsApiResponse, LockBallotsApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}/lock`,
          method: "POST",
        }),
        invalidatesTags: ["pools"],
      }),
      setWinners: build.mutation<SetWinnersApiResponse, SetWinnersApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}/categories/${encodeURIComponent(String(queryArg.categoryId))}/winners`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      finalizePool: build.mutation<FinalizePoolApiResponse, FinalizePoolApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}/finalize`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      getLeaderboard: build.query<GetLeaderboardApiResponse, GetLeaderboardApiArg>({
        query: (queryArg) => ({
          url: `/pools/${encodeURIComponent(String(queryArg.id))}/leaderboard`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [],
      }),
      getLeagueHome: build.query<GetLeagueHomeApiResponse, GetLeagueHomeApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/home`,
        }),
        providesTags: ["leagues"],
      }),
      listLeagueActivity: build.query<ListLeagueActivityApiResponse, ListLeagueActivityApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/activity`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["leagues"],
      }),
      searchReplacements: build.query<SearchReplacementsApiResponse, SearchReplacementsApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/replacements`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["leagues"],
      }),
      replaceDelayedMovie: build.mutation<
        ReplaceDelayedMovieApiResponse,
        ReplaceDelayedMovieApiArg
      >({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/replacements`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      leaveLeague: build.mutation<LeaveLeagueApiResponse, LeaveLeagueApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/leave`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      removeLeagueMember: build.mutation<RemoveLeagueMemberApiResponse, RemoveLeagueMemberApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["leagues"],
      }),
      transferCommissioner: build.mutation<
        TransferCommissionerApiResponse,
        TransferCommissionerApiArg
      >({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/commissioner`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      closeSeason: build.mutation<CloseSeasonApiResponse, CloseSeasonApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/close`,
          method: "POST",
        }),
        invalidatesTags: ["leagues"],
      }),
      startNextSeason: build.mutation<StartNextSeasonApiResponse, StartNextSeasonApiArg>({
        query: (queryArg) => ({
          url: `/leagues/${encodeURIComponent(String(queryArg.id))}/next-season`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leagues"],
      }),
      getMovie: build.query<GetMovieApiResponse, GetMovieApiArg>({
        query: (queryArg) => ({
          url: `/movies/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["journal", "watchlist", "reviews", "thoughts", "relationships", "leagues"],
      }),
      searchUsers: build.query<SearchUsersApiResponse, SearchUsersApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["relationships"],
      }),
      searchFilmmakers: build.query<SearchFilmmakersApiResponse, SearchFilmmakersApiArg>({
        query: (queryArg) => ({
          url: `/filmmakers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: [],
      }),
      getFilmmaker: build.query<GetFilmmakerApiResponse, GetFilmmakerApiArg>({
        query: (queryArg) => ({
          url: `/filmmakers/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["journal"],
      }),
      getFeed: build.query<GetFeedApiResponse, GetFeedApiArg>({
        query: (queryArg) => ({
          url: `/feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["relationships"],
      }),
      getPendingAction: build.query<GetPendingActionApiResponse, GetPendingActionApiArg>({
        query: () => ({ url: `/me/pending-action` }),
        providesTags: ["relationships", "leagues", "pools"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["users", "relationships", "journal", "reviews"],
      }),
      listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/followers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["relationships", "users"],
      }),
      listFollowing: build.query<ListFollowingApiResponse, ListFollowingApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/following`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["relationships", "users"],
      }),
      followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: "PUT",
        }),
        invalidatesTags: ["relationships"],
      }),
      unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}/follow`,
          method: "DELETE",
        }),
        invalidatesTags: ["relationships"],
      }),
      uploadProfileImage: build.mutation<UploadProfileImageApiResponse, UploadProfileImageApiArg>({
        query: (queryArg) => ({
          url: `/me/images/${encodeURIComponent(String(queryArg.kind))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["users"],
      }),
      removeProfileImage: build.mutation<RemoveProfileImageApiResponse, RemoveProfileImageApiArg>({
        query: (queryArg) => ({
          url: `/me/images/${encodeURIComponent(String(queryArg.kind))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["users"],
      }),
      startImport: build.mutation<StartImportApiResponse, StartImportApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["imports"],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["imports"],
      }),
      undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["imports", "journal", "reviews", "watchlist", "lists", "users"],
      }),
      listImportRows: build.query<ListImportRowsApiResponse, ListImportRowsApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/rows`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            filter: queryArg.filter,
          },
        }),
        providesTags: ["imports"],
      }),
      listUnmatchedFilms: build.query<ListUnmatchedFilmsApiResponse, ListUnmatchedFilmsApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/unmatched-films`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["imports"],
      }),
      matchImportedFilm: build.mutation<MatchImportedFilmApiResponse, MatchImportedFilmApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.id))}/matches/${encodeURIComponent(String(queryArg.filmKey))}`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["imports", "journal", "reviews", "watchlist", "lists", "users"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      exportUserData: build.query<ExportUserDataApiResponse, ExportUserDataApiArg>({
        query: () => ({ url: `/me/export` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as endpointsApi };
export type GetHealthApiResponse = /** status 200 OK */ {
  status: string;
};
export type GetHealthApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 OK */ CurrentUser;
export type GetCurrentUserApiArg = void;
export type UpdateCurrentUserApiResponse = /** status 200 OK */ CurrentUser;
export type UpdateCurrentUserApiArg = {
  body: {
    handle?: string;
    displayName?: string;
    logline?: string;
    bio?: string;
    top4?: string[];
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListBlockedUsersApiResponse = /** status 200 OK */ {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ListBlockedUsersApiArg = {
  cursor?: string;
  limit?: number;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  id: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  id: string;
};
export type SearchMoviesApiResponse = /** status 200 OK */ {
  items: MovieSummary[];
  nextCursor: string | null;
};
export type SearchMoviesApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
};
export type ListNotificationsApiResponse = /** status 200 OK */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse = /** status 200 OK */ {
  unreadCount: number;
};
export type CountUnreadNotificationsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    until: string;
  };
};
export type GetNotificationSettingsApiResponse = /** status 200 OK */ {
  disabledKinds: NotificationKind[];
};
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingApiResponse = unknown;
export type UpdateNotificationSettingApiArg = {
  body: {
    kind: NotificationKind;
    isEnabled: boolean;
  };
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  body: {
    platform: "ios" | "android";
    value: string;
  };
};
export type LikeActivityApiResponse = unknown;
export type LikeActivityApiArg = {
  verb: "logged" | "rated" | "reviewed" | "thought" | "listed";
  objectId: string;
};
export type UnlikeActivityApiResponse = unknown;
export type UnlikeActivityApiArg = {
  verb: "logged" | "rated" | "reviewed" | "thought" | "listed";
  objectId: string;
};
export type ListConversationsApiResponse = /** status 200 OK */ {
  items: ConversationSummary[];
  nextCursor: string | null;
};
export type ListConversationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateConversationApiResponse = /** status 200 OK */ Conversation;
export type CreateConversationApiArg = {
  body:
    | {
        memberIds: string[];
        id?: string;
        type: "dm";
      }
    | {
        memberIds: string[];
        id?: string;
        type: "group";
        title: string;
      };
};
export type CountUnreadConversationsApiResponse = /** status 200 OK */ {
  unreadCount: number;
};
export type CountUnreadConversationsApiArg = void;
export type GetConversationApiResponse = /** status 200 OK */ Conversation;
export type GetConversationApiArg = {
  id: string;
};
export type RenameGroupApiResponse = unknown;
export type RenameGroupApiArg = {
  id: string;
  body: {
    title: string;
  };
};
export type AddGroupMembersApiResponse = /** status 200 OK */ Conversation;
export type AddGroupMembersApiArg = {
  id: string;
  body: {
    memberIds: string[];
  };
};
export type RemoveGroupMemberApiResponse = unknown;
export type RemoveGroupMemberApiArg = {
  id: string;
  userId: string;
};
export type MuteConversationApiResponse = unknown;
export type MuteConversationApiArg = {
  id: string;
  body: {
    isMuted: boolean;
  };
};
export type ListMessagesApiResponse = /** status 200 OK */ {
  items: Message[];
  nextCursor: string | null;
  conversation: Conversation;
};
export type ListMessagesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type SendMessageApiResponse = /** status 200 OK */ Message;
export type SendMessageApiArg = {
  id: string;
  body: {
    clientId: string;
    body: string;
  };
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  id: string;
};
export type MarkConversationReadApiResponse = unknown;
export type MarkConversationReadApiArg = {
  id: string;
  body: {
    sequence: number;
  };
};
export type PublishTypingApiResponse = unknown;
export type PublishTypingApiArg = {
  id: string;
};
export type GetMessageSettingsApiResponse = /** status 200 OK */ {
  messagePolicy: "everyone" | "following";
};
export type GetMessageSettingsApiArg = void;
export type UpdateMessageSettingsApiResponse = unknown;
export type UpdateMessageSettingsApiArg = {
  body: {
    messagePolicy: "everyone" | "following";
  };
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type VerifySignInCodeApiResponse = /** status 200 OK */ SignInResult;
export type VerifySignInCodeApiArg = {
  body: {
    email: string;
    code: string;
    linkToken?: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignOutEverywhereApiResponse = unknown;
export type SignOutEverywhereApiArg = void;
export type GetSignInOptionsApiResponse = /** status 200 OK */ {
  providers: ("apple" | "google")[];
};
export type GetSignInOptionsApiArg = void;
export type StartSocialSignInApiResponse = /** status 200 OK */ {
  authorizationUrl: string;
};
export type StartSocialSignInApiArg = {
  body: {
    provider: "apple" | "google";
    codeChallenge: string;
  };
};
export type CompleteSocialSignInApiResponse =
  | /** status 200 OK */ {
      status: "signedIn";
      token: string;
      user: CurrentUser;
    }
  | {
      status: "emailCodeSent";
      email: string;
      linkToken: string;
    };
export type CompleteSocialSignInApiArg = {
  body: {
    code: string;
    codeVerifier: string;
  };
};
export type CreateReviewApiResponse = /** status 200 OK */ Review;
export type CreateReviewApiArg = {
  body: {
    body: string;
    spoiler?: boolean;
    replyPolicy?: "everyone" | "followers" | "nobody";
    id?: string;
    movieId: string;
  };
};
export type GetReviewApiResponse = /** status 200 OK */ Review;
export type GetReviewApiArg = {
  id: string;
};
export type UpdateReviewApiResponse = /** status 200 OK */ Review;
export type UpdateReviewApiArg = {
  id: string;
  body: {
    body?: string;
    spoiler?: boolean;
    replyPolicy?: "everyone" | "followers" | "nobody";
  };
};
export type DeleteReviewApiResponse = unknown;
export type DeleteReviewApiArg = {
  id: string;
};
export type ListMovieReviewsApiResponse = /** status 200 OK */ {
  items: Review[];
  nextCursor: string | null;
};
export type ListMovieReviewsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  authors?: "friends" | "everyone";
};
export type ListMemberReviewsApiResponse = /** status 200 OK */ {
  items: Review[];
  nextCursor: string | null;
};
export type ListMemberReviewsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListRepliesApiResponse = /** status 200 OK */ {
  items: Reply[];
  nextCursor: string | null;
  review: Review;
  canReply: boolean;
};
export type ListRepliesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type CreateReplyApiResponse = /** status 200 OK */ Reply;
export type CreateReplyApiArg = {
  id: string;
  body: {
    id?: string;
    body: string;
  };
};
export type DeleteReplyApiResponse = unknown;
export type DeleteReplyApiArg = {
  id: string;
};
export type CreateThoughtApiResponse = /** status 200 OK */ Thought;
export type CreateThoughtApiArg = {
  body: {
    subjectType: "movie" | "filmmaker";
    subjectId: string;
    id?: string;
    body: string;
  };
};
export type ListSubjectThoughtsApiResponse = /** status 200 OK */ {
  items: Thought[];
  nextCursor: string | null;
};
export type ListSubjectThoughtsApiArg = {
  cursor?: string;
  limit?: number;
  subjectType: "movie" | "filmmaker";
  subjectId: string;
};
export type GetThoughtSubjectApiResponse = /** status 200 OK */ ThoughtSubject;
export type GetThoughtSubjectApiArg = {
  subjectType: "movie" | "filmmaker";
  subjectId: string;
};
export type DeleteThoughtApiResponse = unknown;
export type DeleteThoughtApiArg = {
  id: string;
};
export type ListMemberThoughtsApiResponse = /** status 200 OK */ {
  items: Thought[];
  nextCursor: string | null;
};
export type ListMemberThoughtsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListWatchlistApiResponse = /** status 200 OK */ {
  items: WatchlistItem[];
  nextCursor: string | null;
  totalCount: number;
};
export type ListWatchlistApiArg = {
  cursor?: string;
  limit?: number;
  sort?: "added" | "score" | "runtime";
  releasedFrom?: string;
  releasedTo?: string;
};
export type AddToWatchlistApiResponse = unknown;
export type AddToWatchlistApiArg = {
  movieId: string;
  editedAt?: string;
};
export type RemoveFromWatchlistApiResponse = unknown;
export type RemoveFromWatchlistApiArg = {
  movieId: string;
  editedAt?: string;
};
export type ListOwnListsApiResponse = /** status 200 OK */ {
  items: ListSummary[];
  nextCursor: string | null;
};
export type ListOwnListsApiArg = {
  cursor?: string;
  limit?: number;
};
export type SaveListApiResponse = /** status 200 OK */ ListSummary | null;
export type SaveListApiArg = {
  body: {
    title: string;
    description?: string;
    ranked?: boolean;
    collaborative?: boolean;
    visibility?: "private" | "public" | "link";
    id?: string;
    editedAt?: string;
  };
};
export type ListMemberListsApiResponse = /** status 200 OK */ {
  items: ListSummary[];
  nextCursor: string | null;
};
export type ListMemberListsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type GetMovieMembershipsApiResponse = /** status 200 OK */ {
  memberships: {
    listId: string;
    canRemove: boolean;
  }[];
};
export type GetMovieMembershipsApiArg = {
  id: string;
};
export type GetListApiResponse = /** status 200 OK */ List;
export type GetListApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type DeleteListApiResponse = unknown;
export type DeleteListApiArg = {
  id: string;
};
export type AddListItemApiResponse = unknown;
export type AddListItemApiArg = {
  id: string;
  movieId: string;
  editedAt?: string;
};
export type RemoveListItemApiResponse = unknown;
export type RemoveListItemApiArg = {
  id: string;
  movieId: string;
  editedAt?: string;
};
export type MoveListItemsApiResponse = unknown;
export type MoveListItemsApiArg = {
  id: string;
  body: {
    editedAt?: string;
    moves: {
      movieId: string;
      sortKey: number;
    }[];
  };
};
export type InviteListCollaboratorApiResponse = unknown;
export type InviteListCollaboratorApiArg = {
  id: string;
  userId: string;
};
export type RemoveListCollaboratorApiResponse = unknown;
export type RemoveListCollaboratorApiArg = {
  id: string;
  userId: string;
};
export type ListJournalApiResponse = /** status 200 OK */ {
  items: JournalEntry[];
  nextCursor: string | null;
};
export type ListJournalApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
  until?: string;
};
export type SaveJournalEntryApiResponse = /** status 200 OK */ JournalEntry | null;
export type SaveJournalEntryApiArg = {
  body: {
    id?: string;
    movieId: string;
    watchedOn: string;
    timeZone?: string;
    editedAt?: string;
    createdAt?: string;
    location?: {
      label: string;
      lat?: number | null;
      lng?: number | null;
    } | null;
    rating?: number | null;
    ratedAt?: string;
    rewatch?: boolean;
    review?: {
      body: string;
      spoiler?: boolean;
      replyPolicy?: "everyone" | "followers" | "nobody";
    } | null;
  };
};
export type DeleteJournalEntryApiResponse = unknown;
export type DeleteJournalEntryApiArg = {
  id: string;
  editedAt?: string;
};
export type ListLocationsApiResponse = /** status 200 OK */ {
  items: {
    label: string;
    lat?: number | null;
    lng?: number | null;
  }[];
  nextCursor: string | null;
};
export type ListLocationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetJournalStatsApiResponse = /** status 200 OK */ JournalStats;
export type GetJournalStatsApiArg = {
  year?: number;
};
export type ListWatchedMoviesApiResponse = /** status 200 OK */ {
  items: {
    movie: MovieSummary;
    rating: number | null;
  }[];
  nextCursor: string | null;
};
export type ListWatchedMoviesApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetViewerMovieStateApiResponse = /** status 200 OK */ ViewerMovieState;
export type GetViewerMovieStateApiArg = {
  id: string;
};
export type ListMemberJournalApiResponse = /** status 200 OK */ {
  items: MemberEntry[];
  nextCursor: string | null;
};
export type ListMemberJournalApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type RateMovieApiResponse = unknown;
export type RateMovieApiArg = {
  id: string;
  body: {
    rating: number | null;
    editedAt?: string;
  };
};
export type MarkWatchedApiResponse = unknown;
export type MarkWatchedApiArg = {
  id: string;
  body: {
    watched: boolean;
    editedAt?: string;
  };
};
export type ListLeaguesApiResponse = /** status 200 OK */ {
  items: LeagueSummary[];
  nextCursor: string | null;
  invites: LeagueInvite[];
};
export type ListLeaguesApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateLeagueApiResponse = /** status 200 OK */ League;
export type CreateLeagueApiArg = {
  body: {
    name: string;
    teamCount: number;
    rounds: number;
    pickTimerSec?: number;
    windowStart: string;
    windowEnd: string;
    draftAt: string;
    id?: string;
    evenTradesOnly?: boolean;
  };
};
export type CountEligibleMoviesApiResponse = /** status 200 OK */ {
  eligibleCount: number;
};
export type CountEligibleMoviesApiArg = {
  windowStart: string;
  windowEnd: string;
};
export type GetLeagueApiResponse = /** status 200 OK */ League;
export type GetLeagueApiArg = {
  id: string;
};
export type UpdateLeagueApiResponse = /** status 200 OK */ League;
export type UpdateLeagueApiArg = {
  id: string;
  body: {
    name?: string;
    teamCount?: number;
    rounds?: number;
    pickTimerSec?: number;
    windowStart?: string;
    windowEnd?: string;
    draftAt?: string;
    evenTradesOnly?: boolean;
  };
};
export type DeleteLeagueApiResponse = unknown;
export type DeleteLeagueApiArg = {
  id: string;
};
export type JoinLeagueApiResponse = /** status 200 OK */ League;
export type JoinLeagueApiArg = {
  body: {
    inviteCode: string;
  };
};
export type InviteLeagueMemberApiResponse = unknown;
export type InviteLeagueMemberApiArg = {
  id: string;
  body: {
    handle: string;
  };
};
export type AcceptLeagueInviteApiResponse = /** status 200 OK */ League;
export type AcceptLeagueInviteApiArg = {
  id: string;
};
export type DeclineLeagueInviteApiResponse = unknown;
export type DeclineLeagueInviteApiArg = {
  id: string;
};
export type GetDraftApiResponse = /** status 200 OK */ Draft;
export type GetDraftApiArg = {
  id: string;
};
export type SearchAvailableMoviesApiResponse = /** status 200 OK */ {
  items: MovieSummary[];
  nextCursor: string | null;
};
export type SearchAvailableMoviesApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  query?: string;
};
export type MakePickApiResponse = /** status 200 OK */ DraftPick;
export type MakePickApiArg = {
  id: string;
  body: {
    overall: number;
    movieId: string;
  };
};
export type SaveQueueApiResponse = unknown;
export type SaveQueueApiArg = {
  id: string;
  body: {
    movieIds: string[];
  };
};
export type SetAutoPickApiResponse = unknown;
export type SetAutoPickApiArg = {
  id: string;
  body: {
    autoPick: boolean;
  };
};
export type StartDraftApiResponse = unknown;
export type StartDraftApiArg = {
  id: string;
};
export type PauseDraftApiResponse = unknown;
export type PauseDraftApiArg = {
  id: string;
};
export type ResumeDraftApiResponse = unknown;
export type ResumeDraftApiArg = {
  id: string;
};
export type UndoPickApiResponse = unknown;
export type UndoPickApiArg = {
  id: string;
  body: {
    overall: number;
  };
};
export type ProposeTradeApiResponse = /** status 200 OK */ Trade;
export type ProposeTradeApiArg = {
  body: {
    id?: string;
    give: string[];
    get: string[];
    leagueId: string;
    toId: string;
  };
};
export type GetTradeApiResponse = /** status 200 OK */ {
  id: string;
  leagueId: string;
  fromId: string;
  toId: string;
  give: string[];
  get: string[];
  giveMovies: MovieSummary[];
  getMovies: MovieSummary[];
  state: "pending" | "accepted" | "declined" | "countered" | "cancelled" | "vetoed";
  createdAt: string;
  resolvedAt: string | null;
  vetoDeadlineAt: string | null;
  league: League;
};
export type GetTradeApiArg = {
  id: string;
};
export type CounterTradeApiResponse = /** status 200 OK */ Trade;
export type CounterTradeApiArg = {
  id: string;
  body: {
    id?: string;
    give: string[];
    get: string[];
  };
};
export type AcceptTradeApiResponse = /** status 200 OK */ Trade;
export type AcceptTradeApiArg = {
  id: string;
};
export type DeclineTradeApiResponse = /** status 200 OK */ Trade;
export type DeclineTradeApiArg = {
  id: string;
};
export type CancelTradeApiResponse = /** status 200 OK */ Trade;
export type CancelTradeApiArg = {
  id: string;
};
export type VetoTradeApiResponse = /** status 200 OK */ Trade;
export type VetoTradeApiArg = {
  id: string;
};
export type ListTradeHistoryApiResponse = /** status 200 OK */ {
  items: Trade[];
  nextCursor: string | null;
};
export type ListTradeHistoryApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListCeremonyTemplatesApiResponse = /** status 200 OK */ {
  items: CeremonyTemplate[];
  nextCursor: string | null;
};
export type ListCeremonyTemplatesApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListPoolsApiResponse = /** status 200 OK */ {
  items: PoolSummary[];
  nextCursor: string | null;
};
export type ListPoolsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreatePoolApiResponse = /** status 200 OK */ Pool;
export type CreatePoolApiArg = {
  body: {
    name: string;
    lockAt: string;
    categories: CategorySetup[];
    id?: string;
  };
};
export type JoinPoolApiResponse = /** status 200 OK */ Pool;
export type JoinPoolApiArg = {
  body: {
    inviteCode: string;
  };
};
export type GetPoolApiResponse = /** status 200 OK */ Pool;
export type GetPoolApiArg = {
  id: string;
};
export type UpdatePoolApiResponse = /** status 200 OK */ Pool;
export type UpdatePoolApiArg = {
  id: string;
  body: {
    name?: string;
    lockAt?: string;
    categories?: CategorySetup[];
  };
};
export type DeletePoolApiResponse = unknown;
export type DeletePoolApiArg = {
  id: string;
};
export type LeavePoolApiResponse = unknown;
export type LeavePoolApiArg = {
  id: string;
};
export type RemovePoolPlayerApiResponse = unknown;
export type RemovePoolPlayerApiArg = {
  id: string;
  userId: string;
};
export type SaveBallotApiResponse = /** status 200 OK */ Ballot;
export type SaveBallotApiArg = {
  id: string;
  body: {
    picks: {
      [key: string]: string;
    };
  };
};
export type LockBallotsApiResponse = unknown;
export type LockBallotsApiArg = {
  id: string;
};
export type SetWinnersApiResponse = unknown;
export type SetWinnersApiArg = {
  id: string;
  categoryId: string;
  body: {
    nomineeIds: string[];
  };
};
export type FinalizePoolApiResponse = unknown;
export type FinalizePoolApiArg = {
  id: string;
};
export type GetLeaderboardApiResponse = /** status 200 OK */ {
  items: PoolStanding[];
  nextCursor: string | null;
};
export type GetLeaderboardApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type GetLeagueHomeApiResponse = /** status 200 OK */ LeagueHome;
export type GetLeagueHomeApiArg = {
  id: string;
};
export type ListLeagueActivityApiResponse = /** status 200 OK */ {
  items: LeagueActivity[];
  nextCursor: string | null;
};
export type ListLeagueActivityApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type SearchReplacementsApiResponse = /** status 200 OK */ {
  items: MovieSummary[];
  nextCursor: string | null;
};
export type SearchReplacementsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  query?: string;
};
export type ReplaceDelayedMovieApiResponse = unknown;
export type ReplaceDelayedMovieApiArg = {
  id: string;
  body: {
    movieId: string;
    replacementId: string;
  };
};
export type LeaveLeagueApiResponse = unknown;
export type LeaveLeagueApiArg = {
  id: string;
};
export type RemoveLeagueMemberApiResponse = unknown;
export type RemoveLeagueMemberApiArg = {
  id: string;
  userId: string;
};
export type TransferCommissionerApiResponse = unknown;
export type TransferCommissionerApiArg = {
  id: string;
  body: {
    userId: string;
  };
};
export type CloseSeasonApiResponse = /** status 200 OK */ League;
export type CloseSeasonApiArg = {
  id: string;
};
export type StartNextSeasonApiResponse = /** status 200 OK */ League;
export type StartNextSeasonApiArg = {
  id: string;
  body: {
    name?: string;
    teamCount?: number;
    rounds?: number;
    pickTimerSec?: number;
    windowStart?: string;
    windowEnd?: string;
    draftAt?: string;
    evenTradesOnly?: boolean;
    id?: string;
  };
};
export type GetMovieApiResponse = /** status 200 OK */ MovieDetail;
export type GetMovieApiArg = {
  id: string;
};
export type SearchUsersApiResponse = /** status 200 OK */ {
  items: FollowableUser[];
  nextCursor: string | null;
};
export type SearchUsersApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
};
export type SearchFilmmakersApiResponse = /** status 200 OK */ {
  items: FilmmakerResult[];
  nextCursor: string | null;
};
export type SearchFilmmakersApiArg = {
  cursor?: string;
  limit?: number;
  query?: string;
};
export type GetFilmmakerApiResponse = /** status 200 OK */ FilmmakerDetail;
export type GetFilmmakerApiArg = {
  id: string;
};
export type GetFeedApiResponse = /** status 200 OK */ {
  items: FeedItem[];
  nextCursor: string | null;
  suggestions: FollowSuggestion[];
};
export type GetFeedApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetPendingActionApiResponse = /** status 200 OK */ {
  pendingAction: PendingAction;
};
export type GetPendingActionApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = {
  id: string;
};
export type ListFollowersApiResponse = /** status 200 OK */ {
  items: FollowableUser[];
  nextCursor: string | null;
};
export type ListFollowersApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type ListFollowingApiResponse = /** status 200 OK */ {
  items: FollowableUser[];
  nextCursor: string | null;
};
export type ListFollowingApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type FollowUserApiResponse = unknown;
export type FollowUserApiArg = {
  id: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  id: string;
};
export type UploadProfileImageApiResponse = /** status 200 OK */ CurrentUser;
export type UploadProfileImageApiArg = {
  kind: "photo" | "banner";
  body: {
    file: Blob;
  };
};
export type RemoveProfileImageApiResponse = /** status 200 OK */ CurrentUser;
export type RemoveProfileImageApiArg = {
  kind: "photo" | "banner";
};
export type StartImportApiResponse = /** status 200 OK */ ImportSummary;
export type StartImportApiArg = {
  body: {
    id?: string;
    file: Blob;
  };
};
export type ListImportsApiResponse = /** status 200 OK */ {
  items: ImportSummary[];
  nextCursor: string | null;
};
export type ListImportsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetImportApiResponse = /** status 200 OK */ ImportSummary;
export type GetImportApiArg = {
  id: string;
};
export type UndoImportApiResponse = unknown;
export type UndoImportApiArg = {
  id: string;
};
export type ListImportRowsApiResponse = /** status 200 OK */ {
  items: ImportRow[];
  nextCursor: string | null;
};
export type ListImportRowsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
  filter: "imported" | "present" | "skipped" | "warning";
};
export type ListUnmatchedFilmsApiResponse = /** status 200 OK */ {
  items: UnmatchedFilm[];
  nextCursor: string | null;
};
export type ListUnmatchedFilmsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type MatchImportedFilmApiResponse = unknown;
export type MatchImportedFilmApiArg = {
  id: string;
  filmKey: string;
  body: {
    movieId: string;
  };
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  body: {
    reason:
      | "spam"
      | "harassment"
      | "hate"
      | "sexual"
      | "violence"
      | "impersonation"
      | "spoiler"
      | "other";
    details?: string;
    id?: string;
    targetType: string;
    targetId: string;
  };
};
export type ExportUserDataApiResponse = unknown;
export type ExportUserDataApiArg = void;
export type Refusal = {
  error: string;
};
export type CurrentUser = {
  id: string;
  handle: string | null;
  displayName: string;
  photoUrl: string | null;
  bio: string;
  logline: string;
  bannerUrl: string | null;
  top4: string[];
  createdAt: string;
  email: string | null;
};
export type UserSummary = {
  id: string;
  handle: string | null;
  displayName: string;
  photoUrl: string | null;
};
export type MovieSummary = {
  id: string;
  title: string;
  year: number | null;
  releaseDate: string | null;
  runtimeMin: number | null;
  posterUrl: string | null;
  directorNames: string[];
  aggregate: number | null;
};
export type NotificationKind =
  | "invite"
  | "draft"
  | "turn"
  | "trade"
  | "delayed_movie"
  | "season"
  | "pool"
  | "badge"
  | "follow"
  | "like"
  | "reply"
  | "message";
export type Notification = {
  title: string;
  body: string;
  path: string;
  id: string;
  kind: NotificationKind;
  actor: UserSummary | null;
  isRead: boolean;
  createdAt: string;
};
export type ConversationSummary = {
  id: string;
  type: "dm" | "group";
  title: string | null;
  ownerId: string | null;
  leagueId: string | null;
  lastMessageAt: string;
  memberIds: string[];
  partner: UserSummary | null;
  isMuted: boolean;
  unreadCount: number;
  lastMessage: {
    sender: UserSummary;
    body: string;
    createdAt: string;
  } | null;
};
export type Conversation = {
  id: string;
  type: "dm" | "group";
  title: string | null;
  ownerId: string | null;
  leagueId: string | null;
  lastMessageAt: string;
  memberIds: string[];
  partner: UserSummary | null;
  isMuted: boolean;
  members: {
    userId: string;
    user: UserSummary;
    lastReadSequence: number;
  }[];
  canSend: boolean;
};
export type Message = {
  id: string;
  conversationId: string;
  sequence: number;
  senderId: string;
  sender: UserSummary;
  clientId: string;
  body: string;
  createdAt: string;
  readBy: string[];
};
export type SignInResult = {
  token: string;
  user: CurrentUser;
};
export type Review = {
  id: string;
  userId: string;
  user: UserSummary;
  movieId: string;
  movie: MovieSummary;
  body: string;
  spoiler: boolean;
  replyPolicy: "everyone" | "followers" | "nobody";
  rating: number | null;
  likeCount: number;
  isLiked: boolean;
  replyCount: number;
  createdAt: string;
  editedAt: string | null;
};
export type Reply = {
  id: string;
  reviewId: string;
  userId: string;
  user: UserSummary;
  body: string;
  createdAt: string;
};
export type ThoughtSubject = {
  name: string;
  imageUrl: string | null;
};
export type Thought = {
  id: string;
  userId: string;
  user: UserSummary;
  subjectType: "movie" | "filmmaker";
  subjectId: string;
  subject: ThoughtSubject;
  body: string;
  likeCount: number;
  isLiked: boolean;
  createdAt: string;
};
export type WatchlistItem = {
  movieId: string;
  addedAt: string;
  movie: MovieSummary;
};
export type ListSummary = {
  id: string;
  ownerId: string;
  owner: UserSummary;
  title: string;
  description: string;
  ranked: boolean;
  collaborative: boolean;
  visibility: "private" | "public" | "link";
  shareSlug: string;
  itemCount: number;
  previewMovies: {
    id: string;
    title: string;
    posterUrl: string | null;
  }[];
  createdAt: string;
};
export type ListItem = {
  movieId: string;
  movie: MovieSummary;
  position: number;
  sortKey: number;
  addedBy: string | null;
  addedByName: string | null;
  isWatched: boolean;
};
export type List = {
  id: string;
  ownerId: string;
  owner: UserSummary;
  title: string;
  description: string;
  ranked: boolean;
  collaborative: boolean;
  visibility: "private" | "public" | "link";
  shareSlug: string;
  itemCount: number;
  previewMovies: {
    id: string;
    title: string;
    posterUrl: string | null;
  }[];
  createdAt: string;
  items: ListItem[];
  nextCursor: string | null;
  nextSortKey: number | null;
  watchedCount: number;
  canEdit: boolean;
  collaborators: UserSummary[];
};
export type JournalEntry = {
  id: string;
  userId: string;
  movieId: string;
  movie: MovieSummary;
  watchedOn: string;
  rating: number | null;
  rewatch: boolean;
  reviewId: string | null;
  createdAt: string;
  location: {
    label: string;
    lat?: number | null;
    lng?: number | null;
  } | null;
  ratedAt: string;
  review: {
    body: string;
    spoiler: boolean;
    replyPolicy: "everyone" | "followers" | "nobody";
  } | null;
};
export type JournalStats = {
  filmCount: number;
  hours: number;
  averageRating: number | null;
  months: {
    month: string;
    count: number;
  }[];
  ratings: {
    rating: number;
    count: number;
  }[];
  genres: {
    name: string;
    count: number;
  }[];
  directors: {
    name: string;
    count: number;
  }[];
  decades: {
    decade: number;
    count: number;
  }[];
};
export type ViewerMovieState = {
  rating: number | null;
  rateAction: {
    rating: number | null;
    ratedAt: string;
  } | null;
  isMarkedWatched: boolean;
  entries: JournalEntry[];
};
export type MemberEntry = {
  id: string;
  userId: string;
  movieId: string;
  movie: MovieSummary;
  watchedOn: string;
  rating: number | null;
  rewatch: boolean;
  reviewId: string | null;
  createdAt: string;
};
export type LeagueSummary = {
  id: string;
  name: string;
  teamCount: number;
  rounds: number;
  pickTimerSec: number;
  windowStart: string;
  windowEnd: string;
  draftAt: string;
  evenTradesOnly: boolean;
  commissionerId: string;
  inviteCode: string;
  state: "setup" | "drafting" | "active" | "complete";
  startFailure:
    ("missing_teams" | "too_few_movies" | null) | ("missing_teams" | "too_few_movies" | null);
  championId: string | null;
  memberCount: number;
  points: number;
  dailyChange: number;
  rank: number;
};
export type LeagueInvite = {
  leagueId: string;
  leagueName: string;
  draftAt: string;
  invitedBy: UserSummary;
};
export type LeagueMember = {
  userId: string;
  user: UserSummary;
  draftSlot: number | null;
  isFormer: boolean;
  points: number;
  dailyChange: number;
  rank: number;
};
export type League = {
  id: string;
  name: string;
  teamCount: number;
  rounds: number;
  pickTimerSec: number;
  windowStart: string;
  windowEnd: string;
  draftAt: string;
  evenTradesOnly: boolean;
  commissionerId: string;
  inviteCode: string;
  state: "setup" | "drafting" | "active" | "complete";
  startFailure:
    ("missing_teams" | "too_few_movies" | null) | ("missing_teams" | "too_few_movies" | null);
  championId: string | null;
  members: LeagueMember[];
  invitees: UserSummary[];
};
export type DraftPick = {
  leagueId: string;
  overall: number;
  round: number;
  userId: string;
  movieId: string;
  movie: MovieSummary;
  auto: boolean;
  pickedAt: string;
};
export type Draft = {
  league: League;
  version: number;
  picks: DraftPick[];
  clock: {
    overall: number;
    userId: string;
    deadlineAt: string | null;
    pausedRemainingMs: number | null;
  } | null;
  eligibleCount: number;
  available: {
    items: MovieSummary[];
    nextCursor: string | null;
  };
  queue: MovieSummary[];
  autoPick: boolean;
};
export type Trade = {
  id: string;
  leagueId: string;
  fromId: string;
  toId: string;
  give: string[];
  get: string[];
  giveMovies: MovieSummary[];
  getMovies: MovieSummary[];
  state: "pending" | "accepted" | "declined" | "countered" | "cancelled" | "vetoed";
  createdAt: string;
  resolvedAt: string | null;
  vetoDeadlineAt: string | null;
};
export type CategorySetup = {
  id?: string;
  name: string;
  points: number;
  nominees: {
    id?: string;
    name: string;
    movieId?: string | null;
  }[];
};
export type CeremonyTemplate = {
  ceremony: number;
  filmYear: number;
  startsAt: string | null;
  categories: CategorySetup[];
};
export type PoolSummary = {
  id: string;
  hostId: string;
  name: string;
  inviteCode: string;
  lockAt: string;
  state: "open" | "locked" | "scoring" | "final";
  version: number;
  playerCount: number;
  ballotStatus: "empty" | "partial" | "complete";
  finalRank: number | null;
};
export type PoolCategory = {
  id: string;
  name: string;
  points: number;
  nominees: {
    id: string;
    position: number;
    name: string;
    movieId: string | null;
  }[];
  winnerIds: string[];
  announcedAt: string | null;
};
export type Ballot = {
  poolId: string;
  userId: string;
  picks: {
    [key: string]: string;
  };
  submittedAt: string | null;
};
export type Pool = {
  id: string;
  hostId: string;
  name: string;
  inviteCode: string;
  lockAt: string;
  state: "open" | "locked" | "scoring" | "final";
  version: number;
  categories: PoolCategory[];
  movies: {
    id: string;
    title: string;
    year: number | null;
    releaseDate: string | null;
    runtimeMin: number | null;
    posterUrl: string | null;
    directorNames: string[];
    aggregate: number | null;
    isWatched: boolean;
    isOnWatchlist: boolean;
  }[];
  players: {
    userId: string;
    user: UserSummary;
    ballotStatus: "empty" | "partial" | "complete";
    pickedPositions: number[];
  }[];
  ballot: Ballot;
};
export type PoolStanding = {
  userId: string;
  user: UserSummary;
  ballotStatus: "empty" | "partial" | "complete";
  pickedPositions: number[];
  score: number;
  rank: number;
  correctCount: number;
  maxScore: number;
};
export type RosterEntry = {
  userId: string;
  movie: MovieSummary;
  dailyChange: number;
  isDelayed: boolean;
};
export type LeagueActivity = {
  id: string;
  createdAt: string;
  event:
    | {
        kind: "score";
        movie: {
          id: string;
          title: string;
          posterUrl: string | null;
        };
        pointsChange: number;
        scores: {
          lb: number | null;
          imdb: number | null;
          tmdb: number | null;
        };
        previousScores: {
          lb: number | null;
          imdb: number | null;
          tmdb: number | null;
        };
      }
    | {
        kind: "trade" | "veto";
        tradeId: string;
        fromId: string;
        toId: string;
        giveTitles: string[];
        getTitles: string[];
      }
    | {
        kind: "delay";
        userId: string;
        movie: {
          id: string;
          title: string;
          posterUrl: string | null;
        };
      }
    | {
        kind: "replacement";
        userId: string;
        movie: {
          id: string;
          title: string;
          posterUrl: string | null;
        };
        replacedTitle: string;
      }
    | {
        kind: "champion";
        userId: string;
        points: number;
      };
};
export type LeagueHome = {
  league: League;
  daysLeft: number;
  rosterEntries: RosterEntry[];
  history: {
    date: string;
    points: number[];
  }[];
  activity: {
    items: LeagueActivity[];
    nextCursor: string | null;
  };
  openOffers: Trade[];
  tradeHistory: {
    items: Trade[];
    nextCursor: string | null;
  };
  nextSeason: {
    leagueId: string;
    isJoined: boolean;
  } | null;
};
export type Filmmaker = {
  id: string;
  name: string;
  role: "director" | "actor";
  photoUrl: string | null;
};
export type MovieOwner = {
  leagueId: string;
  leagueName: string;
  user: UserSummary;
};
export type MovieDetail = {
  id: string;
  title: string;
  year: number | null;
  releaseDate: string | null;
  runtimeMin: number | null;
  posterUrl: string | null;
  directorNames: string[];
  aggregate: number | null;
  synopsis: string | null;
  genres: string[];
  externalIds: {
    imdb: string | null;
    tmdb: number | null;
    lb: string | null;
  };
  srcScores: {
    lb: number | null;
    imdb: number | null;
    tmdb: number | null;
  };
  scoresUpdatedAt: string;
  scoresNote: string | null;
  credits: Filmmaker[];
  viewerState: ViewerMovieState;
  isOnWatchlist: boolean;
  friendRatings: {
    user: UserSummary;
    rating: number;
  }[];
  reviews: Review[];
  thoughts: Thought[];
  owners: MovieOwner[];
};
export type FollowableUser = {
  id: string;
  handle: string | null;
  displayName: string;
  photoUrl: string | null;
  isFollowing: boolean;
};
export type FilmmakerResult = {
  id: string;
  name: string;
  role: "director" | "actor";
  photoUrl: string | null;
  knownFor: string[];
};
export type FilmmakerDetail = {
  id: string;
  name: string;
  role: "director" | "actor";
  photoUrl: string | null;
  filmography: {
    id: string;
    title: string;
    year: number | null;
    releaseDate: string | null;
    runtimeMin: number | null;
    posterUrl: string | null;
    directorNames: string[];
    aggregate: number | null;
    roles: ("director" | "actor")[];
    isWatched: boolean;
  }[];
};
export type FeedItem =
  | {
      id: string;
      actorId: string;
      actor: UserSummary;
      objectId: string;
      createdAt: string;
      heat: number;
      likeCount: number;
      isLiked: boolean;
      verb: "logged" | "rated";
      viewing: {
        movie: MovieSummary;
        rating: number | null;
        rewatch: boolean;
        watchedOn: string | null;
      };
    }
  | {
      id: string;
      actorId: string;
      actor: UserSummary;
      objectId: string;
      createdAt: string;
      heat: number;
      likeCount: number;
      isLiked: boolean;
      verb: "listed";
      list: {
        title: string;
        itemCount: number;
        previewMovies: MovieSummary[];
      };
    }
  | {
      id: string;
      actorId: string;
      actor: UserSummary;
      objectId: string;
      createdAt: string;
      heat: number;
      likeCount: number;
      isLiked: boolean;
      verb: "reviewed";
      review: Review;
    }
  | {
      id: string;
      actorId: string;
      actor: UserSummary;
      objectId: string;
      createdAt: string;
      heat: number;
      likeCount: number;
      isLiked: boolean;
      verb: "thought";
      thought: Thought;
    };
export type FollowSuggestion = {
  user: UserSummary;
  reason: "league" | "pool" | "follower" | "network" | "active";
};
export type PendingAction = {
  kind: "draft_live" | "trade" | "draft" | "invite" | "draft_missed" | "ballot";
  targetId: string;
  name: string;
  dueAt: string | null;
} | null;
export type ProfileStats = {
  filmCount: number;
  hours: number;
  averageRating: number | null;
};
export type Badge = {
  id: string;
  userId: string;
  kind: "league_champion" | "sharp_eye" | "perfect_ballot" | "pool_champion";
  sourceId: string;
  detail: string;
  earnedAt: string;
};
export type Profile = {
  id: string;
  handle: string | null;
  displayName: string;
  photoUrl: string | null;
  bio: string;
  logline: string;
  bannerUrl: string | null;
  top4: string[];
  createdAt: string;
  topMovies: MovieSummary[];
  recentViewings: {
    id: string;
    movie: MovieSummary;
    rating: number | null;
  }[];
  followerCount: number;
  followingCount: number;
  isFollowing: boolean;
  isFollower: boolean;
  stats: ProfileStats;
  badges: Badge[];
  achievements: {
    kind:
      | "first_film"
      | "films_25"
      | "films_100"
      | "films_500"
      | "first_review"
      | "reviews_25"
      | "first_draft"
      | "first_trade"
      | "seasons_3";
    progress: number;
    target: number;
  }[];
};
export type ImportSummary = {
  id: string;
  state: "running" | "complete" | "failed";
  fileName: string;
  createdAt: string;
  rowCount: number;
  processedCount: number;
  counts: {
    imported: number;
    present: number;
    unmatched: number;
    skipped: number;
  };
  warningCount: number;
  unmatchedFilmCount: number;
  importedKinds: {
    kind:
      | "other"
      | "entry"
      | "rating"
      | "review"
      | "watched"
      | "watchlist"
      | "list"
      | "list_item"
      | "favorite";
    count: number;
  }[];
};
export type ImportRow = {
  filePath: string;
  rowNumber: number;
  title: string;
  year: number | null;
  skipReason:
    | (
        | "deleted_at_source"
        | "orphaned_at_source"
        | "like"
        | "comment"
        | "unrecognized_file"
        | "not_a_film"
        | "missing_title"
        | "extra_cells"
        | "altered_by_spreadsheet"
        | "invalid_date"
        | "future_date"
        | "removed_by_user"
        | "top4_not_empty"
        | null
      )
    | (
        | "deleted_at_source"
        | "orphaned_at_source"
        | "like"
        | "comment"
        | "unrecognized_file"
        | "not_a_film"
        | "missing_title"
        | "extra_cells"
        | "altered_by_spreadsheet"
        | "invalid_date"
        | "future_date"
        | "removed_by_user"
        | "top4_not_empty"
        | null
      );
  warning:
    | (
        | "invalid_rating"
        | "missing_watch_date"
        | "different_rating"
        | "truncated_text"
        | "omitted_note"
        | null
      )
    | (
        | "invalid_rating"
        | "missing_watch_date"
        | "different_rating"
        | "truncated_text"
        | "omitted_note"
        | null
      );
};
export type UnmatchedFilm = {
  filmKey: string;
  title: string;
  year: number | null;
  rowCount: number;
  candidates: MovieSummary[];
};
export const {
  useGetHealthQuery,
  useGetCurrentUserQuery,
  useUpdateCurrentUserMutation,
  useDeleteAccountMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useSearchMoviesQuery,
  useListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingMutation,
  useRegisterDeviceMutation,
  useLikeActivityMutation,
  useUnlikeActivityMutation,
  useListConversationsQuery,
  useCreateConversationMutation,
  useCountUnreadConversationsQuery,
  useGetConversationQuery,
  useRenameGroupMutation,
  useAddGroupMembersMutation,
  useRemoveGroupMemberMutation,
  useMuteConversationMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useDeleteMessageMutation,
  useMarkConversationReadMutation,
  usePublishTypingMutation,
  useGetMessageSettingsQuery,
  useUpdateMessageSettingsMutation,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useSignOutEverywhereMutation,
  useGetSignInOptionsQuery,
  useStartSocialSignInMutation,
  useCompleteSocialSignInMutation,
  useCreateReviewMutation,
  useGetReviewQuery,
  useUpdateReviewMutation,
  useDeleteReviewMutation,
  useListMovieReviewsQuery,
  useListMemberReviewsQuery,
  useListRepliesQuery,
  useCreateReplyMutation,
  useDeleteReplyMutation,
  useCreateThoughtMutation,
  useListSubjectThoughtsQuery,
  useGetThoughtSubjectQuery,
  useDeleteThoughtMutation,
  useListMemberThoughtsQuery,
  useListWatchlistQuery,
  useAddToWatchlistMutation,
  useRemoveFromWatchlistMutation,
  useListOwnListsQuery,
  useSaveListMutation,
  useListMemberListsQuery,
  useGetMovieMembershipsQuery,
  useGetListQuery,
  useDeleteListMutation,
  useAddListItemMutation,
  useRemoveListItemMutation,
  useMoveListItemsMutation,
  useInviteListCollaboratorMutation,
  useRemoveListCollaboratorMutation,
  useListJournalQuery,
  useSaveJournalEntryMutation,
  useDeleteJournalEntryMutation,
  useListLocationsQuery,
  useGetJournalStatsQuery,
  useListWatchedMoviesQuery,
  useGetViewerMovieStateQuery,
  useListMemberJournalQuery,
  useRateMovieMutation,
  useMarkWatchedMutation,
  useListLeaguesQuery,
  useCreateLeagueMutation,
  useCountEligibleMoviesQuery,
  useGetLeagueQuery,
  useUpdateLeagueMutation,
  useDeleteLeagueMutation,
  useJoinLeagueMutation,
  useInviteLeagueMemberMutation,
  useAcceptLeagueInviteMutation,
  useDeclineLeagueInviteMutation,
  useGetDraftQuery,
  useSearchAvailableMoviesQuery,
  useMakePickMutation,
  useSaveQueueMutation,
  useSetAutoPickMutation,
  useStartDraftMutation,
  usePauseDraftMutation,
  useResumeDraftMutation,
  useUndoPickMutation,
  useProposeTradeMutation,
  useGetTradeQuery,
  useCounterTradeMutation,
  useAcceptTradeMutation,
  useDeclineTradeMutation,
  useCancelTradeMutation,
  useVetoTradeMutation,
  useListTradeHistoryQuery,
  useListCeremonyTemplatesQuery,
  useListPoolsQuery,
  useCreatePoolMutation,
  useJoinPoolMutation,
  useGetPoolQuery,
  useUpdatePoolMutation,
  useDeletePoolMutation,
  useLeavePoolMutation,
  useRemovePoolPlayerMutation,
  useSaveBallotMutation,
  useLockBallotsMutation,
  useSetWinnersMutation,
  useFinalizePoolMutation,
  useGetLeaderboardQuery,
  useGetLeagueHomeQuery,
  useListLeagueActivityQuery,
  useSearchReplacementsQuery,
  useReplaceDelayedMovieMutation,
  useLeaveLeagueMutation,
  useRemoveLeagueMemberMutation,
  useTransferCommissionerMutation,
  useCloseSeasonMutation,
  useStartNextSeasonMutation,
  useGetMovieQuery,
  useSearchUsersQuery,
  useSearchFilmmakersQuery,
  useGetFilmmakerQuery,
  useGetFeedQuery,
  useGetPendingActionQuery,
  useGetProfileQuery,
  useListFollowersQuery,
  useListFollowingQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useUploadProfileImageMutation,
  useRemoveProfileImageMutation,
  useStartImportMutation,
  useListImportsQuery,
  useGetImportQuery,
  useUndoImportMutation,
  useListImportRowsQuery,
  useListUnmatchedFilmsQuery,
  useMatchImportedFilmMutation,
  useCreateReportMutation,
  useExportUserDataQuery,
} = injectedRtkApi;

const pagedApi = injectedRtkApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockedUsersPages: build.infiniteQuery<
      ListBlockedUsersApiResponse,
      Omit<ListBlockedUsersApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/me/blocks`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["relationships"],
    }),
    searchMoviesPages: build.infiniteQuery<
      SearchMoviesApiResponse,
      Omit<SearchMoviesApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/movies`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: [],
    }),
    listNotificationsPages: build.infiniteQuery<
      ListNotificationsApiResponse,
      Omit<ListNotificationsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/notifications`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["notifications", "relationships"],
    }),
    listConversationsPages: build.infiniteQuery<
      ListConversationsApiResponse,
      Omit<ListConversationsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/conversations`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["conversations", "relationships"],
    }),
    listMessagesPages: build.infiniteQuery<
      ListMessagesApiResponse,
      Omit<ListMessagesApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/conversations/${encodeURIComponent(id)}/messages`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["messages", "relationships"],
    }),
    listMovieReviewsPages: build.infiniteQuery<
      ListMovieReviewsApiResponse,
      Omit<ListMovieReviewsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/movies/${encodeURIComponent(id)}/reviews`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["reviews", "journal", "relationships"],
    }),
    listMemberReviewsPages: build.infiniteQuery<
      ListMemberReviewsApiResponse,
      Omit<ListMemberReviewsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${encodeURIComponent(id)}/reviews`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["reviews", "journal", "relationships"],
    }),
    listRepliesPages: build.infiniteQuery<
      ListRepliesApiResponse,
      Omit<ListRepliesApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/reviews/${encodeURIComponent(id)}/replies`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["reviews", "journal", "relationships"],
    }),
    listSubjectThoughtsPages: build.infiniteQuery<
      ListSubjectThoughtsApiResponse,
      Omit<ListSubjectThoughtsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/thoughts`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["thoughts", "relationships"],
    }),
    listMemberThoughtsPages: build.infiniteQuery<
      ListMemberThoughtsApiResponse,
      Omit<ListMemberThoughtsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${encodeURIComponent(id)}/thoughts`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["thoughts", "relationships"],
    }),
    listWatchlistPages: build.infiniteQuery<
      ListWatchlistApiResponse,
      Omit<ListWatchlistApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/watchlist`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["watchlist"],
    }),
    listOwnListsPages: build.infiniteQuery<
      ListOwnListsApiResponse,
      Omit<ListOwnListsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/lists`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["lists", "relationships"],
    }),
    listMemberListsPages: build.infiniteQuery<
      ListMemberListsApiResponse,
      Omit<ListMemberListsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${encodeURIComponent(id)}/lists`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["lists", "relationships"],
    }),
    getListPages: build.infiniteQuery<
      GetListApiResponse,
      Omit<GetListApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/lists/${encodeURIComponent(id)}`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["lists", "relationships", "journal"],
    }),
    listJournalPages: build.infiniteQuery<
      ListJournalApiResponse,
      Omit<ListJournalApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/journal`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["journal", "reviews"],
    }),
    listLocationsPages: build.infiniteQuery<
      ListLocationsApiResponse,
      Omit<ListLocationsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/journal/locations`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["journal"],
    }),
    listWatchedMoviesPages: build.infiniteQuery<
      ListWatchedMoviesApiResponse,
      Omit<ListWatchedMoviesApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/journal/movies`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["journal"],
    }),
    listMemberJournalPages: build.infiniteQuery<
      ListMemberJournalApiResponse,
      Omit<ListMemberJournalApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${encodeURIComponent(id)}/journal`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["journal", "relationships"],
    }),
    listLeaguesPages: build.infiniteQuery<
      ListLeaguesApiResponse,
      Omit<ListLeaguesApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/leagues`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["leagues", "relationships"],
    }),
    searchAvailableMoviesPages: build.infiniteQuery<
      SearchAvailableMoviesApiResponse,
      Omit<SearchAvailableMoviesApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/leagues/${encodeURIComponent(id)}/available-movies`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["leagues", "available-movies"],
    }),
    listTradeHistoryPages: build.infiniteQuery<
      ListTradeHistoryApiResponse,
      Omit<ListTradeHistoryApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/leagues/${encodeURIComponent(id)}/trade-history`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["leagues"],
    }),
    listCeremonyTemplatesPages: build.infiniteQuery<
      ListCeremonyTemplatesApiResponse,
      Omit<ListCeremonyTemplatesApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/ceremony-templates`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: [],
    }),
    listPoolsPages: build.infiniteQuery<
      ListPoolsApiResponse,
      Omit<ListPoolsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/pools`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["pools"],
    }),
    getLeaderboardPages: build.infiniteQuery<
      GetLeaderboardApiResponse,
      Omit<GetLeaderboardApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/pools/${encodeURIComponent(id)}/leaderboard`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: [],
    }),
    listLeagueActivityPages: build.infiniteQuery<
      ListLeagueActivityApiResponse,
      Omit<ListLeagueActivityApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/leagues/${encodeURIComponent(id)}/activity`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["leagues"],
    }),
    searchReplacementsPages: build.infiniteQuery<
      SearchReplacementsApiResponse,
      Omit<SearchReplacementsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/leagues/${encodeURIComponent(id)}/replacements`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["leagues"],
    }),
    searchUsersPages: build.infiniteQuery<
      SearchUsersApiResponse,
      Omit<SearchUsersApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/users`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["relationships"],
    }),
    searchFilmmakersPages: build.infiniteQuery<
      SearchFilmmakersApiResponse,
      Omit<SearchFilmmakersApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/filmmakers`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: [],
    }),
    getFeedPages: build.infiniteQuery<
      GetFeedApiResponse,
      Omit<GetFeedApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/feed`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["relationships"],
    }),
    listFollowersPages: build.infiniteQuery<
      ListFollowersApiResponse,
      Omit<ListFollowersApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${encodeURIComponent(id)}/followers`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["relationships", "users"],
    }),
    listFollowingPages: build.infiniteQuery<
      ListFollowingApiResponse,
      Omit<ListFollowingApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/users/${encodeURIComponent(id)}/following`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["relationships", "users"],
    }),
    listImportsPages: build.infiniteQuery<
      ListImportsApiResponse,
      Omit<ListImportsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { ...params }, pageParam }) => ({
        url: `/imports`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["imports"],
    }),
    listImportRowsPages: build.infiniteQuery<
      ListImportRowsApiResponse,
      Omit<ListImportRowsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/imports/${encodeURIComponent(id)}/rows`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["imports"],
    }),
    listUnmatchedFilmsPages: build.infiniteQuery<
      ListUnmatchedFilmsApiResponse,
      Omit<ListUnmatchedFilmsApiArg, "cursor">,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { id, ...params }, pageParam }) => ({
        url: `/imports/${encodeURIComponent(id)}/unmatched-films`,
        params: { ...params, cursor: pageParam },
      }),
      providesTags: ["imports"],
    }),
  }),
});
export { pagedApi as api };
export const {
  useListBlockedUsersPagesInfiniteQuery,
  useSearchMoviesPagesInfiniteQuery,
  useListNotificationsPagesInfiniteQuery,
  useListConversationsPagesInfiniteQuery,
  useListMessagesPagesInfiniteQuery,
  useListMovieReviewsPagesInfiniteQuery,
  useListMemberReviewsPagesInfiniteQuery,
  useListRepliesPagesInfiniteQuery,
  useListSubjectThoughtsPagesInfiniteQuery,
  useListMemberThoughtsPagesInfiniteQuery,
  useListWatchlistPagesInfiniteQuery,
  useListOwnListsPagesInfiniteQuery,
  useListMemberListsPagesInfiniteQuery,
  useGetListPagesInfiniteQuery,
  useListJournalPagesInfiniteQuery,
  useListLocationsPagesInfiniteQuery,
  useListWatchedMoviesPagesInfiniteQuery,
  useListMemberJournalPagesInfiniteQuery,
  useListLeaguesPagesInfiniteQuery,
  useSearchAvailableMoviesPagesInfiniteQuery,
  useListTradeHistoryPagesInfiniteQuery,
  useListCeremonyTemplatesPagesInfiniteQuery,
  useListPoolsPagesInfiniteQuery,
  useGetLeaderboardPagesInfiniteQuery,
  useListLeagueActivityPagesInfiniteQuery,
  useSearchReplacementsPagesInfiniteQuery,
  useSearchUsersPagesInfiniteQuery,
  useSearchFilmmakersPagesInfiniteQuery,
  useGetFeedPagesInfiniteQuery,
  useListFollowersPagesInfiniteQuery,
  useListFollowingPagesInfiniteQuery,
  useListImportsPagesInfiniteQuery,
  useListImportRowsPagesInfiniteQuery,
  useListUnmatchedFilmsPagesInfiniteQuery,
} = pagedApi;
