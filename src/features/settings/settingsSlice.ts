import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Thunk } from '../../state/thunk';
import { DEFAULT_SETTINGS, type Settings } from './settingsSchema';

export interface SettingsRootState {
  settings: Settings;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (_state, action: PayloadAction<Settings>) => action.payload,
  },
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { selectSettings } = settingsSlice.selectors;

/** Applies changes at once and stores them. If the write fails, it reverts them and rejects. */
export function updateSettings(
  changes: Partial<Settings>,
): Thunk<Promise<void>, SettingsRootState> {
  return async (dispatch, getState, { services }) => {
    const previousSettings = selectSettings(getState());
    const settings = {
      ...previousSettings,
      updatedAt: services.clock.now().toISOString(),
      ...changes,
    };
    dispatch(settingsSlice.actions.setSettings(settings));
    try {
      await services.settingsStorage.write(JSON.stringify(settings));
    } catch (error) {
      dispatch(settingsSlice.actions.setSettings(previousSettings));
      throw error;
    }
  };
}
