import { createSlice } from "@reduxjs/toolkit";
import { router } from "expo-router";
import { attempt } from "./notice";
import { readAgain } from "./queries";
import { sendItem } from "./sending";

const initialState = { query: "", isComposing: false, isSearching: false, filter: {} };

/** What Library is showing. It stays out of the address, which a browser would send to the server. */
const browsing = createSlice({
  name: "browsing",
  initialState,
  reducers: {
    beginSearch(state) {
      state.isSearching = true;
    },
    setQuery: {
      prepare: (query, { isComposing = false } = {}) => ({ payload: { query, isComposing } }),
      reducer: (state, { payload }) => ({ ...state, ...payload })
    },
    searchEverythingFor: (_, { payload }) => ({
      ...initialState,
      query: payload,
      isSearching: true
    }),
    endSearch: ({ filter }) => ({ ...initialState, filter }),
    setFilter(state, { payload }) {
      state.filter = payload;
    },
    forgetCollection({ filter }, { payload }) {
      if (filter.collectionId === payload) delete filter.collectionId;
    },
    showEverything: () => initialState
  }
});

export const {
  beginSearch,
  setQuery,
  searchEverythingFor,
  endSearch,
  setFilter,
  forgetCollection,
  showEverything
} = browsing.actions;
export default browsing;

export const rememberSearch = (query) =>
  attempt(async ({ search }, dispatch) => {
    await search.rememberSearch(query);
    dispatch(readAgain());
  });

export const forgetSearches = () =>
  attempt(async ({ search }, dispatch) => {
    await search.forgetSearches();
    dispatch(readAgain());
  });

// A search is worth remembering once one of its results is used.
const rememberIfFound = (item) => (dispatch, getState) =>
  item.reasons && dispatch(rememberSearch(getState().browsing.query));

export const openItem = (item) => (dispatch) => {
  router.navigate(`/item/${item.id}`);
  dispatch(rememberIfFound(item));
};

export const sendFromGrid = (item) => (dispatch) => {
  dispatch(sendItem(item));
  dispatch(rememberIfFound(item));
};
