import openStore from "./openStore";

let opening = null;

/**
 * Android can rebuild the root view while JavaScript lives on, and a second set of services would
 * share the first one's database connection.
 */
export default function openOnce(options) {
  opening ??= openStore(options).catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
}
