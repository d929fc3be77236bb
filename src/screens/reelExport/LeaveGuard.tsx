import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../components/ConfirmSheet';

/** While mounted, asks before the screen closes, because closing it cancels the export. */
export default function LeaveGuard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('reelExport.leave.title')}
      message={t('reelExport.leave.message')}
      confirmLabel={t('reelExport.leave.confirm')}
      cancelLabel={t('reelExport.leave.cancel')}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
