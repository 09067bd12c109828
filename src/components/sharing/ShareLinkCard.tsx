import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CardList } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Stack';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { toCalendarDate } from '@/domain/dates';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useToday } from '@/hooks/common/useToday';
import { useShareLinkActions } from '@/hooks/sharing/useShareLinkActions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';
import type { Bike, ShareLink } from '@/types/records';

interface ShareLinkCardProps {
  link: ShareLink;
  bike: Bike;
}

export function ShareLinkCard({ link, bike }: ShareLinkCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  function describeEvent(event: 'created' | 'turnedOff', timestamp: string): string {
    const date = toCalendarDate(new Date(timestamp));
    return date === today
      ? t(`sharing.links.${event}Today`)
      : t(`sharing.links.${event}On`, { date: formatDate(date) });
  }

  const title = describeEvent('created', link.createdAt);
  return (
    <CardList>
      {link.active ? (
        <ActiveLink link={link} bike={bike} title={title} />
      ) : (
        <ListRow
          title={title}
          subtitle={describeEvent('turnedOff', link.revokedAt ?? link.updatedAt)}
          trailing={<Pill icon="link-off" tone="neutral" label={t('sharing.links.off')} />}
        />
      )}
    </CardList>
  );
}

function ActiveLink({ link, bike, title }: ShareLinkCardProps & { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { url, copyLink, shareLink, revokeLink } = useShareLinkActions(link, bike);
  return (
    <View style={styles.activeLink}>
      <ListRow
        title={title}
        subtitle={t(link.hideCosts ? 'sharing.links.costsHidden' : 'sharing.links.costsShown')}
        control={
          <Switch
            isOn
            label={t('sharing.links.switchLabel', { created: title })}
            onChange={revokeLink}
          />
        }
      />
      <Row gap="xs" style={styles.urlBox}>
        <Text
          variant="detail"
          selectable
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.url}
        >
          {url}
        </Text>
        <IconButton
          icon="content-copy"
          tone="primary"
          label={t('sharing.links.copy')}
          onPress={copyLink}
        />
      </Row>
      <Row isWrapping style={styles.actions}>
        {shareLink && (
          <Button
            isCompact
            variant="secondary"
            icon="share"
            label={t('sharing.links.share')}
            onPress={shareLink}
            style={styles.action}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="visibility"
          label={t('sharing.links.preview')}
          onPress={() => navigation.navigate('PublicHistory', { token: link.token })}
          style={styles.action}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  activeLink: { paddingBottom: spacing.lg },
  urlBox: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
  url: { flex: 1 },
  actions: { marginTop: spacing.sm },
  action: { flexGrow: 1 },
}));
