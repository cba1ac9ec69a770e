import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  useHasRole,
  usePeople,
  useRecordsLoaded,
  useTemplates,
} from '@app/data';

/** What the admin of a new organisation does next. It goes once there are a template and a colleague. */
export function SetupGuide(): ReactElement | null {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const loaded = useRecordsLoaded();
  const hasTemplate = useTemplates().length > 0;
  const hasColleague = Object.keys(usePeople()).length > 1;
  if (!isAdmin || !loaded || (hasTemplate && hasColleague)) return null;

  return (
    <Group label="Get set up">
      <Row
        icon="format-list-checks"
        label="Check the steps"
        detail="What operators photograph, and what they record"
        onPress={() => navigation.navigate('Master')}
      />
      {!hasColleague && (
        <Row
          icon="account-plus-outline"
          label="Invite your colleagues"
          detail="Operators for the dock, viewers for the office"
          onPress={() => navigation.navigate('Users')}
        />
      )}
      {!hasTemplate && (
        <Row
          icon="file-document-outline"
          label="Design your report"
          detail="Its header, its columns and the size of its photos"
          onPress={() => navigation.navigate('NewTemplate')}
        />
      )}
    </Group>
  );
}
