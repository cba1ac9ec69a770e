import type { ReactElement } from 'react';

import { Screen } from '@app/components/Screen';
import { SplitView } from '@app/components/SplitView';
import {
  useHasRole,
  useMastersInUse,
  useOrganisation,
  useUser,
} from '@app/data';
import { StepList } from '@app/features/master/components/StepList';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { AccountFacts } from '../components/AccountFacts';
import { SettingsList } from '../components/SettingsList';

/** Until a row is chosen, a desk shows the account beside the list, and to an admin the steps as well. */
export function SettingsScreen(): ReactElement {
  const user = useUser();
  const organisation = useOrganisation();
  const isAdmin = useHasRole('admin');
  const [master] = useMastersInUse();
  if (useWidthClass() !== 'desk' || !user) return <SettingsList />;

  return (
    <SplitView list={<SettingsList />}>
      {organisation && (
        <Screen title={organisation.name}>
          <AccountFacts user={user} />
          {isAdmin && master && (
            <StepList masterId={master.id} label={`Steps: ${master.name}`} />
          )}
        </Screen>
      )}
    </SplitView>
  );
}
