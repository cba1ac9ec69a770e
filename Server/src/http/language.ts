import type { Request, RequestHandler } from 'express';

import { knownLanguage, type Language, LANGUAGES } from '@stowshot/data';

import { inLanguage } from '../language';

/** By Accept-Language, where English answers a request that has no wish. A download, which takes no header, adds `?language=`. */
export function languageOf(request: Request): Language {
  const { language } = request.query;
  return (
    LANGUAGES.find(known => known === language) ??
    knownLanguage(request.acceptsLanguages(...LANGUAGES) || null) ??
    'en'
  );
}

export const speakCallersLanguage: RequestHandler = (
  request,
  _response,
  next,
) => inLanguage(languageOf(request), next);
