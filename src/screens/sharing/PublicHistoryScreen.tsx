import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GradientHeader } from '@/components/GradientHeader';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { HistoryView } from '@/components/sharing/HistoryView';
import { Skeleton } from '@/components/Skeleton';
import type { PublicHistory } from '@/domain/sharing/publicHistory';
import { useIsWideWindow } from '@/hooks/common/useIsWideWindow';
import { useDocumentTitle } from '@/hooks/sharing/useDocumentTitle';
import { useHistoryPrinting } from '@/hooks/sharing/useHistoryPrinting';
import { usePublicHistory } from '@/hooks/sharing/usePublicHistory';
import { type FailureCode, getFailureText } from '@/i18n/failures';
import type { RootScreenProps } from '@/types/navigation';

interface BackProps {
  onBack?(): void;
}

/** It also renders without a session, so nothing here may use the account's hooks. */
export function PublicHistoryScreen({
  navigation,
  route,
}: RootScreenProps<'PublicHistory'>): ReactElement {
  const { result, retry } = usePublicHistory(route.params.token);
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;

  if (result?.isOk) return <SharedHistory history={result.value} onBack={onBack} />;
  return (
    <StatusScreen onBack={onBack}>
      {result ? <LoadFailure code={result.error.code} onRetry={retry} /> : <Skeleton />}
    </StatusScreen>
  );
}

function SharedHistory({ history, onBack }: BackProps & { history: PublicHistory }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideWindow();
  const { printHistory } = useHistoryPrinting(history);
  const printProps = {
    icon: 'print',
    label: t('sharing.book.print'),
    onPress: printHistory,
  } as const;
  return (
    <HistoryView
      history={history}
      subtitle={t('sharing.history.title')}
      onBack={onBack}
      headerActions={
        isWide ? (
          <Button {...printProps} variant="header" isCompact />
        ) : (
          <IconButton {...printProps} variant="headerFilled" />
        )
      }
    />
  );
}

function StatusScreen({ onBack, children }: BackProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const title = t('sharing.history.title');
  useDocumentTitle(title);
  return (
    <Screen
      width="wide"
      header={<GradientHeader title={title} subtitle={t('common.appName')} onBack={onBack} />}
    >
      {children}
    </Screen>
  );
}

function LoadFailure({ code, onRetry }: { code: FailureCode; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  if (code === 'not_found') {
    return (
      <EmptyState
        icon="link-off"
        tone="neutral"
        title={t('sharing.unavailable.notShared.title')}
        message={t('sharing.unavailable.notShared.message')}
      />
    );
  }
  const isOffline = code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      tone="due_soon"
      title={t(isOffline ? 'failures.offline' : 'sharing.unavailable.failureTitle')}
      message={isOffline ? t('sharing.unavailable.offline') : getFailureText(t, code)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
