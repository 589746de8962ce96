import { focusManager } from '@tanstack/react-query';
import { useReducer, useState, type ReactElement } from 'react';
import { Linking, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevEnvironment } from '../devEnvironment';
import { SCENARIOS } from '../scenarios/prepareScenario';
import { listMenuSections, type MenuAction, type MenuSection } from './menuSections';
import { colors } from '@/constants/theme';

interface DevMenuProps {
  environment: DevEnvironment;
  onClose?: () => void;
  onRelaunch: () => void;
  onSelectScenario: (name: string | null) => void;
}

export function DevMenu(props: DevMenuProps): ReactElement {
  const { environment, onClose, onRelaunch, onSelectScenario } = props;
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  const [failure, setFailure] = useState<string>();

  const appSection: MenuSection = {
    title: 'Dev menu',
    actions: [
      ...(onClose ? [{ label: 'Close dev menu', run: onClose }] : []),
      { label: 'Relaunch app', run: onRelaunch },
      { label: 'Leave scenario', run: () => onSelectScenario(null) },
      {
        label: 'Open mail inbox',
        run: () => void Linking.openURL(`${process.env.EXPO_PUBLIC_API_URL}/dev/inbox`),
      },
    ],
  };

  // The app receives each change as if it had occurred while the app was in the background.
  async function runAction(action: MenuAction): Promise<void> {
    focusManager.setFocused(false);
    try {
      await action.run();
      setFailure(undefined);
    } catch (error) {
      setFailure(String(error));
    }
    focusManager.setFocused(true);
    renderAgain();
  }

  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      {failure && <Text style={styles.failure}>{failure}</Text>}
      {[appSection, ...listMenuSections(environment)].map(({ title, actions }, sectionIndex) => (
        <View key={sectionIndex} style={styles.section}>
          <Text style={styles.title}>{title}</Text>
          {actions.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              onPress={() => void runAction(action)}
              style={[styles.action, action.isSelected && styles.selectedAction]}
            >
              <Text style={styles.label}>{action.label}</Text>
            </Pressable>
          ))}
        </View>
      ))}
      <Text style={styles.title}>Scenarios</Text>
      {Object.entries(SCENARIOS).map(([name, { description }]) => (
        <Pressable key={name} role="link" onPress={() => onSelectScenario(name)}>
          <Text style={styles.label}>{name}</Text>
          <Text style={styles.description}>{description}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: colors.surface },
  content: { paddingHorizontal: 16, paddingVertical: 48, gap: 16 },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { width: '100%', color: colors.secondary, fontWeight: '700' },
  action: { padding: 10, borderRadius: 8, borderWidth: 1, borderColor: colors.border },
  selectedAction: { borderColor: colors.accent },
  label: { color: colors.text },
  failure: { color: colors.danger },
  description: { color: colors.muted, fontSize: 12 },
});
