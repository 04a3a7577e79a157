import { LIMITS } from '@alcove/common/limits.js';
import { REPORT_REASONS } from '@alcove/common/reports.js';
import { readReportNote } from '@alcove/common/text.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText.jsx';
import { Button } from '../../components/common/Button.jsx';
import { Header } from '../../components/common/Header.jsx';
import { Input } from '../../components/common/Input.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { RadioRow } from '../../components/settings/RadioRow.jsx';
import { Section } from '../../components/settings/Section.jsx';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useField } from '../../hooks/useField.js';
import { useToast } from '../../hooks/useToast.js';
import { usePersonQuery } from '../../store/slices/people.js';
import { useSendReportMutation } from '../../store/slices/reports.js';
import { selectOnline } from '../../store/slices/session.js';
import { nameOf } from '../../utils/names.js';

const REASONS = {
  harassment: 'Harassment or hate',
  sexual: 'Unwanted sexual content',
  violence: 'Violence or self-harm',
  child_safety: 'A child is at risk',
  spam: 'Spam or impersonation',
  other: 'Something else',
};

const DISCARDING = { title: 'Discard this report?', body: 'It has not been sent.' };

export function ReportScreen({ route }) {
  const { userId, postId } = route.params;
  const name = nameOf(usePersonQuery(userId).data);
  const online = useSelector(selectOnline);
  const toast = useToast();
  const [reason, setReason] = useState(null);
  const field = useField(readReportNote);
  const [sendReport, { isLoading, isSuccess }] = useSendReportMutation();
  const finish = useDiscardGuard(Boolean(field.value.trim()), DISCARDING);

  async function send() {
    const note = field.check();
    if (note === undefined || (await sendReport({ userId, postId, reason, note })).error) return;
    if (online) toast('Thank you. Your report is on its way.', 'good');
    else toast('Saved. Your report is sent when you’re back online.');
    finish();
  }

  return (
    <Screen
      scroll
      header={<Header back title={postId ? 'Report a post' : 'Report a person'} />}
      footer={
        <Button
          label="Send report"
          disabled={!reason}
          loading={isLoading || isSuccess}
          onPress={send}
        />
      }
    >
      <OfflineBanner text="You’re offline. Your report is sent when you’re back." />
      <AppText tone="quiet" align="left">
        {`A person who runs this server reads your report${postId ? ' and can open the post' : ''}. We don’t tell ${name} about it.`}
      </AppText>
      <View role="radiogroup" aria-label="What is wrong?">
        <Section title="What is wrong?">
          {REPORT_REASONS.map((each) => (
            <RadioRow
              key={each}
              title={REASONS[each]}
              chosen={each === reason}
              onPress={() => setReason(each)}
            />
          ))}
        </Section>
      </View>
      <Input
        {...field.input}
        multiline
        label="Note (optional)"
        placeholder="What happened?"
        hint="If someone is in danger now, call your local emergency number."
        limit={LIMITS.reportNote}
      />
    </Screen>
  );
}
