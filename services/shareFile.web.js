export async function shareFile({ name, text, mimeType }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

// A download belongs to the browser.
export const eraseSharedFiles = null;
