import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "organizations",
  "dashboard",
  "tasks",
  "attachments",
  "cascades",
  "notifications",
  "goals",
  "pulses",
  "teams",
  "meetings",
  "calendars",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      listSignInMethods: build.query<
        ListSignInMethodsApiResponse,
        ListSignInMethodsApiArg
      >({
        query: () => ({ url: `/auth/methods` }),
        providesTags: ["auth"],
      }),
      signInWithPassword: build.mutation<
        SignInWithPasswordApiResponse,
        SignInWithPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.passwordSignIn,
        }),
        invalidatesTags: [],
      }),
      startAuthorization: build.mutation<
        StartAuthorizationApiResponse,
        StartAuthorizationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/oauth/${queryArg.provider}/start`,
          method: "POST",
          body: queryArg.authorizationStart,
        }),
        invalidatesTags: [],
      }),
      signInWithProvider: build.mutation<
        SignInWithProviderApiResponse,
        SignInWithProviderApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/oauth/${queryArg.provider}`,
          method: "POST",
          body: queryArg.providerSignIn,
        }),
        invalidatesTags: [],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-resets`,
          method: "POST",
          body: queryArg.passwordResetCreate,
        }),
        invalidatesTags: [],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: [],
      }),
      signOutAllDevices: build.mutation<
        SignOutAllDevicesApiResponse,
        SignOutAllDevicesApiArg
      >({
        query: () => ({ url: `/auth/logout-all`, method: "POST" }),
        invalidatesTags: [],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: [],
      }),
      getSignInPolicy: build.query<
        GetSignInPolicyApiResponse,
        GetSignInPolicyApiArg
      >({
        query: (queryArg) => ({ url: `/orgs/${queryArg.orgId}/signin-policy` }),
        providesTags: ["organizations"],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({ url: `/me/memberships` }),
        providesTags: ["organizations"],
      }),
      updateOrganization: build.mutation<
        UpdateOrganizationApiResponse,
        UpdateOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/organization`,
          method: "PATCH",
          body: queryArg.organizationUpdate,
        }),
        invalidatesTags: [],
      }),
      getSnapshot: build.query<GetSnapshotApiResponse, GetSnapshotApiArg>({
        query: () => ({ url: `/me/snapshot` }),
        providesTags: ["dashboard"],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          params: {
            scope: queryArg.scope,
            status: queryArg.status,
            ownerId: queryArg.ownerId,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["tasks"],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks`,
          method: "POST",
          body: queryArg.taskCreate,
        }),
        invalidatesTags: [],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: (queryArg) => ({ url: `/tasks/${queryArg.taskId}` }),
        providesTags: ["tasks"],
      }),
      updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}`,
          method: "PATCH",
          body: queryArg.taskUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteTask: build.mutation<DeleteTaskApiResponse, DeleteTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      completeTask: build.mutation<CompleteTaskApiResponse, CompleteTaskApiArg>(
        {
          query: (queryArg) => ({
            url: `/tasks/${queryArg.taskId}/complete`,
            method: "POST",
            body: queryArg.taskStatusChange,
          }),
          invalidatesTags: [],
        },
      ),
      reopenTask: build.mutation<ReopenTaskApiResponse, ReopenTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}/reopen`,
          method: "POST",
          body: queryArg.taskStatusChange,
        }),
        invalidatesTags: [],
      }),
      postponeTask: build.mutation<PostponeTaskApiResponse, PostponeTaskApiArg>(
        {
          query: (queryArg) => ({
            url: `/tasks/${queryArg.taskId}/postpones`,
            method: "POST",
            body: queryArg.postponeCreate,
          }),
          invalidatesTags: [],
        },
      ),
      followTask: build.mutation<FollowTaskApiResponse, FollowTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}/follow`,
          method: "PUT",
        }),
        invalidatesTags: [],
      }),
      unfollowTask: build.mutation<UnfollowTaskApiResponse, UnfollowTaskApiArg>(
        {
          query: (queryArg) => ({
            url: `/tasks/${queryArg.taskId}/follow`,
            method: "DELETE",
          }),
          invalidatesTags: [],
        },
      ),
      uploadAttachment: build.mutation<
        UploadAttachmentApiResponse,
        UploadAttachmentApiArg
      >({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}/attachments`,
          method: "POST",
          body: queryArg.body,
          params: {
            id: queryArg.id,
          },
        }),
        invalidatesTags: [],
      }),
      downloadAttachment: build.query<
        DownloadAttachmentApiResponse,
        DownloadAttachmentApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments/${queryArg.attachmentId}/file`,
        }),
        providesTags: ["attachments"],
      }),
      downloadThumbnail: build.query<
        DownloadThumbnailApiResponse,
        DownloadThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments/${queryArg.attachmentId}/thumbnail`,
        }),
        providesTags: ["attachments"],
      }),
      deleteAttachment: build.mutation<
        DeleteAttachmentApiResponse,
        DeleteAttachmentApiArg
      >({
        query: (queryArg) => ({
          url: `/attachments/${queryArg.attachmentId}`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      listCascades: build.query<ListCascadesApiResponse, ListCascadesApiArg>({
        query: (queryArg) => ({
          url: `/cascades`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["cascades"],
      }),
      createCascade: build.mutation<
        CreateCascadeApiResponse,
        CreateCascadeApiArg
      >({
        query: (queryArg) => ({
          url: `/cascades`,
          method: "POST",
          body: queryArg.cascadeCreate,
        }),
        invalidatesTags: [],
      }),
      countCascadeRecipients: build.query<
        CountCascadeRecipientsApiResponse,
        CountCascadeRecipientsApiArg
      >({
        query: () => ({ url: `/cascades/recipients` }),
        providesTags: ["cascades"],
      }),
      getCascade: build.query<GetCascadeApiResponse, GetCascadeApiArg>({
        query: (queryArg) => ({
          url: `/cascades/${queryArg.cascadeId}`,
          params: {
            taskId: queryArg.taskId,
          },
        }),
        providesTags: ["cascades"],
      }),
      withdrawCascade: build.mutation<
        WithdrawCascadeApiResponse,
        WithdrawCascadeApiArg
      >({
        query: (queryArg) => ({
          url: `/cascades/${queryArg.cascadeId}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      listTaskChildren: build.query<
        ListTaskChildrenApiResponse,
        ListTaskChildrenApiArg
      >({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}/children`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["cascades"],
      }),
      listPendingApprovals: build.query<
        ListPendingApprovalsApiResponse,
        ListPendingApprovalsApiArg
      >({
        query: (queryArg) => ({
          url: `/approvals`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["cascades"],
      }),
      approveTask: build.mutation<ApproveTaskApiResponse, ApproveTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}/approve`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      rejectTask: build.mutation<RejectTaskApiResponse, RejectTaskApiArg>({
        query: (queryArg) => ({
          url: `/tasks/${queryArg.taskId}/reject`,
          method: "POST",
          body: queryArg.rejection,
        }),
        invalidatesTags: [],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            unread: queryArg.unread,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read-all`, method: "POST" }),
        invalidatesTags: [],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${queryArg.notificationId}/read`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/me/notification-preferences` }),
        providesTags: ["notifications"],
      }),
      updateNotificationPreferences: build.mutation<
        UpdateNotificationPreferencesApiResponse,
        UpdateNotificationPreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-preferences`,
          method: "PUT",
          body: queryArg.notificationPreferences,
        }),
        invalidatesTags: [],
      }),
      listGoals: build.query<ListGoalsApiResponse, ListGoalsApiArg>({
        query: (queryArg) => ({
          url: `/goals`,
          params: {
            scope: queryArg.scope,
            ownerId: queryArg.ownerId,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["goals"],
      }),
      createGoal: build.mutation<CreateGoalApiResponse, CreateGoalApiArg>({
        query: (queryArg) => ({
          url: `/goals`,
          method: "POST",
          body: queryArg.goalCreate,
        }),
        invalidatesTags: [],
      }),
      getGoal: build.query<GetGoalApiResponse, GetGoalApiArg>({
        query: (queryArg) => ({ url: `/goals/${queryArg.goalId}` }),
        providesTags: ["goals"],
      }),
      editGoal: build.mutation<EditGoalApiResponse, EditGoalApiArg>({
        query: (queryArg) => ({
          url: `/goals/${queryArg.goalId}`,
          method: "PUT",
          body: queryArg.goalEdit,
        }),
        invalidatesTags: [],
      }),
      deleteGoal: build.mutation<DeleteGoalApiResponse, DeleteGoalApiArg>({
        query: (queryArg) => ({
          url: `/goals/${queryArg.goalId}`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      listGoalChildren: build.query<
        ListGoalChildrenApiResponse,
        ListGoalChildrenApiArg
      >({
        query: (queryArg) => ({
          url: `/goals/${queryArg.goalId}/children`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["goals"],
      }),
      listGoalUpdates: build.query<
        ListGoalUpdatesApiResponse,
        ListGoalUpdatesApiArg
      >({
        query: (queryArg) => ({
          url: `/goals/${queryArg.goalId}/updates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["goals"],
      }),
      recordGoalValue: build.mutation<
        RecordGoalValueApiResponse,
        RecordGoalValueApiArg
      >({
        query: (queryArg) => ({
          url: `/goals/${queryArg.goalId}/updates`,
          method: "POST",
          body: queryArg.goalUpdateCreate,
        }),
        invalidatesTags: [],
      }),
      markPrimaryGoal: build.mutation<
        MarkPrimaryGoalApiResponse,
        MarkPrimaryGoalApiArg
      >({
        query: (queryArg) => ({
          url: `/goals/${queryArg.goalId}/primary`,
          method: "PUT",
        }),
        invalidatesTags: [],
      }),
      unmarkPrimaryGoal: build.mutation<
        UnmarkPrimaryGoalApiResponse,
        UnmarkPrimaryGoalApiArg
      >({
        query: (queryArg) => ({
          url: `/goals/${queryArg.goalId}/primary`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      listPulses: build.query<ListPulsesApiResponse, ListPulsesApiArg>({
        query: (queryArg) => ({
          url: `/pulses`,
          params: {
            recipientId: queryArg.recipientId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["pulses"],
      }),
      requestPulses: build.mutation<
        RequestPulsesApiResponse,
        RequestPulsesApiArg
      >({
        query: (queryArg) => ({
          url: `/pulses`,
          method: "POST",
          body: queryArg.pulseBatchCreate,
        }),
        invalidatesTags: [],
      }),
      getPulse: build.query<GetPulseApiResponse, GetPulseApiArg>({
        query: (queryArg) => ({ url: `/pulses/${queryArg.requestId}` }),
        providesTags: ["pulses"],
      }),
      submitPulse: build.mutation<SubmitPulseApiResponse, SubmitPulseApiArg>({
        query: (queryArg) => ({
          url: `/pulses/${queryArg.requestId}/answers`,
          method: "PUT",
          body: queryArg.pulseSubmission,
        }),
        invalidatesTags: [],
      }),
      getPulseOverview: build.query<
        GetPulseOverviewApiResponse,
        GetPulseOverviewApiArg
      >({
        query: (queryArg) => ({
          url: `/pulse-overview`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["pulses"],
      }),
      createPulseSchedule: build.mutation<
        CreatePulseScheduleApiResponse,
        CreatePulseScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/pulse-schedules`,
          method: "POST",
          body: queryArg.pulseScheduleCreate,
        }),
        invalidatesTags: [],
      }),
      editPulseSchedule: build.mutation<
        EditPulseScheduleApiResponse,
        EditPulseScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/pulse-schedules/${queryArg.scheduleId}`,
          method: "PUT",
          body: queryArg.pulseScheduleEdit,
        }),
        invalidatesTags: [],
      }),
      deletePulseSchedule: build.mutation<
        DeletePulseScheduleApiResponse,
        DeletePulseScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/pulse-schedules/${queryArg.scheduleId}`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      pausePulseRecipient: build.mutation<
        PausePulseRecipientApiResponse,
        PausePulseRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/pulse-pauses/${queryArg.recipientId}`,
          method: "PUT",
          body: queryArg.pulsePauseEdit,
        }),
        invalidatesTags: [],
      }),
      resumePulseRecipient: build.mutation<
        ResumePulseRecipientApiResponse,
        ResumePulseRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/pulse-pauses/${queryArg.recipientId}`,
          method: "DELETE",
        }),
        invalidatesTags: [],
      }),
      getTeam: build.query<GetTeamApiResponse, GetTeamApiArg>({
        query: (queryArg) => ({
          url: `/team`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["teams"],
      }),
      getOrgChart: build.query<GetOrgChartApiResponse, GetOrgChartApiArg>({
        query: (queryArg) => ({
          url: `/org-chart`,
          params: {
            leadId: queryArg.leadId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["teams"],
      }),
      listAgendaTemplates: build.query<
        ListAgendaTemplatesApiResponse,
        ListAgendaTemplatesApiArg
      >({
        query: () => ({ url: `/agenda-templates` }),
        providesTags: ["meetings"],
      }),
      listMeetings: build.query<ListMeetingsApiResponse, ListMeetingsApiArg>({
        query: (queryArg) => ({
          url: `/meetings`,
          params: {
            period: queryArg.period,
            pairId: queryArg.pairId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["meetings"],
      }),
      scheduleMeeting: build.mutation<
        ScheduleMeetingApiResponse,
        ScheduleMeetingApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings`,
          method: "POST",
          body: queryArg.meetingCreate,
        }),
        invalidatesTags: [],
      }),
      getMeeting: build.query<GetMeetingApiResponse, GetMeetingApiArg>({
        query: (queryArg) => ({ url: `/meetings/${queryArg.meetingId}` }),
        providesTags: ["meetings"],
      }),
      getPrepSummary: build.query<
        GetPrepSummaryApiResponse,
        GetPrepSummaryApiArg
      >({
        query: (queryArg) => ({ url: `/meetings/${queryArg.meetingId}/prep` }),
        providesTags: ["meetings"],
      }),
      moveMeeting: build.mutation<MoveMeetingApiResponse, MoveMeetingApiArg>({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/move`,
          method: "POST",
          body: queryArg.meetingMove,
        }),
        invalidatesTags: [],
      }),
      updateCallLink: build.mutation<
        UpdateCallLinkApiResponse,
        UpdateCallLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/call-link`,
          method: "PUT",
          body: queryArg.callLinkUpdate,
        }),
        invalidatesTags: [],
      }),
      cancelMeeting: build.mutation<
        CancelMeetingApiResponse,
        CancelMeetingApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/cancel`,
          method: "POST",
          body: queryArg.meetingCancellation,
        }),
        invalidatesTags: [],
      }),
      addAgendaItem: build.mutation<
        AddAgendaItemApiResponse,
        AddAgendaItemApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/agenda`,
          method: "POST",
          body: queryArg.agendaItemCreate,
        }),
        invalidatesTags: [],
      }),
      updateAgendaItem: build.mutation<
        UpdateAgendaItemApiResponse,
        UpdateAgendaItemApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/agenda/${queryArg.itemId}`,
          method: "PATCH",
          body: queryArg.agendaItemUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteAgendaItem: build.mutation<
        DeleteAgendaItemApiResponse,
        DeleteAgendaItemApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/agenda/${queryArg.itemId}/delete`,
          method: "POST",
          body: queryArg.agendaItemDeletion,
        }),
        invalidatesTags: [],
      }),
      tickAgendaItem: build.mutation<
        TickAgendaItemApiResponse,
        TickAgendaItemApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/agenda/${queryArg.itemId}/tick`,
          method: "POST",
          body: queryArg.agendaItemTick,
        }),
        invalidatesTags: [],
      }),
      moveAgendaItem: build.mutation<
        MoveAgendaItemApiResponse,
        MoveAgendaItemApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/agenda/${queryArg.itemId}/move`,
          method: "POST",
          body: queryArg.agendaItemMove,
        }),
        invalidatesTags: [],
      }),
      saveManualNotes: build.mutation<
        SaveManualNotesApiResponse,
        SaveManualNotesApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/notes`,
          method: "PUT",
          body: queryArg.manualNotesUpdate,
        }),
        invalidatesTags: [],
      }),
      acceptSuggestedTask: build.mutation<
        AcceptSuggestedTaskApiResponse,
        AcceptSuggestedTaskApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/suggested-tasks/${queryArg.suggestionId}/accept`,
          method: "POST",
          body: queryArg.suggestedTaskAcceptance,
        }),
        invalidatesTags: [],
      }),
      requestNotetaker: build.mutation<
        RequestNotetakerApiResponse,
        RequestNotetakerApiArg
      >({
        query: (queryArg) => ({
          url: `/meetings/${queryArg.meetingId}/notetaker`,
          method: "POST",
        }),
        invalidatesTags: [],
      }),
      getCalendarStatus: build.query<
        GetCalendarStatusApiResponse,
        GetCalendarStatusApiArg
      >({
        query: () => ({ url: `/calendar` }),
        providesTags: ["calendars"],
      }),
      disconnectCalendar: build.mutation<
        DisconnectCalendarApiResponse,
        DisconnectCalendarApiArg
      >({
        query: () => ({ url: `/calendar`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      connectCalendar: build.mutation<
        ConnectCalendarApiResponse,
        ConnectCalendarApiArg
      >({
        query: (queryArg) => ({
          url: `/calendar/connect`,
          method: "POST",
          body: queryArg.calendarConnect,
        }),
        invalidatesTags: [],
      }),
      completeCalendarConnection: build.mutation<
        CompleteCalendarConnectionApiResponse,
        CompleteCalendarConnectionApiArg
      >({
        query: (queryArg) => ({
          url: `/calendar/complete`,
          method: "POST",
          body: queryArg.calendarGrant,
        }),
        invalidatesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type ListSignInMethodsApiResponse =
  /** status 200 Successful Response */ SignInMethods;
export type ListSignInMethodsApiArg = void;
export type SignInWithPasswordApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type SignInWithPasswordApiArg = {
  passwordSignIn: PasswordSignIn;
};
export type StartAuthorizationApiResponse =
  /** status 200 Successful Response */ AuthorizationRead;
export type StartAuthorizationApiArg = {
  provider: "google" | "microsoft";
  authorizationStart: AuthorizationStart;
};
export type SignInWithProviderApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type SignInWithProviderApiArg = {
  provider: "google" | "microsoft";
  providerSignIn: ProviderSignIn;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetCreate: PasswordResetCreate;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignOutAllDevicesApiResponse = unknown;
export type SignOutAllDevicesApiArg = void;
export type UpdateUserApiResponse =
  /** status 200 Successful Response */ UserRead;
export type UpdateUserApiArg = {
  userUpdate: UserUpdate;
};
export type GetSignInPolicyApiResponse =
  /** status 200 Successful Response */ SignInPolicyRead;
export type GetSignInPolicyApiArg = {
  orgId: string;
};
export type ListMembershipsApiResponse =
  /** status 200 Successful Response */ MembershipRead[];
export type ListMembershipsApiArg = void;
export type UpdateOrganizationApiResponse =
  /** status 200 Successful Response */ OrganizationRead;
export type UpdateOrganizationApiArg = {
  organizationUpdate: OrganizationUpdate;
};
export type GetSnapshotApiResponse =
  /** status 200 Successful Response */ Snapshot;
export type GetSnapshotApiArg = void;
export type ListTasksApiResponse =
  /** status 200 Successful Response */ PageTaskRead;
export type ListTasksApiArg = {
  scope?: "owned" | "following";
  status?: "unfinished" | "done" | "all";
  ownerId?: string | null;
  search?: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateTaskApiResponse =
  /** status 201 Successful Response */ TaskRead;
export type CreateTaskApiArg = {
  taskCreate: TaskCreate;
};
export type GetTaskApiResponse = /** status 200 Successful Response */ TaskRead;
export type GetTaskApiArg = {
  taskId: string;
};
export type UpdateTaskApiResponse =
  /** status 200 Successful Response */ TaskRead;
export type UpdateTaskApiArg = {
  taskId: string;
  taskUpdate: TaskUpdate;
};
export type DeleteTaskApiResponse = unknown;
export type DeleteTaskApiArg = {
  taskId: string;
};
export type CompleteTaskApiResponse =
  /** status 200 Successful Response */ TaskRead;
export type CompleteTaskApiArg = {
  taskId: string;
  taskStatusChange: TaskStatusChange;
};
export type ReopenTaskApiResponse =
  /** status 200 Successful Response */ TaskRead;
export type ReopenTaskApiArg = {
  taskId: string;
  taskStatusChange: TaskStatusChange;
};
export type PostponeTaskApiResponse =
  /** status 201 Successful Response */ TaskRead;
export type PostponeTaskApiArg = {
  taskId: string;
  postponeCreate: PostponeCreate;
};
export type FollowTaskApiResponse = unknown;
export type FollowTaskApiArg = {
  taskId: string;
};
export type UnfollowTaskApiResponse = unknown;
export type UnfollowTaskApiArg = {
  taskId: string;
};
export type UploadAttachmentApiResponse =
  /** status 201 Successful Response */ AttachmentRead;
export type UploadAttachmentApiArg = {
  taskId: string;
  id?: string | null;
  body: {
    file: Blob;
  };
};
export type DownloadAttachmentApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadAttachmentApiArg = {
  attachmentId: string;
};
export type DownloadThumbnailApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadThumbnailApiArg = {
  attachmentId: string;
};
export type DeleteAttachmentApiResponse = unknown;
export type DeleteAttachmentApiArg = {
  attachmentId: string;
};
export type ListCascadesApiResponse =
  /** status 200 Successful Response */ PageCascadeRead;
export type ListCascadesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateCascadeApiResponse =
  /** status 201 Successful Response */ CascadeDetail;
export type CreateCascadeApiArg = {
  cascadeCreate: CascadeCreate;
};
export type CountCascadeRecipientsApiResponse =
  /** status 200 Successful Response */ CascadeRecipients;
export type CountCascadeRecipientsApiArg = void;
export type GetCascadeApiResponse =
  /** status 200 Successful Response */ CascadeDetail;
export type GetCascadeApiArg = {
  cascadeId: string;
  taskId?: string | null;
};
export type WithdrawCascadeApiResponse =
  /** status 200 Successful Response */ CascadeDetail;
export type WithdrawCascadeApiArg = {
  cascadeId: string;
};
export type ListTaskChildrenApiResponse =
  /** status 200 Successful Response */ PageCascadeNode;
export type ListTaskChildrenApiArg = {
  taskId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListPendingApprovalsApiResponse =
  /** status 200 Successful Response */ PageTaskRead;
export type ListPendingApprovalsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApproveTaskApiResponse =
  /** status 200 Successful Response */ TaskRead;
export type ApproveTaskApiArg = {
  taskId: string;
};
export type RejectTaskApiResponse =
  /** status 200 Successful Response */ TaskRead;
export type RejectTaskApiArg = {
  taskId: string;
  rejection: Rejection;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationRead;
export type ListNotificationsApiArg = {
  unread?: boolean;
  cursor?: string | null;
  limit?: number;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferences: NotificationPreferences;
};
export type ListGoalsApiResponse =
  /** status 200 Successful Response */ PageGoalRead;
export type ListGoalsApiArg = {
  scope?: "mine" | "team" | "public";
  ownerId?: string | null;
  search?: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateGoalApiResponse =
  /** status 201 Successful Response */ GoalDetail;
export type CreateGoalApiArg = {
  goalCreate: GoalCreate;
};
export type GetGoalApiResponse =
  /** status 200 Successful Response */ GoalDetail;
export type GetGoalApiArg = {
  goalId: string;
};
export type EditGoalApiResponse =
  /** status 200 Successful Response */ GoalDetail;
export type EditGoalApiArg = {
  goalId: string;
  goalEdit: GoalEdit;
};
export type DeleteGoalApiResponse = unknown;
export type DeleteGoalApiArg = {
  goalId: string;
};
export type ListGoalChildrenApiResponse =
  /** status 200 Successful Response */ PageGoalRead;
export type ListGoalChildrenApiArg = {
  goalId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListGoalUpdatesApiResponse =
  /** status 200 Successful Response */ PageGoalUpdateRead;
export type ListGoalUpdatesApiArg = {
  goalId: string;
  cursor?: string | null;
  limit?: number;
};
export type RecordGoalValueApiResponse =
  /** status 201 Successful Response */ GoalDetail;
export type RecordGoalValueApiArg = {
  goalId: string;
  goalUpdateCreate: GoalUpdateCreate;
};
export type MarkPrimaryGoalApiResponse =
  /** status 200 Successful Response */ GoalDetail;
export type MarkPrimaryGoalApiArg = {
  goalId: string;
};
export type UnmarkPrimaryGoalApiResponse =
  /** status 200 Successful Response */ GoalDetail;
export type UnmarkPrimaryGoalApiArg = {
  goalId: string;
};
export type ListPulsesApiResponse =
  /** status 200 Successful Response */ PagePulseRead;
export type ListPulsesApiArg = {
  recipientId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type RequestPulsesApiResponse =
  /** status 201 Successful Response */ PulseBatchRead;
export type RequestPulsesApiArg = {
  pulseBatchCreate: PulseBatchCreate;
};
export type GetPulseApiResponse =
  /** status 200 Successful Response */ PulseDetail;
export type GetPulseApiArg = {
  requestId: string;
};
export type SubmitPulseApiResponse =
  /** status 200 Successful Response */ PulseDetail;
export type SubmitPulseApiArg = {
  requestId: string;
  pulseSubmission: PulseSubmission;
};
export type GetPulseOverviewApiResponse =
  /** status 200 Successful Response */ PulseOverview;
export type GetPulseOverviewApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreatePulseScheduleApiResponse =
  /** status 201 Successful Response */ PulseScheduleRead;
export type CreatePulseScheduleApiArg = {
  pulseScheduleCreate: PulseScheduleCreate;
};
export type EditPulseScheduleApiResponse =
  /** status 200 Successful Response */ PulseScheduleRead;
export type EditPulseScheduleApiArg = {
  scheduleId: string;
  pulseScheduleEdit: PulseScheduleEdit;
};
export type DeletePulseScheduleApiResponse = unknown;
export type DeletePulseScheduleApiArg = {
  scheduleId: string;
};
export type PausePulseRecipientApiResponse = unknown;
export type PausePulseRecipientApiArg = {
  recipientId: string;
  pulsePauseEdit: PulsePauseEdit;
};
export type ResumePulseRecipientApiResponse = unknown;
export type ResumePulseRecipientApiArg = {
  recipientId: string;
};
export type GetTeamApiResponse = /** status 200 Successful Response */ TeamRead;
export type GetTeamApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetOrgChartApiResponse =
  /** status 200 Successful Response */ OrgChartLevel;
export type GetOrgChartApiArg = {
  leadId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListAgendaTemplatesApiResponse =
  /** status 200 Successful Response */ AgendaTemplateRead[];
export type ListAgendaTemplatesApiArg = void;
export type ListMeetingsApiResponse =
  /** status 200 Successful Response */ PageMeetingListItem;
export type ListMeetingsApiArg = {
  period?: "upcoming" | "past";
  pairId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ScheduleMeetingApiResponse =
  /** status 201 Successful Response */ MeetingRead;
export type ScheduleMeetingApiArg = {
  meetingCreate: MeetingCreate;
};
export type GetMeetingApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type GetMeetingApiArg = {
  meetingId: string;
};
export type GetPrepSummaryApiResponse =
  /** status 200 Successful Response */ PrepSummary;
export type GetPrepSummaryApiArg = {
  meetingId: string;
};
export type MoveMeetingApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type MoveMeetingApiArg = {
  meetingId: string;
  meetingMove: MeetingMove;
};
export type UpdateCallLinkApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type UpdateCallLinkApiArg = {
  meetingId: string;
  callLinkUpdate: CallLinkUpdate;
};
export type CancelMeetingApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type CancelMeetingApiArg = {
  meetingId: string;
  meetingCancellation: MeetingCancellation;
};
export type AddAgendaItemApiResponse =
  /** status 201 Successful Response */ MeetingRead;
export type AddAgendaItemApiArg = {
  meetingId: string;
  agendaItemCreate: AgendaItemCreate;
};
export type UpdateAgendaItemApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type UpdateAgendaItemApiArg = {
  meetingId: string;
  itemId: string;
  agendaItemUpdate: AgendaItemUpdate;
};
export type DeleteAgendaItemApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type DeleteAgendaItemApiArg = {
  meetingId: string;
  itemId: string;
  agendaItemDeletion: AgendaItemDeletion;
};
export type TickAgendaItemApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type TickAgendaItemApiArg = {
  meetingId: string;
  itemId: string;
  agendaItemTick: AgendaItemTick;
};
export type MoveAgendaItemApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type MoveAgendaItemApiArg = {
  meetingId: string;
  itemId: string;
  agendaItemMove: AgendaItemMove;
};
export type SaveManualNotesApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type SaveManualNotesApiArg = {
  meetingId: string;
  manualNotesUpdate: ManualNotesUpdate;
};
export type AcceptSuggestedTaskApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type AcceptSuggestedTaskApiArg = {
  meetingId: string;
  suggestionId: string;
  suggestedTaskAcceptance: SuggestedTaskAcceptance;
};
export type RequestNotetakerApiResponse =
  /** status 200 Successful Response */ MeetingRead;
export type RequestNotetakerApiArg = {
  meetingId: string;
};
export type GetCalendarStatusApiResponse =
  /** status 200 Successful Response */ CalendarStatus;
export type GetCalendarStatusApiArg = void;
export type DisconnectCalendarApiResponse = unknown;
export type DisconnectCalendarApiArg = void;
export type ConnectCalendarApiResponse =
  /** status 200 Successful Response */ CalendarAuthorization;
export type ConnectCalendarApiArg = {
  calendarConnect: CalendarConnect;
};
export type CompleteCalendarConnectionApiResponse =
  /** status 200 Successful Response */ CalendarStatus;
export type CompleteCalendarConnectionApiArg = {
  calendarGrant: CalendarGrant;
};
export type Health = {
  status: "ok";
};
export type FieldError = {
  field: string;
  code: string;
  message: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  fields: FieldError[];
  allowedMethods: ("password" | "google" | "microsoft")[];
  current: {
    [key: string]: unknown;
  } | null;
};
export type SignInMethods = {
  methods: ("password" | "google" | "microsoft")[];
};
export type UserRead = {
  id: string;
  email: string;
  displayName: string;
  locale: "en" | "nb" | "sv" | "fi";
};
export type MembershipRead = {
  id: string;
  orgId: string;
  orgName: string;
  role: "member" | "manager" | "admin";
  allowedSignIn: ("password" | "google" | "microsoft")[];
};
export type SessionRead = {
  token: string;
  user: UserRead;
  memberships: MembershipRead[];
};
export type PasswordSignIn = {
  email: string;
  password: string;
  orgId?: string | null;
};
export type AuthorizationRead = {
  clientId: string;
  redirectUrl: string;
  authorizeUrl: string;
  tokenUrl: string;
  nonce: string;
};
export type AuthorizationStart = {
  platform: "ios" | "android";
};
export type ProviderSignIn = {
  idToken: string;
  orgId?: string | null;
  invitationToken?: string | null;
};
export type PasswordResetCreate = {
  email: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type UserUpdate = {
  locale: "en" | "nb" | "sv" | "fi";
};
export type SignInPolicyRead = {
  orgName: string;
  allowedSignIn: ("password" | "google" | "microsoft")[];
};
export type OrganizationRead = {
  id: string;
  name: string;
  timezone: string;
  notesLanguage: "en" | "nb" | "sv" | "fi";
};
export type OrganizationUpdate = {
  notesLanguage: "en" | "nb" | "sv" | "fi";
};
export type MemberRead = {
  id: string;
  displayName: string;
  isAdmin: boolean;
  isManager: boolean;
  isTopLeader: boolean;
};
export type Person = {
  id: string;
  displayName: string;
};
export type PairRead = {
  id: string;
  partner: Person;
  partnerRole: "manager" | "report";
};
export type PostponeRead = {
  id: string;
  fromDate: string;
  toDate: string;
  reason: string;
  author: Person;
  createdAt: string;
};
export type AttachmentPermissions = {
  canDelete: boolean;
};
export type AttachmentRead = {
  id: string;
  taskId: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  isPhoto: boolean;
  /** Only a ready attachment can be downloaded */
  status: "processing" | "ready" | "failed";
  uploader: Person;
  createdAt: string;
  permissions: AttachmentPermissions;
  fileUrl: string;
  thumbnailUrl: string | null;
};
export type ApprovalRead = {
  id: string;
  approver: Person;
  decision: "pending" | "approved" | "rejected";
  comment: string | null;
  submittedAt: string;
  decidedAt: string | null;
};
export type TaskPermissions = {
  canChangeStatus: boolean;
  /** False once approved, or once the parent is submitted */
  canReopen: boolean;
  /** The caller decides the pending approval */
  canApprove: boolean;
  canAttach: boolean;
  canPostpone: boolean;
  canEdit: boolean;
  canDelete: boolean;
};
export type TaskRead = {
  id: string;
  title: string;
  description: string;
  owner: Person;
  creator: Person;
  pairId: string | null;
  pairPartner: Person | null;
  dueDate: string;
  status: "open" | "pending_approval" | "done";
  completedAt: string | null;
  cancelledAt: string | null;
  createdAt: string;
  followers: Person[];
  postpones: PostponeRead[];
  attachments: AttachmentRead[];
  cascadeId: string | null;
  parentTaskId: string | null;
  /** Completion leads to pending_approval, not to done */
  needsApproval: boolean;
  /** Unfinished child tasks, which block completion */
  outstandingCount: number;
  /** The first ten of their owners, by name */
  outstandingOwners: Person[];
  /** Latest first */
  approvals: ApprovalRead[];
  permissions: TaskPermissions;
};
export type GoalReference = {
  id: string;
  name: string;
};
export type GoalRow = {
  id: string;
  name: string;
  type: "number" | "currency" | "percent" | "boolean";
  unit: string | null;
  currencyCode: string | null;
  startValue: string;
  targetValue: string;
  currentValue: string;
  confidence: ("on_track" | "uncertain" | "at_risk") | null;
  /** 0 to 100, not rounded. */
  progress: number;
  dueDate: string;
  owner: Person;
  isPrimary: boolean;
  childCount: number;
};
export type GoalUpdateRead = {
  id: string;
  value: string;
  change: string;
  confidence: "on_track" | "uncertain" | "at_risk";
  comment: string;
  author: Person;
  recordedAt: string;
};
export type GoalPermissions = {
  canRecordValue: boolean;
  canEdit: boolean;
  canDelete: boolean;
  canSetPrimary: boolean;
};
export type GoalDetail = {
  id: string;
  name: string;
  type: "number" | "currency" | "percent" | "boolean";
  unit: string | null;
  currencyCode: string | null;
  startValue: string;
  targetValue: string;
  currentValue: string;
  confidence: ("on_track" | "uncertain" | "at_risk") | null;
  /** 0 to 100, not rounded. */
  progress: number;
  dueDate: string;
  owner: Person;
  isPrimary: boolean;
  childCount: number;
  pairId: string | null;
  pairPartner: Person | null;
  parent: GoalReference | null;
  children: GoalRow[];
  lastRecordedAt: string | null;
  creator: Person;
  createdAt: string;
  updates: GoalUpdateRead[];
  updateCount: number;
  permissions: GoalPermissions;
};
export type SummarySegment = {
  text: string;
  goalId: string | null;
};
export type PulseSummaryRead = {
  segments: SummarySegment[];
  linkedGoalIds: string[];
  confidence: ("on_track" | "uncertain" | "at_risk") | null;
  source: "model" | "composed";
  createdAt: string;
};
export type GoalState = {
  id: string;
  name: string;
  type: "number" | "currency" | "percent" | "boolean";
  unit: string | null;
  currencyCode: string | null;
  startValue: string;
  targetValue: string;
  currentValue: string;
  confidence: ("on_track" | "uncertain" | "at_risk") | null;
  /** 0 to 100, not rounded. */
  progress: number;
};
export type AnswerRead = {
  value: string | null;
  confidence: ("on_track" | "uncertain" | "at_risk") | null;
  text: string;
};
export type PulseQuestionRead = {
  id: string;
  kind: "goal" | "text";
  text: string;
  goal: GoalState | null;
  answer: AnswerRead | null;
};
export type PulsePermissions = {
  canAnswer: boolean;
};
export type PulseDetail = {
  id: string;
  status: "pending" | "answered" | "missed";
  sentAt: string;
  dueAt: string;
  submittedAt: string | null;
  pairId: string;
  manager: Person;
  recipient: Person;
  frequency: ("weekly" | "biweekly" | "monthly") | null;
  summary: PulseSummaryRead | null;
  missedAt: string;
  editableUntil: string | null;
  questions: PulseQuestionRead[];
  permissions: PulsePermissions;
};
export type PulseRead = {
  id: string;
  status: "pending" | "answered" | "missed";
  sentAt: string;
  dueAt: string;
  submittedAt: string | null;
  pairId: string;
  manager: Person;
  recipient: Person;
  frequency: ("weekly" | "biweekly" | "monthly") | null;
  summary: PulseSummaryRead | null;
};
export type MeetingReference = {
  id: string;
  startsAt: string;
};
export type AgendaItemRead = {
  id: string;
  text: string;
  author: Person;
  discussed: boolean;
  carriedOverFrom: MeetingReference | null;
};
export type ManualNotesRead = {
  text: string;
  editor: Person;
  updatedAt: string;
};
export type SuggestedTaskRead = {
  id: string;
  title: string;
  owner: Person | null;
  dueDate: string | null;
  taskId: string | null;
};
export type GeneratedNotesRead = {
  language: "en" | "nb" | "sv" | "fi";
  body: string;
  discussionPoints: string[];
  suggestedTasks: SuggestedTaskRead[];
};
export type MeetingPermissions = {
  canChange: boolean;
};
export type MeetingRead = {
  id: string;
  pairId: string;
  partner: Person;
  partnerRole: "manager" | "report";
  startsAt: string;
  endsAt: string;
  cancelledAt: string | null;
  frequency: ("weekly" | "biweekly" | "monthly") | null;
  callUrl: string | null;
  notetakerStatus:
    "none" | "requested" | "joined" | "processing" | "ready" | "failed";
  agenda: AgendaItemRead[];
  manualNotes: ManualNotesRead | null;
  generatedNotes: GeneratedNotesRead | null;
  previousMeetingWithNotes: MeetingReference | null;
  notetakerFailure:
    ("join_failed" | "timed_out" | "no_speech" | "summary_failed") | null;
  isNotetakerConfigured: boolean;
  permissions: MeetingPermissions;
  isCallUrlSupported: boolean;
};
export type Snapshot = {
  member: MemberRead;
  organization: OrganizationRead;
  pairs: PairRead[];
  tasks: TaskRead[];
  hasDoneTasks: boolean;
  goals: GoalDetail[];
  pendingPulses: PulseDetail[];
  recentSummaries: PulseRead[];
  meetings: MeetingRead[];
  unreadNotificationCount: number;
  pendingApprovalCount: number;
};
export type PageTaskRead = {
  items: TaskRead[];
  nextCursor: string | null;
};
export type TaskCreate = {
  id?: string;
  title: string;
  description?: string;
  ownerId: string;
  pairId?: string | null;
  dueDate: string;
  clientTimestamp?: string;
};
export type TaskText = {
  title: string;
  description: string;
};
export type TaskUpdate = {
  title: string;
  description: string;
  expectedText: TaskText;
};
export type TaskStatusChange = {
  expectedStatus: "open" | "pending_approval" | "done";
  clientTimestamp?: string;
};
export type PostponeCreate = {
  id?: string;
  toDate: string;
  reason: string;
  expectedDueDate: string;
  clientTimestamp?: string;
};
export type CascadeTotals = {
  overdue: number;
  notDone: number;
  done: number;
};
export type NodePermissions = {
  canApprove: boolean;
};
export type CascadeNode = {
  id: string;
  parentTaskId: string | null;
  owner: Person;
  dueDate: string;
  status: "open" | "pending_approval" | "done";
  state: "overdue" | "not_done" | "done" | "cancelled";
  completedAt: string | null;
  latestApproval: ApprovalRead | null;
  photoCount: number;
  attachmentCount: number;
  totals: CascadeTotals;
  permissions: NodePermissions;
};
export type CascadePermissions = {
  canWithdraw: boolean;
};
export type CascadeRead = {
  id: string;
  title: string;
  description: string;
  creator: Person;
  dueDate: string;
  requiresApproval: boolean;
  createdAt: string;
  withdrawnAt: string | null;
  node: CascadeNode;
  permissions: CascadePermissions;
};
export type PageCascadeRead = {
  items: CascadeRead[];
  nextCursor: string | null;
};
export type PageCascadeNode = {
  items: CascadeNode[];
  nextCursor: string | null;
};
export type CascadeDetail = {
  id: string;
  title: string;
  description: string;
  creator: Person;
  dueDate: string;
  requiresApproval: boolean;
  createdAt: string;
  withdrawnAt: string | null;
  node: CascadeNode;
  permissions: CascadePermissions;
  children: PageCascadeNode;
};
export type CascadeCreate = {
  id?: string;
  title: string;
  description?: string;
  dueDate: string;
  requiresApproval: boolean;
};
export type CascadeRecipients = {
  count: number;
};
export type Rejection = {
  comment: string;
};
export type NotificationRead = {
  id: string;
  kind:
    | "task_overdue"
    | "cascade_overdue"
    | "task_postponed_twice"
    | "goal_at_risk"
    | "task_assigned"
    | "approval_requested"
    | "approval_decided"
    | "pulse_requested"
    | "meeting_upcoming"
    | "notetaker_requested"
    | "notes_ready";
  /** A cascade for cascade_overdue; a task for the task and approval kinds */
  resourceId: string;
  /** For task_overdue, the task's owner */
  actor: Person | null;
  /** Null when the resource has none or is unreadable */
  title: string | null;
  createdAt: string;
  readAt: string | null;
};
export type PageNotificationRead = {
  items: NotificationRead[];
  nextCursor: string | null;
};
export type NotificationPreference = {
  kind:
    | "task_overdue"
    | "cascade_overdue"
    | "task_postponed_twice"
    | "goal_at_risk"
    | "task_assigned"
    | "approval_requested"
    | "approval_decided"
    | "pulse_requested"
    | "meeting_upcoming"
    | "notetaker_requested"
    | "notes_ready";
  enabled: boolean;
};
export type NotificationPreferences = {
  items: NotificationPreference[];
};
export type GoalRead = {
  id: string;
  name: string;
  type: "number" | "currency" | "percent" | "boolean";
  unit: string | null;
  currencyCode: string | null;
  startValue: string;
  targetValue: string;
  currentValue: string;
  confidence: ("on_track" | "uncertain" | "at_risk") | null;
  /** 0 to 100, not rounded. */
  progress: number;
  dueDate: string;
  owner: Person;
  isPrimary: boolean;
  childCount: number;
  pairId: string | null;
  pairPartner: Person | null;
  parent: GoalReference | null;
  children: GoalRow[];
  lastRecordedAt: string | null;
};
export type PageGoalRead = {
  items: GoalRead[];
  nextCursor: string | null;
};
export type GoalCreate = {
  name: string;
  unit?: string | null;
  startValue: number | string;
  targetValue: number | string;
  dueDate: string;
  parentGoalId?: string | null;
  id?: string;
  type: "number" | "currency" | "percent" | "boolean";
  currencyCode?: string | null;
  ownerId: string;
  pairId?: string | null;
  clientTimestamp?: string;
};
export type GoalEdit = {
  name: string;
  unit?: string | null;
  startValue: number | string;
  targetValue: number | string;
  dueDate: string;
  parentGoalId?: string | null;
};
export type PageGoalUpdateRead = {
  items: GoalUpdateRead[];
  nextCursor: string | null;
};
export type GoalUpdateCreate = {
  id?: string;
  value: number | string;
  confidence: "on_track" | "uncertain" | "at_risk";
  comment?: string;
  clientTimestamp?: string;
};
export type PagePulseRead = {
  items: PulseRead[];
  nextCursor: string | null;
};
export type PulseBatchRead = {
  id: string;
  recipients: Person[];
};
export type QuestionInput = {
  goalId?: string | null;
  text?: string | null;
};
export type PulseBatchCreate = {
  questions: QuestionInput[];
  recipientIds: string[];
  id?: string;
};
export type AnswerInput = {
  questionId: string;
  value?: number | string | null;
  confidence?: ("on_track" | "uncertain" | "at_risk") | null;
  text?: string;
};
export type PulseSubmission = {
  answers: AnswerInput[];
  clientTimestamp?: string;
};
export type ScheduleQuestionRead = {
  goalId: string | null;
  goalOwner: Person | null;
  text: string;
};
export type PulseScheduleRead = {
  id: string;
  frequency: "weekly" | "biweekly" | "monthly";
  weekday: number;
  active: boolean;
  nextSendDate: string | null;
  questions: ScheduleQuestionRead[];
  recipients: Person[];
};
export type PulseState = {
  id: string;
  status: "pending" | "answered" | "missed";
  sentAt: string;
  dueAt: string;
  submittedAt: string | null;
};
export type PulseRecipient = {
  id: string;
  displayName: string;
  pausedUntil: string | null;
  latestPulse: PulseState | null;
};
export type PagePulseRecipient = {
  items: PulseRecipient[];
  nextCursor: string | null;
};
export type PulseOverview = {
  schedules: PulseScheduleRead[];
  recipients: PagePulseRecipient;
};
export type PulseScheduleCreate = {
  questions: QuestionInput[];
  recipientIds: string[];
  frequency: "weekly" | "biweekly" | "monthly";
  weekday: number;
  active?: boolean;
  id?: string;
};
export type PulseScheduleEdit = {
  questions: QuestionInput[];
  recipientIds: string[];
  frequency: "weekly" | "biweekly" | "monthly";
  weekday: number;
  active?: boolean;
};
export type PulsePauseEdit = {
  pausedUntil: string;
};
export type StatusCounts = {
  onTrack: number;
  uncertain: number;
  atRisk: number;
};
export type TeamMember = {
  id: string;
  displayName: string;
  pairId: string;
  peopleLedCount: number;
  openTaskCount: number;
  overdueTaskCount: number;
  lastPulseAt: string | null;
  statusCounts: StatusCounts;
};
export type PageTeamMember = {
  items: TeamMember[];
  nextCursor: string | null;
};
export type TeamRead = {
  reportCount: number;
  pendingApprovalCount: number;
  statusCounts: StatusCounts;
  reports: PageTeamMember;
};
export type TeamFigures = {
  onTrack: number;
  uncertain: number;
  atRisk: number;
  regularity: number | null;
};
export type OrgChartNode = {
  id: string;
  displayName: string;
  directReportCount: number;
  peopleLedCount: number;
  primaryGoal: GoalState | null;
  figures: TeamFigures;
};
export type PageOrgChartNode = {
  items: OrgChartNode[];
  nextCursor: string | null;
};
export type OrgChartLevel = {
  breadcrumb: Person[];
  lead: OrgChartNode;
  children: PageOrgChartNode;
};
export type AgendaTemplateRead = {
  id: string;
  name: string;
  items: string[];
};
export type AgendaCounts = {
  total: number;
  discussed: number;
  carriedOver: number;
};
export type MeetingListItem = {
  id: string;
  pairId: string;
  partner: Person;
  partnerRole: "manager" | "report";
  startsAt: string;
  endsAt: string;
  cancelledAt: string | null;
  frequency: ("weekly" | "biweekly" | "monthly") | null;
  callUrl: string | null;
  notetakerStatus:
    "none" | "requested" | "joined" | "processing" | "ready" | "failed";
  agendaCounts: AgendaCounts;
  hasNotes: boolean;
};
export type PageMeetingListItem = {
  items: MeetingListItem[];
  nextCursor: string | null;
};
export type MeetingCreate = {
  id?: string;
  pairId: string;
  startsAt: string;
  durationMinutes?: number;
  callUrl?: string | null;
  frequency?: ("weekly" | "biweekly" | "monthly") | null;
  timezone?: string | null;
};
export type PrepSummary = {
  pulses: PulseRead[];
  goals: GoalRead[];
  openTasks: TaskRead[];
};
export type MeetingMove = {
  startsAt: string;
  durationMinutes?: number | null;
};
export type CallLinkUpdate = {
  callUrl: string | null;
  scope?: "this" | "following";
};
export type MeetingCancellation = {
  scope?: "this" | "following";
};
export type AgendaItemCreate = {
  id?: string;
  text: string;
};
export type AgendaItemUpdate = {
  text: string;
  expectedText: string;
};
export type AgendaItemDeletion = {
  expectedText: string;
};
export type AgendaItemTick = {
  discussed: boolean;
};
export type AgendaItemMove = {
  afterItemId: string | null;
};
export type ManualNotesUpdate = {
  text: string;
  expectedText: string;
};
export type SuggestedTaskAcceptance = {
  ownerId?: string | null;
  dueDate?: string | null;
};
export type CalendarLinkRead = {
  provider: "google" | "microsoft";
  status: "connected" | "expired";
  syncedAt: string | null;
};
export type CalendarStatus = {
  configuredProviders: ("google" | "microsoft")[];
  link: CalendarLinkRead | null;
};
export type CalendarAuthorization = {
  authorizeUrl: string;
};
export type CalendarConnect = {
  provider: "google" | "microsoft";
};
export type CalendarGrant = {
  code: string;
  state: string;
};
export const {
  useGetHealthQuery,
  useListSignInMethodsQuery,
  useSignInWithPasswordMutation,
  useStartAuthorizationMutation,
  useSignInWithProviderMutation,
  useRequestPasswordResetMutation,
  useChangePasswordMutation,
  useSignOutMutation,
  useSignOutAllDevicesMutation,
  useUpdateUserMutation,
  useGetSignInPolicyQuery,
  useListMembershipsQuery,
  useUpdateOrganizationMutation,
  useGetSnapshotQuery,
  useListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
  useCompleteTaskMutation,
  useReopenTaskMutation,
  usePostponeTaskMutation,
  useFollowTaskMutation,
  useUnfollowTaskMutation,
  useUploadAttachmentMutation,
  useDownloadAttachmentQuery,
  useDownloadThumbnailQuery,
  useDeleteAttachmentMutation,
  useListCascadesQuery,
  useCreateCascadeMutation,
  useCountCascadeRecipientsQuery,
  useGetCascadeQuery,
  useWithdrawCascadeMutation,
  useListTaskChildrenQuery,
  useListPendingApprovalsQuery,
  useApproveTaskMutation,
  useRejectTaskMutation,
  useListNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  useListGoalsQuery,
  useCreateGoalMutation,
  useGetGoalQuery,
  useEditGoalMutation,
  useDeleteGoalMutation,
  useListGoalChildrenQuery,
  useListGoalUpdatesQuery,
  useRecordGoalValueMutation,
  useMarkPrimaryGoalMutation,
  useUnmarkPrimaryGoalMutation,
  useListPulsesQuery,
  useRequestPulsesMutation,
  useGetPulseQuery,
  useSubmitPulseMutation,
  useGetPulseOverviewQuery,
  useCreatePulseScheduleMutation,
  useEditPulseScheduleMutation,
  useDeletePulseScheduleMutation,
  usePausePulseRecipientMutation,
  useResumePulseRecipientMutation,
  useGetTeamQuery,
  useGetOrgChartQuery,
  useListAgendaTemplatesQuery,
  useListMeetingsQuery,
  useScheduleMeetingMutation,
  useGetMeetingQuery,
  useGetPrepSummaryQuery,
  useMoveMeetingMutation,
  useUpdateCallLinkMutation,
  useCancelMeetingMutation,
  useAddAgendaItemMutation,
  useUpdateAgendaItemMutation,
  useDeleteAgendaItemMutation,
  useTickAgendaItemMutation,
  useMoveAgendaItemMutation,
  useSaveManualNotesMutation,
  useAcceptSuggestedTaskMutation,
  useRequestNotetakerMutation,
  useGetCalendarStatusQuery,
  useDisconnectCalendarMutation,
  useConnectCalendarMutation,
  useCompleteCalendarConnectionMutation,
} = injectedRtkApi;
