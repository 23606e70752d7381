function downloadText({ fileName, text, mimeType }) {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  URL.revokeObjectURL(url);
}

export const browserFiles = {
  shareJson: async ({ fileName, text }) => downloadText({ fileName, text, mimeType: 'application/json' }),

  /** A page cannot make a PDF, so this downloads the HTML that a phone would print. */
  sharePdf: async ({ fileName, html }) =>
    downloadText({ fileName: `${fileName}.html`, text: html, mimeType: 'text/html' }),

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
      });
      input.click();
    }),

  /** A download leaves no temporary file. */
  removeTemporaryFiles: async () => {},
};
