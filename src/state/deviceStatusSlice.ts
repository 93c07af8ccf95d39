import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setIsForeground(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { setIsOnline, setIsForeground } = deviceStatusSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceStatusSlice.selectors;
