import { router } from "expo-router";

/** A reloaded page has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export const goToLibrary = () => router.dismissTo("/");
