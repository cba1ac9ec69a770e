import type { ReactElement } from 'react';

import { i18n, zoneLabel } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { useMastersInUse, useOrganisation, useSites, useUser } from '@app/data';
import { makeStyles, radius, size, space } from '@app/theme';

import { AccountFacts } from './AccountFacts';
import { Logo } from './Logo';
import { StepList } from './StepList';

/** How things are set up, which a desk shows beside the list until a row is chosen. */
export function Overview(): ReactElement | null {
  const styles = useStyles();
  const user = useUser();
  const organisation = useOrganisation();
  const hasSites = useSites().length > 0;
  const [master] = useMastersInUse();
  if (!user || !organisation) return null;

  const { name, timeZone, logoId } = organisation;
  return (
    <Screen title={i18n.t('Overview')} textOnly>
      <Group>
        <Row
          label={name}
          detail={
            hasSites
              ? i18n.t('Times are shown in the zone of each shipment’s site')
              : i18n.t('Times are shown in {timeZone}', {
                  timeZone: zoneLabel(timeZone),
                })
          }
          trailing={
            !!logoId && (
              <Logo
                logoId={logoId}
                height={size.iconLarge}
                style={styles.paper}
              />
            )
          }
        />
      </Group>
      <AccountFacts user={user} />
      {master && !user.customerId && <StepList master={master} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.paper,
  },
}));
