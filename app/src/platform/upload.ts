import { PHOTO, Unreachable } from '@crews/contract';
import type { PhotoFiles } from '../photos/photoFiles';

/** `fetch` reports no progress. */
export const upload: PhotoFiles['upload'] = ({ url, method, headers }, jpeg, onProgress) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.timeout = PHOTO.transferMs;
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / jpeg.length);
    request.onload = () => resolve({ ok: request.status === 200, text: request.responseText });
    request.onerror = request.onabort = () => reject(new Unreachable('network'));
    request.ontimeout = () => reject(new Unreachable('timeout'));
    request.send(new Uint8Array(jpeg));
  });
