import type { AxiosRequestConfig } from 'axios';

import { type Endpoint, fillPath } from '@stowshot/data';

function toFormData({ image, ...fields }: Record<string, unknown>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string' || typeof value === 'number')
      form.append(name, String(value));
  }
  // React Native's FormData takes a file's address where a browser's takes a Blob.
  form.append('image', image as Blob);
  return form;
}

/** Spreads a call's input over the path and the query or body. */
export function toRequest(
  endpoint: Endpoint,
  input: object,
): AxiosRequestConfig {
  const { path: url, rest: fields } = fillPath(endpoint.path, input);
  const { method } = endpoint;
  if (method === 'get') return { method, url, params: fields };
  if (endpoint.repliesOnRequest) {
    const headers = { Prefer: 'return=representation' };
    return { method, url, data: fields, headers };
  }
  if (method === 'delete' && Object.keys(fields).length === 0)
    return { method, url };
  if (endpoint.takesCsv) {
    const { csv, ...params } = fields;
    const headers = { 'Content-Type': 'text/csv' };
    return { method, url, params, data: csv, headers };
  }
  if (!endpoint.takesImage) return { method, url, data: fields };
  // Left unset, axios labels the body as a URL-encoded form on phones. The platform adds the boundary.
  return {
    method,
    url,
    data: toFormData(fields),
    headers: { 'Content-Type': 'multipart/form-data' },
  };
}
