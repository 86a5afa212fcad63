import { parentPort, workerData } from "node:worker_threads";
import { createPipeline } from "./createPipeline.js";
import { answerCalls } from "./workerCalls.js";

answerCalls(parentPort, createPipeline(workerData));
