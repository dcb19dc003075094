import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { themeMode: 'system', dismissedChecklistTeamIds: [] },
  reducers: {
    setThemeMode(state, { payload: themeMode }) {
      state.themeMode = themeMode;
    },
    dismissChecklist(state, { payload: teamId }) {
      state.dismissedChecklistTeamIds.push(teamId);
    },
  },
  selectors: {
    selectThemeMode: (state) => state.themeMode,
    selectIsChecklistDismissed: (state, teamId) => state.dismissedChecklistTeamIds.includes(teamId),
  },
});

export const { setThemeMode, dismissChecklist } = preferencesSlice.actions;
export const { selectThemeMode, selectIsChecklistDismissed } = preferencesSlice.selectors;
