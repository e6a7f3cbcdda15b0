import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { radius, space } from './theme';
import { useColors } from './useColors';

interface Question {
  title: string;
  message: string;
  /** Names the action, as in "Delete". */
  confirmLabel: string;
  onConfirm: () => void;
}

const ConfirmContext = createContext<((question: Question) => void) | null>(null);

/** Asks before something that cannot be undone. */
export function useConfirm(): (question: Question) => void {
  const ask = use(ConfirmContext);
  if (!ask) throw new Error('useConfirm needs a ConfirmProvider above it.');
  return (question) => {
    Keyboard.dismiss();
    ask(question);
  };
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question | null>(null);
  return (
    <ConfirmContext value={setQuestion}>
      {children}
      {question && <Dialog question={question} onClose={() => setQuestion(null)} />}
    </ConfirmContext>
  );
}

function Dialog({ question, onClose }: { question: Question; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  function confirm(): void {
    onClose();
    question.onConfirm();
  }

  return (
    <Overlay transparent onClose={onClose}>
      <View aria-modal style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View role="alertdialog" style={[styles.dialog, { backgroundColor: colors.raised }]}>
          <ScrollView contentContainerStyle={styles.words}>
            <Text variant="heading" role="heading">
              {question.title}
            </Text>
            <Text color="quietText">{question.message}</Text>
          </ScrollView>
          <View style={styles.buttons}>
            <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
            <Button kind="plain" label={question.confirmLabel} onPress={confirm} />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.large },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '90%', borderRadius: radius.dialog },
  words: { gap: space.small, paddingHorizontal: space.large, paddingTop: space.large },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: space.medium,
  },
});
