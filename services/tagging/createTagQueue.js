import { TAG_BACKOFF_MS } from "../../constants/limits.js";
import { attemptJob } from "./attemptJob.js";
import { createServerHealth } from "./serverHealth.js";
import { settleJob } from "./settleJob.js";
import * as jobs from "./tagJobs.js";

// A backlog leaves one place free, so that a single save never waits behind it.
const FLIGHTS = { backlog: 2, all: 3 };
const PAUSE_MS = TAG_BACKOFF_MS[0];
const LONGEST_SLEEP_MS = TAG_BACKOFF_MS.at(-1);

/**
 * Works through the tagJobs table. A job in progress is a "flight". Flights start, end and are
 * cancelled inside transactions, which run one at a time, so a stale reply is never stored.
 */
export function createTagQueue(services) {
  const { device, events, account } = services;
  const { db, clock, network } = device;
  const health = createServerHealth(clock);
  const flights = new Map();
  let subscriptions = null;
  let pausedUntil = 0;
  let timer = null;
  let lastRound = Promise.resolve();
  let isRoundQueued = false;

  const announce = (ids) => events.emit({ type: "itemsChanged", ids });
  const flyingIds = () => [...flights.keys()];
  const pause = () => (pausedUntil = clock.now() + PAUSE_MS);

  async function chooseJob(tx) {
    const { failingSince, probeAt } = health;
    const due = { now: clock.now(), exceptIds: flyingIds() };
    const job = await jobs.nextDueJob(tx, { ...due, failingSince });
    if (job) return { job, isProbe: false };
    const mayProbe = failingSince !== null && probeAt <= due.now && flights.size === 0;
    return { job: mayProbe ? await jobs.nextDueJob(tx, due) : null, isProbe: true };
  }

  async function takeOff(tx) {
    const { job, isProbe } = await chooseJob(tx);
    if (!job || !subscriptions || (job.isBacklog && flights.size >= FLIGHTS.backlog)) return null;
    await jobs.markStarted(tx, job);
    const controller = new AbortController();
    const flight = { job, isProbe, signal: controller.signal, cancel: () => controller.abort() };
    flights.set(job.itemId, flight);
    return flight;
  }

  async function fly(flight) {
    const { itemId, isBacklog } = flight.job;
    try {
      announce([itemId]);
      const outcome = await attemptJob(services, flight);
      if (outcome.kind === "notConnected") pause();
      await db.transaction(async (tx) => {
        if (flight.signal.aborted || !(await jobs.hasJob(tx, itemId))) return;
        await settleJob(tx, { device, health, flyingIds: flyingIds() }, flight, outcome);
      });
      announce(outcome.kind === "overQuota" && isBacklog ? undefined : [itemId]);
    } catch {
      // The result could not be stored (a full disk, say). The job is still there for later.
      pause();
    } finally {
      flights.delete(itemId);
      wake();
    }
  }

  async function startDueJobs() {
    while (subscriptions && flights.size < FLIGHTS.all && pausedUntil <= clock.now()) {
      let flight = null;
      try {
        await db.transaction(async (tx) => (flight = await takeOff(tx)));
      } catch (error) {
        flights.delete(flight?.job.itemId);
        throw error;
      }
      if (!flight) return;
      flight.landed = fly(flight);
    }
  }

  /** Starts what is due, and says when to look again. */
  async function round() {
    const now = clock.now();
    if (pausedUntil > now) return pausedUntil;
    if (!(await network.isOnline())) return now + PAUSE_MS;
    await startDueJobs();
    return Math.min(
      await jobs.nextTryAfter(db, now),
      health.probeAt > now ? health.probeAt : Infinity
    );
  }

  function wake() {
    if (!subscriptions || isRoundQueued) return;
    isRoundQueued = true;
    lastRound = lastRound.then(async () => {
      isRoundQueued = false;
      const wakeAt = await round().catch(pause);
      clock.clearTimeout(timer);
      if (!subscriptions || wakeAt === Infinity) return;
      timer = clock.setTimeout(wake, Math.min(LONGEST_SLEEP_MS, Math.max(0, wakeAt - clock.now())));
    });
  }

  function resume() {
    pausedUntil = 0;
    wake();
  }

  function onNetworkChange() {
    account.signIn();
    health.probeNow();
    resume();
  }

  function cancelFlightsOfDeletedItems() {
    flights.forEach(async (flight, itemId) => {
      if (!(await jobs.hasJob(db, itemId).catch(() => true))) flight.cancel();
    });
  }

  function onLibraryEvent({ type }) {
    if (type === "itemsAdded" || type === "tagJobsAdded") resume();
    if (type === "itemsRemoved") cancelFlightsOfDeletedItems();
  }

  async function recover() {
    await db.transaction((tx) => jobs.recoverJobs(tx, clock.now()));
    announce();
  }

  async function retag(ids) {
    await db.transaction(async (tx) => {
      await jobs.queueAgain(tx, ids, clock.now());
      (ids ?? flyingIds()).forEach((id) => flights.get(id)?.cancel());
    });
    announce(ids);
    health.probeNow();
    resume();
  }

  return {
    async start() {
      if (subscriptions) return;
      subscriptions = [events.subscribe(onLibraryEvent), network.onChange(onNetworkChange)];
      lastRound = lastRound.then(recover).catch(pause);
      resume();
      await lastRound;
    },

    /** Cancels the flights and waits for them. Their jobs stay queued. */
    async stop() {
      if (!subscriptions) return;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = null;
      lastRound = lastRound
        .then(async () => {
          clock.clearTimeout(timer);
          const landings = [...flights.values()].map((flight) => (flight.cancel(), flight.landed));
          if (landings.length > 0) await Promise.all(landings).then(recover);
        })
        .catch(pause);
      await lastRound;
    },

    retag,
    retagAll: () => retag(),
    countWaiting: () => jobs.countWaiting(db)
  };
}
