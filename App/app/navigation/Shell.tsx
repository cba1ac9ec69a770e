import { type ReactElement, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { i18n } from '@stowshot/data';

import { Mark } from '@app/components/Mark';
import { noteActivity } from '@app/data';
import { useDevice } from '@app/device';
import { ShipmentsDesk } from '@app/features/shipments/components/list/ShipmentsDesk';
import { TypingContext } from '@app/hooks/useTyping';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { useStoreDispatch } from '@app/redux';
import { makeStyles, size, space } from '@app/theme';

import type { StackParams } from './routes';
import { TabLinks } from './TabLinks';

/** These hold no form and no camera, so reloading the website there loses nothing. */
const SAFE_TO_RELOAD: (keyof StackParams)[] = [
  'Tabs',
  'ShipmentDetail',
  // eslint-disable-next-line lingui/no-unlocalized-strings -- a screen's name
  'Uploads',
];

interface ShellProps {
  state: NavigationState;
  children: ReactNode;
}

/** What stays in place on a desk while screens come and go. */
export function Shell({ state, children }: ShellProps): ReactElement {
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const onActivity = useCallback(() => dispatch(noteActivity()), [dispatch]);
  const onDesk = useWidthClass() === 'desk';
  const tabs = state.routes.find(route => route.name === 'Tabs');
  const { NewVersionOffer } = useDevice();
  const canReload = state.routes.every(route =>
    SAFE_TO_RELOAD.some(name => name === route.name),
  );

  return (
    <View style={styles.shell} onTouchStart={onActivity}>
      {onDesk && tabs && (
        <SafeAreaView
          role="navigation"
          aria-label={i18n.t({ id: 'Main [navigation]', message: 'Main' })}
          edges={['top', 'bottom']}
          style={styles.rail}
        >
          <View style={styles.mark}>
            <Mark size={size.touch} />
          </View>
          <View style={styles.links}>
            <TabLinks
              // eslint-disable-next-line lingui/no-unlocalized-strings -- a tab's name
              current={getFocusedRouteNameFromRoute(tabs) ?? 'Shipments'}
              routes={tabs.state?.routes}
            />
          </View>
        </SafeAreaView>
      )}
      <View role="main" style={styles.main}>
        {canReload && NewVersionOffer && <NewVersionOffer />}
        <TypingContext value={onActivity}>
          <ShipmentsDesk state={state}>{children}</ShipmentsDesk>
        </TypingContext>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  shell: { flex: 1, flexDirection: 'row' },
  rail: {
    width: size.rail,
    padding: space.xs,
    backgroundColor: colors.card,
    borderRightWidth: size.hairline,
    borderColor: colors.separator,
  },
  mark: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.xl },
  links: { flex: 1, gap: space.xs },
  main: { flex: 1 },
}));
