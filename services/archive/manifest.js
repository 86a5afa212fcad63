import { MAX_COLLECTION_NAME_LENGTH } from "../../constants/limits.js";
import { cutTo, tidyLine } from "../library/text.js";
import { parseWebUrl } from "../links/urls.js";
import { insist } from "./zipReader.js";

// The JSON in an archive: how an item is written, and how it is read back without trusting it.

export const ARCHIVE_FORMAT = 1;

/** A large library's JSON is in several files, so that none has to be held whole. */
export const ITEMS_PER_PAGE = 1000;
export const pageName = (number) => (number === 1 ? "library.json" : `library-${number}.json`);

const FINISHED_STATUSES = ["tagged", "limited"];
const MAX_TEXT_LENGTH = 100000;
const MAX_LANGUAGE_LENGTH = 35;

export const isoTime = (time) => (time === null ? null : new Date(time).toISOString());

export function describeItem(item, { file, tags, removedTags, collections }) {
  return {
    file,
    fingerprint: item.fingerprint,
    mediaType: item.mediaType,
    createdAt: isoTime(item.createdAt),
    url: item.sourceUrl,
    title: item.linkTitle,
    text: item.extractedText,
    language: item.detectedLanguage,
    tagStatus: item.tagStatus,
    modelTier: item.modelTier,
    tags: tags.map(({ label, labelEn, language, origin, confidence }) => ({
      label,
      labelEn,
      language,
      origin,
      confidence
    })),
    removedTags,
    collections,
    sendCount: item.sendCount,
    lastSentAt: isoTime(item.lastSentAt)
  };
}

function readText(value, length = MAX_TEXT_LENGTH) {
  insist(value === undefined || value === null || typeof value === "string");
  return value ? value.slice(0, length) : null;
}

function readTime(value) {
  const time = readText(value) && Date.parse(value);
  insist(!Number.isNaN(time));
  return time;
}

export function readList(value, readElement) {
  insist(Array.isArray(value ?? []));
  return (value ?? []).map((element) => {
    insist(element !== null);
    return readElement(element);
  });
}

function readCollectionName(value) {
  const name = cutTo(tidyLine(readText(value)), MAX_COLLECTION_NAME_LENGTH);
  insist(name);
  return name;
}

export const readCollection = ({ name, createdAt, cover }) => ({
  name: readCollectionName(name),
  createdAt: readTime(createdAt),
  cover: readText(cover)
});

const readTag = ({ label, labelEn, language, origin, confidence }) => ({
  label: readText(label),
  labelEn: readText(labelEn),
  language: readText(language, MAX_LANGUAGE_LENGTH) ?? "en",
  origin: origin === "ai" ? "ai" : "user",
  confidence: Math.min(1, Math.max(0, Number(confidence) || 0))
});

export function readItem(entry) {
  const url = readText(entry.url) && parseWebUrl(entry.url)?.href;
  const file = readText(entry.file);
  const isLink = entry.mediaType === "link";
  const createdAt = readTime(entry.createdAt);
  const modelTier = ["standard", "advanced"].includes(entry.modelTier) ? entry.modelTier : null;
  // An item that was only waiting for its quota is "limited" too, but no model has seen it.
  const isTagged = modelTier && FINISHED_STATUSES.includes(entry.tagStatus);
  insist(url !== undefined && (isLink ? url : file) && createdAt !== null);
  return {
    file,
    url,
    isLink,
    fingerprint: readText(entry.fingerprint),
    title: readText(entry.title),
    tags: readList(entry.tags, readTag),
    removedTags: readList(entry.removedTags, readText),
    collections: readList(entry.collections, readCollectionName),
    columns: {
      createdAt,
      extractedText: readText(entry.text),
      detectedLanguage: readText(entry.language, MAX_LANGUAGE_LENGTH),
      tagStatus: isTagged ? entry.tagStatus : "pending",
      modelTier,
      sendCount: Number.isSafeInteger(entry.sendCount) ? Math.max(0, entry.sendCount) : 0,
      lastSentAt: readTime(entry.lastSentAt)
    }
  };
}
