import { Platform } from 'react-native';
import { ACCEPTANCE_CHECKS } from '../../../e2e/journeys';
import { command } from './testing/backstage';
import { phonePeople } from './testing/phone-person';

// Tests of whole screens belong in this one file: check 12 briefly blocks every app of its platform.
it.each(Object.entries(ACCEPTANCE_CHECKS))('%s', (_title, journey) =>
  journey({
    newPerson: phonePeople(),
    platform: Platform.OS,
    operator: command,
    api: (path, request) => fromNode.fetch(process.env.EXPO_PUBLIC_SERVER_URL + path, request),
    expect,
  }),
);
