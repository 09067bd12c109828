import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/data/useUser';
import type { AppointmentEmail } from '@/i18n/appointmentEmail';

export function EmailPreview({
  email,
  recipient,
}: {
  email: AppointmentEmail;
  recipient: string;
}): ReactElement {
  const { t } = useTranslation();
  const headers = [
    { label: t('appointments.email.to'), value: recipient },
    { label: t('appointments.email.replyTo'), value: useUser().email },
  ];
  return (
    <Section title={t('appointments.email.title')}>
      <Card>
        <Column gap="xs">
          <Text variant="bodyStrong">{email.subject}</Text>
          {headers.map(({ label, value }) => (
            <Text key={label} variant="detail" tone="neutral">
              {t('common.fieldValue', { label, value })}
            </Text>
          ))}
        </Column>
        <Divider />
        <Text selectable>{email.body}</Text>
      </Card>
    </Section>
  );
}
