import type { Request, RequestHandler, Response } from 'express';

import {
  type Language,
  LANGUAGES,
  languageTag,
  matchLanguage,
} from '@stowshot/data';

import { inLanguage } from '../language';

const fallbacks = new WeakMap<Request, Language>();

/** Gives a request another language than English, should it wish for none that Stowshot speaks. */
export function fallBackOn(
  request: Request,
  language: Language | undefined,
): void {
  if (language) fallbacks.set(request, language);
}

/** By Accept-Language. A download, which takes no header, adds `?language=`. */
function languageOf(request: Request): Language {
  const { language } = request.query;
  return (
    LANGUAGES.find(known => known === language) ??
    matchLanguage(request.acceptsLanguages(), fallbacks.get(request))
  );
}

/** Words a reply in the request's language, and says in its headers which that is. */
export function inLanguageOfReply<Result>(
  request: Request,
  response: Response,
  work: () => Result,
): Result {
  const language = languageOf(request);
  response
    .set('Content-Language', languageTag(language))
    .vary('Accept-Language');
  return inLanguage(language, work);
}

export const speakCallersLanguage: RequestHandler = (
  request,
  _response,
  next,
) => inLanguage(languageOf(request), next);
