import { boundsOf } from "./pixels.js";
import { countLetters, countOf } from "./reading.js";

const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/gu;

/**
 * One frame's lines in the order in which a person reads them: each caption or bubble whole, rows
 * of captions from the top, and each row from the side on which its script starts.
 */
export function inReadingOrder(lines) {
  const text = lines.map(({ reading }) => reading.text).join("");
  const columns = lines.filter(({ box }) => box.angle > Math.PI / 4);
  const fromRight =
    countOf(RIGHT_TO_LEFT, text) > countLetters(text) / 2 || columns.length > lines.length / 2;
  const placed = lines.map((line) => ({ ...boundsOf(line.box, line.frame), line }));
  const blocks = groupsOf(placed, isSameBlock).map((members) => ({ ...around(members), members }));
  return inRows(blocks, fromRight)
    .flatMap(({ members }) => inRows(members, fromRight))
    .map(({ line }) => line);
}

const sharedWidth = (a, b) =>
  Math.min(a.left + a.width, b.left + b.width) - Math.max(a.left, b.left);
const sharedHeight = (a, b) =>
  Math.min(a.top + a.height, b.top + b.height) - Math.max(a.top, b.top);

function isSameBlock(a, b) {
  const size = Math.min(a.line.box.height, b.line.box.height);
  const isStacked =
    sharedWidth(a, b) > 0.5 * Math.min(a.width, b.width) && sharedHeight(a, b) > -0.7 * size;
  const isBeside = sharedHeight(a, b) > 0.6 * size && sharedWidth(a, b) > -0.25 * size;
  return isStacked || isBeside;
}

function groupsOf(items, belongTogether) {
  let groups = [];
  for (const item of items) {
    const joined = groups.filter((group) => group.some((other) => belongTogether(item, other)));
    groups = [...groups.filter((group) => !joined.includes(group)), [...joined.flat(), item]];
  }
  return groups;
}

function around(rectangles) {
  const left = Math.min(...rectangles.map((r) => r.left));
  const top = Math.min(...rectangles.map((r) => r.top));
  const right = Math.max(...rectangles.map((r) => r.left + r.width));
  const bottom = Math.max(...rectangles.map((r) => r.top + r.height));
  return { left, top, width: right - left, height: bottom - top };
}

function inRows(rectangles, fromRight) {
  const middle = (r) => r.left + r.width / 2;
  const isSameRow = (a, b) =>
    sharedHeight(a, b) > 0.5 * Math.min(a.height, b.height) &&
    sharedWidth(a, b) < 0.5 * Math.min(a.width, b.width);
  const rows = [];
  for (const rectangle of [...rectangles].sort((a, b) => a.top - b.top || a.left - b.left)) {
    if (rows.at(-1)?.every((other) => isSameRow(other, rectangle))) rows.at(-1).push(rectangle);
    else rows.push([rectangle]);
  }
  return rows.flatMap((row) => row.sort((a, b) => (middle(a) - middle(b)) * (fromRight ? -1 : 1)));
}
