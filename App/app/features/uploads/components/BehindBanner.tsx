import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { i18n, ROLES } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { usePullProblem, useUser } from '@app/data';
import { problemInWords } from '@app/utils/keptProblem';

/** Says so while colleagues' changes are not reaching this device, although the server answers, or the app is too old for one's role. */
export function BehindBanner(
  props: Pick<ComponentProps<typeof Banner>, 'inset' | 'style' | 'action'>,
): ReactElement | null {
  const navigation = useNavigation();
  const problem = usePullProblem();
  const role = useUser()?.role;
  if (role && !ROLES.some(known => known === role))
    return (
      <Banner
        tone="waiting"
        title={i18n.t('Update Stowshot')}
        message={i18n.t(
          'Your role is newer than this app, which lets you only look.',
        )}
        {...props}
      />
    );
  if (!problem) return null;
  return (
    <Banner
      tone="waiting"
      icon="alert-outline"
      title={i18n.t('This device is not up to date')}
      message={problemInWords(problem)}
      action={{
        label: i18n.t('Details'),
        onPress: () => navigation.navigate('Uploads'),
      }}
      {...props}
    />
  );
}
