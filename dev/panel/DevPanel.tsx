import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { DARK_COLORS } from '@/theme/colors';

import { AmplifierReadout } from './AmplifierReadout';
import { CONDITION_SWITCHES, type ConditionSwitch, createPanelActions } from './panelControls';
import { panelStyles } from './panelStyles';
import type { FakeEnvironment } from '../services/environment';

/** A switch if `isOn` is given, and a button otherwise. */
function Chip({ label, isOn, onPress }: { label: string; isOn?: boolean; onPress: () => void }) {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={[panelStyles.chip, isOn && panelStyles.activeChip]}
    >
      <Text style={[panelStyles.label, isOn && panelStyles.activeLabel]}>{label}</Text>
    </Pressable>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <Text style={panelStyles.heading}>{title}</Text>
      <View style={panelStyles.chips}>{children}</View>
    </>
  );
}

interface DevPanelProps {
  environment: FakeEnvironment;
  onRestartApp: () => void;
}

export function DevPanel({ environment, onRestartApp }: DevPanelProps) {
  const { conditions, modules } = environment;
  const currentConditions = useStore(conditions);
  const [isOpen, setIsOpen] = useState(false);

  function renderSwitch({ label, condition, value }: ConditionSwitch) {
    const isOn = currentConditions[condition] === value;
    const nextValue = isOn ? conditions.getInitialState()[condition] : value;
    return (
      <Chip
        key={label}
        label={label}
        isOn={isOn}
        onPress={() => conditions.setState({ [condition]: nextValue })}
      />
    );
  }

  return (
    <>
      {isOpen && (
        <ScrollView
          testID="dev-panel"
          style={panelStyles.panel}
          contentContainerStyle={panelStyles.content}
        >
          <Section title="Fake amplifiers">
            <AmplifierReadout modules={modules} />
          </Section>
          <Section title="Actions">
            {createPanelActions(environment, onRestartApp).map((action) => (
              <Chip key={action.label} {...action} />
            ))}
          </Section>
          {Object.entries(CONDITION_SWITCHES).map(([title, switches]) => (
            <Section key={title} title={title}>
              {switches.map(renderSwitch)}
            </Section>
          ))}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={{ left: 4 }}
        onPress={() => setIsOpen(!isOpen)}
        style={panelStyles.handle}
      >
        <Wrench size={13} color={DARK_COLORS.foreground} />
      </Pressable>
    </>
  );
}
