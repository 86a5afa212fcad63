import { QUOTA_WAIT_MS, TAG_BACKOFF_MS } from "../../constants/limits.js";
import * as jobs from "./tagJobs.js";

const SHORTEST_QUOTA_WAIT_MS = 1000;

/** Only the first failure of an outage counts against the jobs that were merely waiting. */
function isAttempt({ job, isProbe }, outcome, health) {
  if (isProbe) return false;
  if (!job.isBacklog) return true;
  if (outcome.kind === "busy") return false;
  return job.attempts > 0 || health.failingSince === null;
}

/** Records what came of a flight: on the item, on its job and in the server's health. */
export async function settleJob(tx, { device, health, flyingIds }, flight, outcome) {
  const { job } = flight;
  const now = device.clock.now();
  switch (outcome.kind) {
    case "tagged":
      health.noteSuccess();
      if (await jobs.isOutdated(tx, outcome.item)) return jobs.postpone(tx, job, job.nextTryAt);
      return jobs.finishWithTags(tx, job, outcome.reply, device.uuid);
    case "unchanged":
      return jobs.finishUnchanged(tx, job);
    case "untaggable":
      return jobs.giveUp(tx, job);
    case "overQuota": {
      health.noteSuccess();
      const askedMs = Math.max(SHORTEST_QUOTA_WAIT_MS, outcome.waitMs ?? QUOTA_WAIT_MS.usual);
      const until = now + Math.min(QUOTA_WAIT_MS.longest, askedMs);
      return jobs.waitForQuota(tx, job, { now, until, exceptIds: flyingIds });
    }
    case "notConnected":
      return jobs.postpone(tx, job, job.nextTryAt);
    default: {
      const counts = isAttempt(flight, outcome, health);
      health.noteFailure(outcome.waitMs);
      if (counts) return jobs.countFailure(tx, job, now);
      // To the back of the line, so that one item that breaks the server is not the only probe.
      return jobs.postpone(tx, job, job.attempts > 0 ? now + TAG_BACKOFF_MS[0] : health.probeAt);
    }
  }
}
