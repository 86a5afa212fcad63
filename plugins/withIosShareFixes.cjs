// Makes expo-share-intent's iOS extension hand over all of a share, in order and unchanged.
const { readFile, writeFile } = require("node:fs/promises");
const { existsSync, readdirSync } = require("node:fs");
const { join } = require("node:path");
const { withFinalizedMod } = require("expo/config-plugins");
const { applyEdits, insertAbove, replace } = require("./editSource.cjs");

const CONTROLLER = "ShareViewController.swift";

const MEMBERS = `  private var wantedCount: Int = 0
  private var finishedCount: Int = 0

  // The app is told of one kind of content, so a caption must not displace its picture or link.
  private func chooseAttachments(_ attachments: [NSItemProvider]) -> [NSItemProvider] {
    let kinds: [[String]] = [
      [imageContentType, videoContentType, fileURLType],
      [urlContentType],
      [propertyListType],
      [textContentType],
    ]
    for kind in kinds {
      let wanted: [NSItemProvider] = attachments.filter { attachment in
        kind.contains(where: { name in attachment.hasItemConformingToTypeIdentifier(name) })
      }
      if !wanted.isEmpty {
        wantedCount = wanted.count
        return wanted
      }
    }
    wantedCount = attachments.count
    return attachments
  }

  // Starts the next attachment, or gives true after the last.
  private func finishAttachment() -> Bool {
    finishedCount += 1
    if finishedCount >= wantedCount {
      return true
    }
    handleViewLoad()
    return false
  }

  // The app makes its own thumbnails, and one that failed here would leave the extension open.
  private func describeVideo(forVideo: URL, fileName: String, fileSize: Int?, mimeType: String)
    -> SharedMediaFile?
  {
    return SharedMediaFile(
      path: forVideo.absoluteString, thumbnail: nil, fileName: fileName, fileSize: fileSize,
      width: nil, height: nil, duration: nil, mimeType: mimeType, type: .video)
  }

  // Encoding a picture again would stop a GIF and hide a duplicate.
  private func saveOriginalBytes(_ data: Data) -> URL? {
    guard
      let folder = FileManager.default.containerURL(
        forSecurityApplicationGroupIdentifier: hostAppGroupIdentifier)
    else {
      return nil
    }
    let file = folder.appendingPathComponent(UUID().uuidString)
    do {
      try data.write(to: file)
      return file
    } catch {
      return nil
    }
  }
`;

const editController = (source) =>
  applyEdits(source, [
    insertAbove(/override func viewDidLoad\(\)/, "share-fixes", MEMBERS),
    // The loop now starts one attachment, whose handler runs it again for the next.
    replace(
      "in (attachments).enumerated() {",
      "in self.chooseAttachments(attachments).dropFirst(self.finishedCount).prefix(1).enumerated() {"
    ),
    replace("if index == (content.attachments?.count)! - 1 {", "if self.finishAttachment() {", 6),
    replace("self.getSharedMediaFile(", "self.describeVideo("),
    replace(
      "url = self.saveScreenshot(image)",
      "url = self.saveOriginalBytes(data) ?? self.saveScreenshot(image)"
    )
  ]);

// The package writes the controller while it edits the Xcode project, so this has to run last.
module.exports = (config) =>
  withFinalizedMod(config, [
    "ios",
    async (mod) => {
      const root = mod.modRequest.platformProjectRoot;
      const paths = readdirSync(root)
        .map((folder) => join(root, folder, CONTROLLER))
        .filter(existsSync);
      if (!paths.length) throw new Error(`expo-share-intent wrote no ${CONTROLLER}`);
      for (const path of paths) await writeFile(path, editController(await readFile(path, "utf8")));
      return mod;
    }
  ]);
