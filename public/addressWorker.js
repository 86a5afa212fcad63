// Gives the library's files addresses that a picture or video can load. Making or revoking one
// blocks a thread until another process answers, which the page cannot afford for a whole grid.

async function addressOf(path, folders) {
  const names = path.split("/");
  const fileName = names.pop();
  let folder = (folders[""] ??= navigator.storage.getDirectory());
  let reached = "";
  for (const name of names) {
    reached += `/${name}`;
    folder = folders[reached] ??= folder.then((holder) => holder.getDirectoryHandle(name));
  }
  const handle = await (await folder).getFileHandle(fileName);
  return URL.createObjectURL(await handle.getFile());
}

self.onmessage = async ({ data: { batch, paths, release } }) => {
  if (release) return URL.revokeObjectURL(release);
  const folders = {};
  const uris = await Promise.all(paths.map((path) => addressOf(path, folders).catch(() => null)));
  self.postMessage({ batch, uris });
};
