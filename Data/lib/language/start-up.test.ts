import { expect, test, vi } from 'vitest';

import { i18n } from './i18n';

test('importing Data words nothing, so nothing keeps the language of start-up', async () => {
  const translate = vi.spyOn(i18n, 't');
  const { problem } = await import('../index');
  expect(translate).not.toHaveBeenCalled();

  problem('forbidden');
  expect(translate).toHaveBeenCalledOnce();
});
