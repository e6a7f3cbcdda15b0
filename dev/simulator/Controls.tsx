import { type Button, BUTTONS } from '@clicker/core/clickers/press';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DEMO_CLASS_SIZE } from '../demo/pupils';
import type { RadioCondition } from '../stand-ins/simulated-radio';
import { pressClicker, pressWholeClass } from './clickers';
import { airplaneMode, radio } from './device';

const CONDITIONS: { condition: RadioCondition; label: string }[] = [
  { condition: 'on', label: 'On' },
  { condition: 'off', label: 'Off' },
  { condition: 'denied', label: 'Denied' },
  { condition: 'blocked', label: 'Denied for good' },
];

export function Controls(): ReactNode {
  const inAirplaneMode = useStore(airplaneMode);
  const [open, setOpen] = useState(false);
  const [condition, setCondition] = useState<RadioCondition>('on');
  const [clickerNumber, setClickerNumber] = useState(1);
  const [classSize, setClassSize] = useState(DEMO_CLASS_SIZE);

  function changeCondition(next: RadioCondition): void {
    setCondition(next);
    radio.setCondition(next);
  }

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.controls}>
      <View style={styles.row}>
        <Key label="Simulator" on={open} onPress={() => setOpen(!open)} />
        <Key label="Class answers" onPress={() => pressWholeClass(classSize, 'B')} />
        <Key
          label="Airplane mode"
          on={inAirplaneMode}
          onPress={() => airplaneMode.setState(!inAirplaneMode)}
        />
      </View>
      {open && (
        <>
          <PressRow
            label="Clicker"
            number={clickerNumber}
            onNumber={setClickerNumber}
            onPress={pressClicker}
          />
          <PressRow
            label="Class of"
            number={classSize}
            onNumber={setClassSize}
            onPress={pressWholeClass}
          />
          <View style={styles.row}>
            <Text style={[styles.text, styles.label]}>Bluetooth</Text>
            {CONDITIONS.map((each) => (
              <Key
                key={each.condition}
                label={each.label}
                on={each.condition === condition}
                onPress={() => changeCondition(each.condition)}
              />
            ))}
          </View>
        </>
      )}
    </SafeAreaView>
  );
}

interface PressRowProps {
  label: string;
  number: number;
  onNumber: (number: number) => void;
  onPress: (number: number, button: Button) => void;
}

function PressRow({ label, number, onNumber, onPress }: PressRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={[styles.text, styles.label]}>{label}</Text>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={3}
        value={number === 0 ? '' : String(number)}
        onChangeText={(typed) => onNumber(Number(typed.replace(/\D/g, '')))}
        style={[styles.text, styles.number]}
      />
      {BUTTONS.map((button) => (
        <Key
          key={button}
          label={button}
          name={`${label} ${number} presses ${button}`}
          onPress={() => onPress(number, button)}
        />
      ))}
    </View>
  );
}

interface KeyProps {
  label: string;
  name?: string;
  /** Makes it a switch. */
  on?: boolean;
  onPress: () => void;
}

function Key({ label, name, on, onPress }: KeyProps): ReactNode {
  return (
    <Pressable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={name}
      aria-checked={on}
      onPress={onPress}
      style={({ pressed }) => [styles.key, (pressed || on) && styles.lit]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  controls: { backgroundColor: '#14171A' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 4,
    width: '100%',
    maxWidth: 520,
    height: 44,
    paddingHorizontal: 4,
  },
  text: { color: '#FFFFFF', fontSize: 13 },
  label: { width: 62 },
  number: {
    width: 44,
    height: 36,
    textAlign: 'center',
    borderWidth: 1,
    borderColor: '#8A939C',
    borderRadius: 6,
  },
  key: {
    flexGrow: 1,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: '#2C3238',
  },
  lit: { backgroundColor: '#2F6BC4' },
});
