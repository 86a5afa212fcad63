/** Every reason for a refusal, with the details that its message names. */
export const REFUSAL_CODES = {
  unsupportedType: [],
  unsupportedFormat: ["format"],
  damagedFile: [],
  fileTooLarge: ["megabytes"],
  videoTooLong: ["minutes"],
  pictureTooLarge: ["megapixels"],
  diskFull: [],
  tagLength: ["length"],
  collectionNameLength: ["length"],
  collectionNameTaken: ["name"],
  damagedArchive: [],
  newerArchive: [],
  damagedLibrary: [],
  newerLibrary: [],
  openInAnotherTab: [],
  storageUnavailable: [],
  unexpected: []
};

/** A failure that the user can act on. The interface translates `code`. */
export default class Refusal extends Error {
  constructor(code, details = {}, options = undefined) {
    super(code, options);
    this.name = "Refusal";
    this.code = code;
    this.details = details;
  }
}
