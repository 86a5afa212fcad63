// expo-image-picker's web build decodes every file at once, and one odd file fails the whole pick.
function chooseFiles(attributes) {
  const input = Object.assign(
    document.createElement("input"),
    { type: "file", hidden: true },
    attributes
  );
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...input.files].map((file) => ({ file, name: file.name })));
      input.remove();
    };
    input.click();
  });
}

export const mayPickMedia = async () => true;

export const pickMedia = () => chooseFiles({ accept: "image/*,video/*", multiple: true });

export const pickArchive = async () => (await chooseFiles({ accept: ".zip,application/zip" }))[0];
