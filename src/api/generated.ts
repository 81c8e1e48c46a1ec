import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'auth',
  'organizations',
  'dashboard',
  'tasks',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      signInWithPassword: build.mutation<
        SignInWithPasswordApiResponse,
        SignInWithPasswordApiArg
      >({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.passwordSignIn,
        }),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: [],
      }),
      signOutAllDevices: build.mutation<
        SignOutAllDevicesApiResponse,
        SignOutAllDevicesApiArg
      >({
        query: () => ({ url: `/auth/logout-all`, method: 'POST' }),
        invalidatesTags: [],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.userUpdate,
        }),
        invalidatesTags: [],
      }),
      getSignInPolicy: build.query<
        GetSignInPolicyApiResponse,
        GetSignInPolicyApiArg
      >({
        query: queryArg => ({ url: `/orgs/${queryArg.orgId}/signin-policy` }),
        providesTags: ['organizations'],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({ url: `/me/memberships` }),
        providesTags: ['organizations'],
      }),
      updateOrganization: build.mutation<
        UpdateOrganizationApiResponse,
        UpdateOrganizationApiArg
      >({
        query: queryArg => ({
          url: `/organization`,
          method: 'PATCH',
          body: queryArg.organizationUpdate,
        }),
        invalidatesTags: [],
      }),
      getSnapshot: build.query<GetSnapshotApiResponse, GetSnapshotApiArg>({
        query: () => ({ url: `/me/snapshot` }),
        providesTags: ['dashboard'],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: queryArg => ({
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
        providesTags: ['tasks'],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          method: 'POST',
          body: queryArg.taskCreate,
        }),
        invalidatesTags: [],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: queryArg => ({ url: `/tasks/${queryArg.taskId}` }),
        providesTags: ['tasks'],
      }),
      updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.taskId}`,
          method: 'PATCH',
          body: queryArg.taskUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteTask: build.mutation<DeleteTaskApiResponse, DeleteTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.taskId}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      completeTask: build.mutation<CompleteTaskApiResponse, CompleteTaskApiArg>(
        {
          query: queryArg => ({
            url: `/tasks/${queryArg.taskId}/complete`,
            method: 'POST',
            body: queryArg.taskStatusChange,
          }),
          invalidatesTags: [],
        },
      ),
      reopenTask: build.mutation<ReopenTaskApiResponse, ReopenTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.taskId}/reopen`,
          method: 'POST',
          body: queryArg.taskStatusChange,
        }),
        invalidatesTags: [],
      }),
      postponeTask: build.mutation<PostponeTaskApiResponse, PostponeTaskApiArg>(
        {
          query: queryArg => ({
            url: `/tasks/${queryArg.taskId}/postpones`,
            method: 'POST',
            body: queryArg.postponeCreate,
          }),
          invalidatesTags: [],
        },
      ),
      followTask: build.mutation<FollowTaskApiResponse, FollowTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.taskId}/follow`,
          method: 'PUT',
        }),
        invalidatesTags: [],
      }),
      unfollowTask: build.mutation<UnfollowTaskApiResponse, UnfollowTaskApiArg>(
        {
          query: queryArg => ({
            url: `/tasks/${queryArg.taskId}/follow`,
            method: 'DELETE',
          }),
          invalidatesTags: [],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type SignInWithPasswordApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type SignInWithPasswordApiArg = {
  passwordSignIn: PasswordSignIn;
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
  scope?: 'owned' | 'following';
  status?: 'unfinished' | 'done' | 'all';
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
export type Health = {
  status: 'ok';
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
  allowedMethods: ('password' | 'google' | 'microsoft')[];
  current: {
    [key: string]: unknown;
  } | null;
};
export type UserRead = {
  id: string;
  email: string;
  displayName: string;
  locale: 'en' | 'nb' | 'sv' | 'fi';
};
export type MembershipRead = {
  id: string;
  orgId: string;
  orgName: string;
  role: 'member' | 'manager' | 'admin';
  allowedSignIn: ('password' | 'google' | 'microsoft')[];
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
export type UserUpdate = {
  locale: 'en' | 'nb' | 'sv' | 'fi';
};
export type SignInPolicyRead = {
  orgName: string;
  allowedSignIn: ('password' | 'google' | 'microsoft')[];
};
export type OrganizationRead = {
  id: string;
  name: string;
  timezone: string;
  notesLanguage: 'en' | 'nb' | 'sv' | 'fi';
};
export type OrganizationUpdate = {
  notesLanguage: 'en' | 'nb' | 'sv' | 'fi';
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
  partnerRole: 'manager' | 'report';
};
export type PostponeRead = {
  id: string;
  fromDate: string;
  toDate: string;
  reason: string;
  author: Person;
  createdAt: string;
};
export type TaskPermissions = {
  canChangeStatus: boolean;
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
  status: 'open' | 'pending_approval' | 'done';
  completedAt: string | null;
  cancelledAt: string | null;
  createdAt: string;
  followers: Person[];
  postpones: PostponeRead[];
  permissions: TaskPermissions;
};
export type Snapshot = {
  member: MemberRead;
  organization: OrganizationRead;
  pairs: PairRead[];
  tasks: TaskRead[];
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
  expectedStatus: 'open' | 'pending_approval' | 'done';
  clientTimestamp?: string;
};
export type PostponeCreate = {
  id?: string;
  toDate: string;
  reason: string;
  expectedDueDate: string;
  clientTimestamp?: string;
};
export const {
  useGetHealthQuery,
  useSignInWithPasswordMutation,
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
} = injectedRtkApi;
