// Edits of generated native code. Each may be repeated, and throws if the code has changed under it.
const { CodeGenerator } = require("expo/config-plugins");

/** Puts `code` above the first line that matches `anchor`. */
const insertAbove = (anchor, tag, code) => (src) =>
  CodeGenerator.mergeContents({ src, newSrc: code, anchor, offset: 0, tag, comment: "//" })
    .contents;

/** Replaces `from`, which must occur exactly `times` times. */
const replace =
  (from, to, times = 1) =>
  (source) => {
    const count = (text) => source.split(text).length - 1;
    if (count(to) === times) return source;
    if (count(from) !== times) {
      throw new Error(`Expected "${from}" ${times} time(s), and found it ${count(from)} time(s)`);
    }
    return source.split(from).join(to);
  };

const applyEdits = (source, edits) => edits.reduce((edited, edit) => edit(edited), source);

module.exports = { applyEdits, insertAbove, replace };
