import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { ArrowLeft } from './icons';
import { Text } from './Text';
import { space, touchHeight } from './theme';

interface Props {
  title: string;
  detail?: string;
  /** A button before the title. */
  start?: ReactNode;
  /** Buttons after the title. */
  children?: ReactNode;
}

/** Drawn here, not by the navigator, so that it grows with large text and tall scripts. */
export function TopBar({ title, detail, start, children }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {start}
      <View style={[styles.title, !start && styles.firstInBar]}>
        <Text variant="heading" role="heading" lines={1}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="quietText" lines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The top bar of a screen that was pushed onto another. */
export function BackBar({ title, detail, children }: Omit<Props, 'start'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const back = (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
  return (
    <TopBar title={title} detail={detail} start={back}>
      {children}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchHeight.mainButton,
    paddingHorizontal: space.tiny,
  },
  title: { flex: 1, padding: space.tiny },
  firstInBar: { paddingStart: space.medium },
});
