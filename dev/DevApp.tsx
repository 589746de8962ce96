import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { App } from '../App';
import type { DevEnvironment } from './devEnvironment';
import { DevMenu } from './menu/DevMenu';
import { colors } from '@/constants/theme';

const PHONE_MAX_WIDTH = 430;

export interface DevAppProps {
  /** The app opens when this resolves. */
  pendingEnvironment: Promise<DevEnvironment>;
  /** `beside` shares the window with the app, and `over` covers it. */
  menuPosition: 'closed' | 'beside' | 'over';
  onCloseMenu: () => void;
  /** Null selects the runner's own data, with no scenario. */
  onSelectScenario: (name: string | null) => void;
}

/** The app on a dev environment, with the dev menu outside it. */
export function DevApp(props: DevAppProps): ReactElement {
  const { pendingEnvironment, menuPosition, onCloseMenu, onSelectScenario } = props;
  const [environment, setEnvironment] = useState<DevEnvironment>();
  const [failure, setFailure] = useState<Error>();
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    pendingEnvironment.then(setEnvironment, setFailure);
  }, [pendingEnvironment]);

  return (
    <View style={styles.window}>
      <View id="phone" style={[styles.app, menuPosition === 'beside' && styles.column]}>
        {environment && <App key={launchCount} services={environment.services} />}
        {failure && <Text style={styles.failure}>{failure.stack}</Text>}
      </View>
      {environment && menuPosition !== 'closed' && (
        <View style={menuPosition === 'beside' ? styles.column : StyleSheet.absoluteFill}>
          <DevMenu
            environment={environment}
            onClose={menuPosition === 'over' ? onCloseMenu : undefined}
            onRelaunch={() => setLaunchCount(launchCount + 1)}
            onSelectScenario={onSelectScenario}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: colors.raised,
  },
  app: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, maxWidth: PHONE_MAX_WIDTH },
  failure: { color: colors.danger, padding: 24 },
});
