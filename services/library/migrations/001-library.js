export default `
CREATE TABLE items (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  fingerprint TEXT NOT NULL UNIQUE,
  mediaType TEXT NOT NULL CHECK (mediaType IN ('image', 'video', 'gif', 'link')),
  mimeType TEXT,
  localPath TEXT,
  thumbPath TEXT,
  sourceApp TEXT,
  sourceUrl TEXT,
  linkTitle TEXT,
  linkKey TEXT,
  previewTriesLeft INTEGER NOT NULL DEFAULT 0,
  backdrop TEXT,
  width INTEGER NOT NULL DEFAULT 0,
  height INTEGER NOT NULL DEFAULT 0,
  durationSec REAL,
  createdAt INTEGER NOT NULL,
  tagStatus TEXT NOT NULL DEFAULT 'pending'
    CHECK (tagStatus IN ('pending', 'tagging', 'tagged', 'failed', 'limited')),
  tagAttempts INTEGER NOT NULL DEFAULT 0,
  modelTier TEXT CHECK (modelTier IN ('standard', 'advanced')),
  extractedText TEXT,
  detectedLanguage TEXT,
  sendCount INTEGER NOT NULL DEFAULT 0,
  lastSentAt INTEGER
);
CREATE INDEX itemsByMediaType ON items (mediaType, seq);
CREATE INDEX itemsBySends ON items (sendCount, lastSentAt) WHERE sendCount > 0;
CREATE UNIQUE INDEX itemsByLink ON items (linkKey) WHERE linkKey IS NOT NULL;
CREATE INDEX itemsWithoutPreview ON items (seq) WHERE previewTriesLeft > 0;
CREATE INDEX itemsThatFailed ON items (seq) WHERE tagStatus = 'failed';

CREATE TABLE tags (
  id TEXT NOT NULL UNIQUE,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  labelEn TEXT,
  language TEXT NOT NULL,
  origin TEXT NOT NULL CHECK (origin IN ('ai', 'user')),
  confidence REAL NOT NULL,
  UNIQUE (itemId, label)
);

CREATE TABLE removedTags (
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  label TEXT NOT NULL,
  PRIMARY KEY (itemId, label)
) WITHOUT ROWID;

CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE,
  coverItemId TEXT REFERENCES items (id) ON DELETE SET NULL,
  createdAt INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL
);

CREATE TABLE collectionItems (
  collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  addedAt INTEGER NOT NULL,
  PRIMARY KEY (collectionId, itemId)
) WITHOUT ROWID;
CREATE INDEX collectionItemsByItem ON collectionItems (itemId);

CREATE TABLE tagJobs (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  queuedAt INTEGER NOT NULL,
  nextTryAt INTEGER NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  isBacklog INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX tagJobsInOrder ON tagJobs (isBacklog, nextTryAt);

CREATE TABLE looseFiles (path TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE chores (name TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE recentSearches (
  query TEXT PRIMARY KEY,
  searchedAt INTEGER NOT NULL
);
`;
