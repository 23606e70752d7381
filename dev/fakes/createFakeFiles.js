/** Records shared files in `temporaryFiles`. `pickFile` returns what `setPickedFile` was given, or null. */
export function createFakeFiles() {
  const temporaryFiles = [];
  let pickedFile = null;

  async function shareFile(file) {
    temporaryFiles.push(file);
  }

  return {
    temporaryFiles,
    setPickedFile({ name, text, sizeBytes = text.length }) {
      pickedFile = { name, sizeBytes, readText: async () => text };
    },
    shareJson: shareFile,
    sharePdf: shareFile,
    pickFile: async () => pickedFile,
    async removeTemporaryFiles() {
      temporaryFiles.length = 0;
    },
  };
}
