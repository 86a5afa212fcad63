import { CryptoDigestAlgorithm, digest } from "expo-crypto";

export default async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
