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
import { useIsSideways } from '@app/hooks/useIsSideways';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

// Over sheets and dialogs, and never in the way of a click.
const ON_TOP: CSSProperties = {
  position: 'fixed',
  zIndex: 10_000,
  pointerEvents: 'none',
};

/**
 * Shows notices in a live region, which screen readers announce. The phone's react-native-notifier would leave a
 * nameless button on the page, and bring the gesture libraries into its first load.
 */
export function NoticeHost({ children }: PropsWithChildren): ReactElement {
  const [notice, setNotice] = useState<PostedNotice | null>(null);
  const onDesk = useWidthClass() === 'desk';
  // Above the buttons, which can stand in two rows: the tools over Save, or New shipment over the tabs.
  const rows = useIsSideways() || onDesk ? 1 : 2;
  const inset = `auto 0 ${rows * size.primary + space.xxxl}px`;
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
