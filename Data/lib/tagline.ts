import { i18n, type Words } from './language/i18n';

export const TAGLINE: Words = () => i18n.t('Photo evidence of every shipment');
