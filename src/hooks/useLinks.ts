import { useTranslation } from 'react-i18next';

import { showToast } from './showToast';
import { useAppServices } from './useAppServices';

interface Links {
  openAppSettings: () => void;
  openHealthSettings: () => void;
  openStoreSubscriptions: () => void;
}

/** Opens screens outside the app, and shows an error where the system rejects the request. */
export function useLinks(): Links {
  const { t } = useTranslation();
  const { links, health, billing } = useAppServices();
  const showError = (): void => showToast({ message: t('common.openFailed'), tone: 'error' });
  return {
    openAppSettings: () => void links.openAppSettings().catch(showError),
    openHealthSettings: () => void health.openSettings().catch(showError),
    openStoreSubscriptions: () => void links.openUrl(billing.manageUrl()).catch(showError),
  };
}
