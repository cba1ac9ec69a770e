import type { Request, RequestHandler } from 'express';

import { knownLanguage, type Language, LANGUAGES } from '@stowshot/data';

import { inLanguage } from '../language';

/** By Accept-Language. English is listed first, and so answers a request that has no wish. */
export function languageOf(request: Request): Language {
  return knownLanguage(request.acceptsLanguages(...LANGUAGES) || null) ?? 'en';
}

export const speakCallersLanguage: RequestHandler = (
  request,
  _response,
  next,
) => inLanguage(languageOf(request), next);
