import { createSlice } from "@reduxjs/toolkit";
import { router } from "expo-router";
import { attempt } from "./notice";
import { readAgain } from "./queries";
import { sendItem } from "./sending";

// `typed` is the text in the field, and becomes the `query` when the debounce ends.
const initialState = { typed: "", query: "", isComposing: false, isSearching: false, filter: {} };

/** What Library is showing. It stays out of the address, which a browser would send to the server. */
const browsing = createSlice({
  name: "browsing",
  initialState,
  reducers: {
    beginSearch(state) {
      state.isSearching = true;
    },
    setTyped: (state, { payload }) => ({ ...state, typed: payload, isSearching: true }),
    endDebounce(state, { payload: { isComposing } }) {
      Object.assign(state, { query: state.typed, isComposing });
    },
    setQuery: (state, { payload }) => ({
      ...state,
      typed: payload,
      query: payload,
      isComposing: false
    }),
    searchEverythingFor: (_, { payload }) => ({
      ...initialState,
      typed: payload,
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
  setTyped,
  endDebounce,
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
