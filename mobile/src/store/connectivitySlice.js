import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  // `isOnline` is null until the device has reported.
  initialState: { isOnline: null, isServerReachable: true, runningUpload: null },
  reducers: {
    setOnline(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    setServerReachable(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
    /** The payload is `{ mediaId, fraction }` or null. */
    setRunningUpload(state, { payload: runningUpload }) {
      state.runningUpload = runningUpload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline === true,
    selectIsDisconnected: (state) => state.isOnline === false || !state.isServerReachable,
    selectUploadFraction: ({ runningUpload }, mediaId) =>
      runningUpload?.mediaId === mediaId ? runningUpload.fraction : null,
  },
});

export const { setOnline, setServerReachable, setRunningUpload } = connectivitySlice.actions;
export const { selectIsOnline, selectIsDisconnected, selectUploadFraction } =
  connectivitySlice.selectors;
