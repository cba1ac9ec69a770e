import { isLinkLive, knownLanguage, ProblemError } from '@stowshot/data';

import { asVisitor } from '../../db/principal';
import { type Scoped, scopeTo, widened } from '../../db/scope';
import type { Context, FileReply, Handlers } from '../../http/handler';
import { fallBackOn, inLanguageOfReply } from '../../http/language';
import type { CopySize } from '../../images/copies';
import { keyOfSize } from '../../images/stored-photos';
import { awaitedBy } from '../../jobs/turns';
import type { Services } from '../../services';
import type { Tokens } from '../accounts/tokens';
import { serveLogo } from '../logos/service';
import { requirePhotoFile } from '../photos/queries';
import { keptTemplate } from '../reports/queries';
import { isOwnLook } from './own-look';
import { createPdfSupply } from './pdf';
import { countView, findLinkBySelector, type StoredLink } from './queries';
import { refuseIfPaused } from './service';
import { readShared } from './shared-shipment';
import { selectorOf } from './tokens';

/** What the holder of a link can reach. The token alone decides; a sign-in opens nothing more. */
export function sharedRoutes(
  services: Services,
  tokens: Tokens,
): Handlers<
  | 'getShared'
  | 'getSharedThumb'
  | 'getSharedMedium'
  | 'getSharedPreview'
  | 'getSharedReport'
  | 'getSharedLogo'
> {
  const { settings, limits, files } = services;
  const currentPdf = createPdfSupply(services);

  async function follow({
    db,
    request,
    input,
  }: Context<'getShared'>): Promise<Scoped & { link: StoredLink }> {
    const selector = selectorOf(settings, input.token);
    // Only forgeries count, so neither a long page nor a guesser at the same address holds up a real link.
    if (!selector) {
      return limits.attempt('linkGuess', { address: request.ip }, () =>
        Promise.reject(new ProblemError('link_unknown')),
      );
    }
    const link = await findLinkBySelector(db, selector);
    fallBackOn(request, knownLanguage(link && keptTemplate(link)?.language));
    if (!link || !isLinkLive(link)) throw new ProblemError('link_ended');
    const principal = asVisitor(link);
    const visitor = { principal, db: scopeTo(db, principal) };
    await refuseIfPaused(visitor.db, link);
    return { ...visitor, link };
  }

  const serving =
    (size: CopySize) =>
    async (context: Context<'getSharedThumb'>): Promise<FileReply> => {
      const { id } = context.input;
      const { db, link } = await follow(context);
      const photo = await requirePhotoFile(db, id);
      const asker = awaitedBy(link.orgId, context.signal);
      return {
        key: await keyOfSize(files, photo.storagePath, size, asker),
        mediaType: 'image/jpeg',
        fileName: `${id}.jpg`,
        revocable: true,
      };
    };

  return {
    async getShared(context) {
      const { link, ...visitor } = await follow(context);
      const { request, response, input } = context;
      const shared = await inLanguageOfReply(request, response, () =>
        readShared(visitor, link, input.token),
      );
      const isView =
        request.method !== 'HEAD' &&
        !(await isOwnLook(context, { settings, tokens }, link));
      if (isView) await countView(widened(visitor), link.id);
      return shared;
    },
    getSharedThumb: serving('thumb'),
    getSharedMedium: serving('print'),
    getSharedPreview: serving('preview'),
    async getSharedReport(context) {
      const { link, ...visitor } = await follow(context);
      const report = await currentPdf(widened(visitor), link, context.signal);
      // The link may have been revoked during the wait.
      await follow(context);
      return {
        key: report.pdfPath,
        mediaType: 'application/pdf',
        fileName: report.fileName,
        revocable: true,
      };
    },
    getSharedLogo: async context => serveLogo((await follow(context)).db),
  };
}
