import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { usePullProblem } from '@app/data';

/** Says so while colleagues' changes are not reaching this device, although the server answers. */
export function BehindBanner(
  props: Pick<ComponentProps<typeof Banner>, 'inset' | 'style' | 'action'>,
): ReactElement | null {
  const navigation = useNavigation();
  const problem = usePullProblem();
  if (!problem) return null;
  return (
    <Banner
      tone="waiting"
      icon="alert-outline"
      title="This device is not up to date"
      message={problem.detail}
      action={{
        label: 'Details',
        onPress: () => navigation.navigate('Uploads'),
      }}
      {...props}
    />
  );
}
