import type { ScoreboardUpload } from './publishApi';

interface MultipartBody {
  contentType: string;
  text: string;
}

function createBoundary(html: string): string {
  const boundary = `fleetline-${Math.random().toString(36).slice(2)}`;
  return html.includes(boundary) ? createBoundary(html) : boundary;
}

/** Builds the body as one string: React Native's FormData cannot send a Blob, and percent-encodes file names. */
export function createMultipartBody({ fileName, html, ...fields }: ScoreboardUpload): MultipartBody {
  const boundary = createBoundary(html);
  const parts = [
    ...Object.entries(fields).map(([name, value]) => `name="${name}"\r\n\r\n${value}`),
    // UPLOAD_FILE_NAME_PATTERN excludes quotes, backslashes and line breaks from fileName.
    `name="file"; filename="${fileName}"\r\nContent-Type: text/html; charset=utf-8\r\n\r\n${html}`,
  ];
  const text = parts.map((part) => `--${boundary}\r\nContent-Disposition: form-data; ${part}\r\n`).join('');
  return { contentType: `multipart/form-data; boundary=${boundary}`, text: `${text}--${boundary}--\r\n` };
}
