import { shortened } from '@clicker/core/rows/fields';
import { plainText } from '@clicker/core/text/formulas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Lock, MessageCircle, Sparkles } from '../../ui/icons';
import { List } from '../../ui/List';
import { IconRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { TabTop } from '../accounts/TabTop';
import { useAccount, useHasPin, useIsSharedPhone } from '../accounts/useAccounts';
import { ClosedDuringTests } from './ClosedDuringTests';
import { readConversations } from './conversations';

export function TutorScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const navigation = useAppNavigation();
  const conversations = useReadInSight(readConversations);
  const open = (conversationId: string): void =>
    navigation.navigate('Conversation', { conversationId });
  const top = <TabTop title={t('tutor.title')} />;

  return (
    <ClosedDuringTests top={top}>
      <Screen
        top={top}
        scrolls={false}
        footer={<Button icon={Sparkles} label={t('tutor.new')} onPress={() => open(newId())} />}
      >
        {conversations.data ? (
          <List
            header={<NoPinBanner />}
            items={conversations.data}
            keyOf={({ id }) => id}
            renderItem={({ id, opening, startedAt }) => (
              <IconRow
                icon={MessageCircle}
                title={shortened(plainText(opening).replace(/\s+/g, ' ')) || t('tutor.photo')}
                detail={t('common.dateTime', { at: startedAt })}
                onPress={() => open(id)}
              />
            )}
            empty={<EmptyState title={t('tutor.empty')} detail={t('tutor.emptyDetail')} />}
          />
        ) : (
          <Loading query={conversations} />
        )}
      </Screen>
    </ClosedDuringTests>
  );
}

/** A child may tell the tutor what they would not want a sibling to read. */
function NoPinBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isShared = useIsSharedPhone();
  const hasPin = useHasPin(useAccount());
  if (!isShared || hasPin) return null;

  return (
    <Banner icon={Lock} message={t('tutor.othersCanRead')}>
      <Button
        kind="plain"
        label={t('pin.set')}
        onPress={() => navigation.navigate('SetPin', { thenSwitch: false })}
      />
    </Banner>
  );
}
