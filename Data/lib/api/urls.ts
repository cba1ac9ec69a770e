import { i18n, type Words } from '../language/i18n';
import type { Photo, PhotoSize } from '../model/photo';
import { type EndpointName, endpoints, type ParsedInput } from './endpoints';

/** A route's path with each `:name` filled from the input, and the fields that are left for the query or body. */
export function fillPath(
  pattern: string,
  input: object,
): { path: string; rest: Record<string, unknown> } {
  const rest: Record<string, unknown> = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  return { path, rest };
}

/** Where a route is served, as a path from the origin and without a query. */
export function urlOf<Name extends EndpointName>(
  name: Name,
  input: ParsedInput<Name>,
): string {
  return `/api${fillPath(endpoints[name].path, input).path}`;
}

const PHOTO_ROUTES = {
  thumb: 'getPhotoThumb',
  preview: 'getPhotoPreview',
  original: 'getPhotoOriginal',
} as const;

export function photoUrl(id: string, size: PhotoSize): string {
  return urlOf(PHOTO_ROUTES[size], { id });
}

export function photoUrls(
  id: string,
): Pick<Photo, 'thumbUrl' | 'previewUrl' | 'originalUrl'> {
  return {
    thumbUrl: photoUrl(id, 'thumb'),
    previewUrl: photoUrl(id, 'preview'),
    originalUrl: photoUrl(id, 'original'),
  };
}

export function logoUrl(logoId: string): string {
  return urlOf('getLogo', { id: logoId });
}

export function evidenceUrl(shipmentId: string): string {
  return urlOf('exportEvidence', { id: shipmentId });
}

export const PIN_SLIPS_FILE_NAME: Words = () =>
  `${i18n.t({ id: 'First-PINs [the name of a file]', message: 'First-PINs' })}.pdf`;

/** Without ids, of everyone who has a first PIN. */
export function pinSlipsUrl(ids?: readonly string[]): string {
  const url = urlOf('getPinSlips', {});
  return ids ? `${url}?ids=${ids.join(',')}` : url;
}
