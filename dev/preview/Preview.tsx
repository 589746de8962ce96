import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DevApp } from '../DevApp';
import { openPreviewEnvironment } from './openPreviewEnvironment';

const SIDE_BY_SIDE_MIN_WIDTH = 860;
const MENU_KEY = 'F2';

const pendingEnvironment = openPreviewEnvironment(new URLSearchParams(location.search));

function openScenario(name: string | null): void {
  location.search = name ? `scenario=${name}` : '';
}

/** A wide window shows the dev menu beside the app. In a phone-sized one, F2 opens it. */
export function Preview(): ReactElement {
  const { width } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(() => {
    const openMenu = (event: KeyboardEvent): void => {
      if (event.key === MENU_KEY) setIsMenuOpen(true);
    };
    window.addEventListener('keydown', openMenu, { capture: true });
    return () => window.removeEventListener('keydown', openMenu, { capture: true });
  }, []);

  const narrowPosition = isMenuOpen ? 'over' : 'closed';
  return (
    <DevApp
      pendingEnvironment={pendingEnvironment}
      menuPosition={width >= SIDE_BY_SIDE_MIN_WIDTH ? 'beside' : narrowPosition}
      onCloseMenu={() => setIsMenuOpen(false)}
      onSelectScenario={openScenario}
    />
  );
}
