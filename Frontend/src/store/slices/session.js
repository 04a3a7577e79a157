import { createSlice } from '@reduxjs/toolkit';
import { areaSlice } from '../areaSlice.js';

/** Mirrors the session service, which alone decides who is signed in. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'starting', problem: null, user: null, online: true },
  reducers: { sessionChanged: (_state, { payload }) => payload },
  selectors: {
    selectStatus: (state) => state.status,
    selectProblem: (state) => state.problem,
    selectMe: (state) => state.user,
    selectOnline: (state) => state.online,
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const { selectStatus, selectProblem, selectMe, selectOnline } = sessionSlice.selectors;

const IN_FORM = { quiet: true };

const sessionCall =
  (method) =>
  (_account, arg, { session }) =>
    session[method](arg);

export const {
  useSignInOptionsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useCreateProfileMutation,
  useSignOutMutation,
  useRestartMutation,
  useAvatarQuery,
} = areaSlice((build) => ({
  signInOptions: build.remote(sessionCall('signInOptions')),
  requestCode: build.action(sessionCall('requestCode'), IN_FORM),
  verifyCode: build.action(sessionCall('verify'), IN_FORM),
  createProfile: build.action(sessionCall('createProfile'), IN_FORM),
  signOut: build.action(sessionCall('signOut')),
  restart: build.action(sessionCall('start')),
  avatar: build.live(['online'], (account, avatarUrl) => account.users.avatar(avatarUrl)),
}));
