import { createSlice } from "@reduxjs/toolkit";

/** The ids of the items chosen by a long press. */
const selection = createSlice({
  name: "selection",
  initialState: [],
  reducers: {
    toggleSelected: (ids, { payload: id }) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    clearSelection: () => []
  }
});

export const { toggleSelected, clearSelection } = selection.actions;
export default selection;
