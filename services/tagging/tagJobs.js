// Every read and write of the tagJobs table, and the item states that go with them.
import { TAG_ATTEMPTS_BEFORE_FAILED, TAG_BACKOFF_MS } from "../../constants/limits.js";
import { IN_LIST } from "../library/sql.js";
import { replaceAiTags } from "../library/tags.js";
import { indexItem } from "../search/searchIndex.js";

/** The try that follows `failed` is quiet: the item keeps that status unless it succeeds. */
const statusUnlessFailed = (attempts, status) =>
  attempts >= TAG_ATTEMPTS_BEFORE_FAILED ? "failed" : status;

const setStatus = (tx, itemId, status, attempts) =>
  tx.run("UPDATE items SET tagStatus = ?, tagAttempts = ? WHERE id = ?", [
    status,
    attempts,
    itemId
  ]);

const removeJob = (tx, itemId) => tx.run("DELETE FROM tagJobs WHERE itemId = ?", [itemId]);

export const hasJob = async (db, itemId) =>
  Boolean(await db.get("SELECT 1 AS found FROM tagJobs WHERE itemId = ?", [itemId]));

/** Whether a link's preview has arrived since this row was read. */
export async function isOutdated(tx, { id, linkTitle, localPath }) {
  const current = await tx.get("SELECT linkTitle, localPath FROM items WHERE id = ?", [id]);
  return current.linkTitle !== linkTitle || current.localPath !== localPath;
}

export async function countWaiting(db) {
  const { count } = await db.get("SELECT COUNT(*) AS count FROM tagJobs WHERE attempts < ?", [
    TAG_ATTEMPTS_BEFORE_FAILED
  ]);
  return count;
}

/** Frees jobs that the last run left in flight, and those dated ahead by a clock since set back. */
export async function recoverJobs(tx, now) {
  await tx.run(
    `UPDATE items SET tagStatus = 'pending'
     WHERE id IN (SELECT itemId FROM tagJobs) AND tagStatus = 'tagging'`
  );
  await tx.run(
    "UPDATE tagJobs SET nextTryAt = nextTryAt - queuedAt + ?, queuedAt = ? WHERE queuedAt > ?",
    [now, now, now]
  );
}

/** Sends these items, or every item when `ids` is omitted, back to pending. */
export async function queueAgain(tx, ids, now) {
  const [filter, values] = ids ? [`id ${IN_LIST}`, [JSON.stringify(ids)]] : ["1", []];
  await tx.run(`UPDATE items SET tagStatus = 'pending', tagAttempts = 0 WHERE ${filter}`, values);
  await tx.run(
    `INSERT OR REPLACE INTO tagJobs (itemId, queuedAt, nextTryAt, attempts, isBacklog)
     SELECT id, ?, ?, 0, ? FROM items WHERE ${filter} ORDER BY seq DESC`,
    [now, now, ids?.length === 1 ? 0 : 1, ...values]
  );
}

/**
 * The job that is due first, single saves ahead of the backlog. With `failingSince`, it leaves out
 * the untried jobs that were already waiting then, and the whole untried backlog.
 */
export function nextDueJob(tx, { now, exceptIds, failingSince = null }) {
  return tx.get(
    `SELECT * FROM tagJobs
     WHERE isBacklog IN (0, 1) AND nextTryAt <= ? AND itemId NOT ${IN_LIST}
       AND (? IS NULL OR attempts > 0 OR (isBacklog = 0 AND queuedAt >= ?))
     ORDER BY isBacklog, nextTryAt LIMIT 1`,
    [now, JSON.stringify(exceptIds), failingSince, failingSince]
  );
}

export async function nextTryAfter(db, now) {
  const { time } = await db.get(
    "SELECT MIN(nextTryAt) AS time FROM tagJobs WHERE isBacklog IN (0, 1) AND nextTryAt > ?",
    [now]
  );
  return time ?? Infinity;
}

export const markStarted = (tx, { itemId, attempts }) =>
  setStatus(tx, itemId, statusUnlessFailed(attempts, "tagging"), attempts);

/** Puts a job back without counting an attempt. */
export async function postpone(tx, { itemId, attempts }, nextTryAt) {
  await setStatus(tx, itemId, statusUnlessFailed(attempts, "pending"), attempts);
  await tx.run("UPDATE tagJobs SET attempts = ?, nextTryAt = ? WHERE itemId = ?", [
    attempts,
    nextTryAt,
    itemId
  ]);
}

export async function giveUp(tx, { itemId, attempts }) {
  await setStatus(tx, itemId, "failed", attempts + 1);
  await removeJob(tx, itemId);
}

export function countFailure(tx, job, now) {
  const backoffMs = TAG_BACKOFF_MS[job.attempts];
  if (backoffMs === undefined) return giveUp(tx, job);
  return postpone(tx, { ...job, attempts: job.attempts + 1 }, now + backoffMs);
}

/** The quota is the account's, so the rest of a backlog waits too instead of being refused in turn. */
export async function waitForQuota(tx, job, { now, until, exceptIds }) {
  const affected = `itemId = ? OR
    (? AND isBacklog AND attempts = 0 AND nextTryAt <= ? AND itemId NOT ${IN_LIST})`;
  const values = [job.itemId, job.isBacklog, now, JSON.stringify(exceptIds)];
  await tx.run(
    `UPDATE items SET tagStatus = 'limited' WHERE id IN (SELECT itemId FROM tagJobs WHERE ${affected})`,
    values
  );
  await tx.run(`UPDATE tagJobs SET nextTryAt = ? WHERE ${affected}`, [until, ...values]);
}

export async function finishUnchanged(tx, { itemId, attempts }) {
  await setStatus(tx, itemId, "tagged", attempts);
  await removeJob(tx, itemId);
}

export async function finishWithTags(tx, { itemId }, reply, uuid) {
  const isLimited = reply.truncated && reply.modelTier === "standard";
  await replaceAiTags(tx, itemId, reply.tags, uuid);
  await tx.run(
    `UPDATE items SET tagStatus = ?, modelTier = ?, extractedText = ?, detectedLanguage = ?
     WHERE id = ?`,
    [isLimited ? "limited" : "tagged", reply.modelTier, reply.extractedText, reply.language, itemId]
  );
  await indexItem(tx, itemId);
  await removeJob(tx, itemId);
}
