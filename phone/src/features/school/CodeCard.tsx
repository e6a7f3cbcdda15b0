import { spacedCode } from '@clicker/core/accounts/codes';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { Button } from '../../ui/Button';
import { Share2 } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { useColors } from '../../ui/useColors';

interface Props {
  code: string;
  detail: string;
  /** What Share sends: the code, and what to do with it. */
  message: string;
  /** Further plain buttons. */
  children?: ReactNode;
}

/** A code, large enough to be copied from across a desk. */
export function CodeCard({ code, detail, message, children }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { sharing, toasts } = useDevice();
  const share = useMutation({
    mutationFn: () => sharing.shareText(message),
    onError: () => toasts.error(t('errors.cannotShare')),
  });

  return (
    <View style={[styles.card, { backgroundColor: colors.raised }]}>
      <Text variant="count" centered>
        {spacedCode(code)}
      </Text>
      <Text variant="caption" color="quietText" centered>
        {detail}
      </Text>
      <Row wraps gap="none">
        <Button kind="plain" icon={Share2} label={t('common.share')} onPress={share.mutate} />
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.tiny,
    paddingTop: space.page,
    paddingHorizontal: space.small,
    borderRadius: radius.field,
  },
});
