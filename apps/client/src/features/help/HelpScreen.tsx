import { paths } from '@/parts/paths';
import { SectionHeading } from '@/parts/SectionHeading';
import { Disclosure } from '@/ui/Disclosure';
import { Card } from '@/ui/layout';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { FAQ } from './faq';
import { FeedbackForm } from './FeedbackForm';

export function HelpScreen() {
  return (
    <Screen title="Help and feedback" parent={paths.settings} width="form">
      <ScreenBody width="form">
        <SectionHeading title="Common questions" />
        {Object.entries(FAQ).map(([topic, answers]) => (
          <Card key={topic} gap="xs">
            <Text variant="label" color="muted" level={3}>
              {topic}
            </Text>
            {Object.entries(answers).map(([question, answer]) => (
              <Disclosure key={question} label={question}>
                <Text style={{ marginBottom: space.md }}>{answer}</Text>
              </Disclosure>
            ))}
          </Card>
        ))}
        <Card title="Send feedback">
          <FeedbackForm />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
