// Import this on the main thread before ONNX Runtime loads anywhere: a worker's process.env is only
// a copy, which native code never sees.
process.env.ORT_DISABLE_TELEMETRY = "1";
