const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

/** The number of leading bytes that `detectFileType` needs. */
export const FILE_HEADER_BYTES = 1024;

/** Returns 'pdf', 'jpg', 'png', 'heic' or null from a file's leading bytes, whatever its name. */
export function detectFileType(headerBytes) {
  const header = String.fromCharCode(...headerBytes);
  if (header.startsWith('\xFF\xD8\xFF')) {
    return 'jpg';
  }
  if (header.startsWith('\x89PNG')) {
    return 'png';
  }
  if (/^ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(header.slice(4))) {
    return 'heic';
  }
  return header.includes('%PDF-') ? 'pdf' : null;
}

/** Returns `{ title, message }` for a file that cannot be uploaded, or null. */
export function findFileProblem({ type, byteCount }) {
  if (byteCount === 0) {
    return { title: 'That file is empty.', message: 'Download it again, or choose another.' };
  }
  if (type === null) {
    return { title: "We can't read that type of file.", message: 'Choose a PDF, JPG or PNG.' };
  }
  if (byteCount > MAX_FILE_BYTES) {
    // Rounded up, so that a file just over the limit is not described as 10.0 MB.
    const megabytes = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
    return {
      title: `That file is too large (${megabytes} MB).`,
      message: 'Choose one up to 10 MB, or take a photo of the invoice.',
    };
  }
  return null;
}
