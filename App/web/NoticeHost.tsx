import {
  type CSSProperties,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { createPortal } from 'react-dom';

import {
  Notice,
  type PostedNotice,
  watchNotices,
} from '@app/components/Notice';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

// Over sheets and dialogs, and never in the way of a click.
const ON_TOP: CSSProperties = {
  position: 'fixed',
  zIndex: 10_000,
  pointerEvents: 'none',
};
const UNDER_THE_TITLE = `${size.primary}px 0 auto`;
const ABOVE_THE_FOOTER = `auto 0 ${size.primary + space.xxxl}px`;

/**
 * Shows notices in a live region, which screen readers announce. The phone's react-native-notifier would leave a
 * nameless button on the page, and bring the gesture libraries into its first load.
 */
export function NoticeHost({ children }: PropsWithChildren): ReactElement {
  const [notice, setNotice] = useState<PostedNotice | null>(null);
  const inset = useWidthClass() === 'desk' ? ABOVE_THE_FOOTER : UNDER_THE_TITLE;
  useEffect(() => watchNotices(setNotice), []);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(null), notice.milliseconds);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <>
      {children}
      {createPortal(
        <div aria-live="polite" style={{ ...ON_TOP, inset }}>
          {notice && <Notice {...notice} />}
        </div>,
        document.body,
      )}
    </>
  );
}
